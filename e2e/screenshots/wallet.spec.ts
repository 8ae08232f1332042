import type { Page } from '@playwright/test';

import type { BillingOutcome } from '../../dev/fakes/fakeBilling';
import { openLink, setOffline } from '../support/app';
import type { DevServer, Member } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { buyProduct, sendRoomGift } from '../support/gifts';
import { createRoom, getButton } from '../support/rooms';
import { capture, captureVariants } from '../support/screenshots';

test.use({ freshServer: true });

/** Returns a member with a purchase, gifts in both directions, and a function that refunds the purchase. */
async function seedLedger(
  server: DevServer,
): Promise<{ member: Member; refundPurchase: () => Promise<void> }> {
  const member = await server.createMember();
  const other = await server.createMember({ displayName: 'تركي بن سعود', coins: 5000, isPlus: true });
  const [ownRoom, otherRoom] = [await createRoom(member), await createRoom(other)];
  const refundPurchase = await buyProduct(member, 'coins_1200');
  await sendRoomGift(member, other, otherRoom.id, 'finjan', 5);
  await sendRoomGift(other, member, ownRoom.id, 'mabkhara');
  await sendRoomGift(other, member, ownRoom.id, 'tent');
  await sendRoomGift(member, other, otherRoom.id, 'dallah');
  return { member, refundPurchase };
}

async function captureOutcome(page: Page, outcome: BillingOutcome): Promise<void> {
  await page.evaluate((value) => (globalThis.ezwaDevice.billing.outcome = value), outcome);
  await getButton(page, /^550 عملة · /).click();
  await captureSheet(page, `purchase-${outcome}`, outcome === 'purchased' ? 'تم' : 'إغلاق');
}

async function captureSheet(page: Page, name: string, closeLabel: string): Promise<void> {
  await getButton(page, closeLabel).click({ trial: true });
  await capture(page, name);
  await getButton(page, closeLabel).click();
  await expect(getButton(page, closeLabel)).toBeHidden();
}

test('wallet and history', async ({ server, openApp }) => {
  const { member, refundPurchase } = await seedLedger(server);
  const page = await openApp(member, { path: 'wallet' });
  await expect(getButton(page, /^550 عملة · /)).toBeVisible();
  await captureVariants(page, 'wallet');
  await getButton(page, 'عن المحفظة').click();
  await captureSheet(page, 'help', 'إغلاق');

  await refundPurchase();
  await expect(page.getByText('مستحق على المحفظة')).toBeVisible();
  await capture(page, 'debt');
  await buyProduct(member, 'coins_550');
  await getButton(page, /عرض الكل/).click();
  await expect(page.getByText('سُدّد').filter({ visible: true })).toBeVisible();
  await captureVariants(page, 'history');
  await getButton(page, 'رجوع').click();
  await setOffline(page, true);
  await capture(page, 'offline');
});

test('purchase states', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'wallet', billingOutcome: 'unavailable' });
  await expect(page.getByText('المتجر غير متاح')).toBeVisible();
  await capture(page, 'empty-store-unavailable');
  await page.evaluate(() => (globalThis.ezwaDevice.billing.outcome = 'purchased'));
  await getButton(page, 'أعد المحاولة').click();
  await expect(getButton(page, /^550 عملة · /)).toBeVisible();
  for (const outcome of ['purchased', 'cancelled', 'pending', 'refused', 'unavailable'] as const) {
    await captureOutcome(page, outcome);
  }
  await page.evaluate(() => (globalThis.ezwaDevice.billing.outcome = 'purchased'));
  await page.route('**/billing/purchases', (route) => route.abort());
  await getButton(page, /^550 عملة · /).click();
  await captureSheet(page, 'purchase-unconfirmed', 'إغلاق');
  await getButton(page, /ألماس/).click();
  await expect(page.getByText('ما وصلتك هدايا للحين')).toBeVisible();
  await capture(page, 'received-empty');
});

test('Plus', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'more' });
  await expect(getButton(page, /عِزوة بلس/)).toBeVisible();
  await capture(page, 'more');
  await getButton(page, /عِزوة بلس/).click();
  await expect(getButton(page, /^اشترك بـ/)).toBeVisible();
  await captureVariants(page, 'plus');
  await getButton(page, /^اشترك بـ/).click();
  await captureSheet(page, 'plus-subscribed', 'تم');
  await capture(page, 'plus-active');
});

test('admin screens', async ({ server, openApp }) => {
  await seedLedger(server);
  const page = await openApp(await server.createMember({ displayName: 'المشرف', role: 'admin' }), {
    path: 'admin/gifts',
  });
  await expect(getButton(page, /فنجال/)).toBeVisible();
  await capture(page, 'admin-gifts');
  await getButton(page, /دلّة/).click();
  await expect(getButton(page, 'غيّر الحركة')).toBeVisible();
  await captureVariants(page, 'admin-gift-edit');
  await openLink(page, 'admin/ledgers');
  await expect(getButton(page, /فيصل بن ناصر/)).toBeVisible();
  await capture(page, 'admin-ledger-search');
  await getButton(page, /فيصل بن ناصر/).click();
  await expect(page.getByText('إهداء «دلّة»')).toBeVisible();
  await capture(page, 'admin-ledger');
  await openLink(page, 'admin/gifts');
  await getButton(page, 'أضف هدية').click();
  await getButton(page, 'حفظ').click();
  await capture(page, 'admin-gift-errors');
});
