import type { Page } from '@playwright/test';

import { signIn, signOut } from './support/accounts';
import { openLink, restartOffline, waitUntilCached } from './support/app';
import type { DevServer, Member } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { buyProduct, getCoinBalance } from './support/gifts';
import { getButton } from './support/rooms';

const PACK_NAME = /^550 عملة · /;

async function expectBalance(page: Page, label: string): Promise<void> {
  await expect(page.getByTestId('coin-balance')).toHaveAccessibleName(label);
}

async function switchAccount(page: Page, server: DevServer, phone: string): Promise<void> {
  await openLink(page, 'more');
  await signOut(page);
  await signIn(page, server, phone);
  await expect(page.getByRole('tab', { name: 'المزيد' })).toBeVisible();
}

test('a top-up from the More tab shows in the balance and the history', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'more' });
  await getButton(page, 'المحفظة').click();

  await getButton(page, PACK_NAME).click();
  await getButton(page, 'تم').click();

  await expectBalance(page, '550 عملة');
  await expect(page.getByRole('img', { name: '+550 عملة' })).toBeVisible();
});

test('a refused purchase changes nothing', async ({ server, openApp }) => {
  const member = await server.createMember({ coins: 100 });
  const page = await openApp(member, { path: 'wallet', billingOutcome: 'refused' });

  await getButton(page, PACK_NAME).click();

  await expect(page.getByRole('heading', { name: 'رفض المتجر الدفع' })).toBeVisible();
  expect(await getCoinBalance(member)).toBe(100);
});

test('a pending purchase is credited when the store approves it', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'wallet', billingOutcome: 'pending' });
  await getButton(page, PACK_NAME).click();
  await getButton(page, 'إغلاق').click();

  await page.evaluate(() => globalThis.ezwaDevice.billing.approvePendingPurchases());

  await expectBalance(page, '550 عملة');
});

test('a purchase interrupted by closing the app is credited at the next launch', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'wallet' });
  await page.route('**/billing/purchases', (route) => route.abort());
  await getButton(page, PACK_NAME).click();
  await expect(page.getByRole('heading', { name: 'دفعتك محفوظة' })).toBeVisible();
  await page.unroute('**/billing/purchases');

  await page.reload();

  await expect(page.getByText('أضفنا 550 عملة لمحفظتك.')).toBeVisible();
  expect(await getCoinBalance(member)).toBe(550);
});

test('a refund reaches an open wallet', async ({ server, openApp }) => {
  const member = await server.createMember();
  const refundPurchase = await buyProduct(member, 'coins_550');
  const page = await openApp(member, { path: 'wallet' });
  await expectBalance(page, '550 عملة');

  await refundPurchase();

  await expectBalance(page, '0 عملة');
});

test('an admin looks up a member’s ledger', async ({ server, openApp }) => {
  await buyProduct(await server.createMember({ displayName: 'صنيتان بن حمود' }), 'coins_1200');
  const page = await openApp(await server.createMember({ role: 'admin' }), { path: 'admin/tools' });
  await getButton(page, /محافظ الأعضاء/).click();

  await page.getByRole('searchbox').fill('صنيتان');
  await getButton(page, /صنيتان بن حمود/).click();

  await expectBalance(page, '1,200 عملة');
  await expect(page.getByRole('img', { name: '+1,200 عملة' })).toBeVisible();
});

test.describe('two members on one phone', () => {
  test.use({ freshServer: true });
  const phone = '+966501234567';
  let second: Member;

  test.beforeEach(async ({ server }) => {
    second = await server.signIn(phone);
    await second.api.request('patch', '/me', { body: { displayName: 'بدر بن فهد', acceptTerms: true } });
    // The number may ask for another code after a minute.
    await server.advanceClock(61);
  });

  test('F17: restoring another member’s Plus is refused', async ({ server, openApp }) => {
    const first = await server.createMember();
    const page = await openApp(first, { path: 'plus' });
    await getButton(page, /^اشترك بـ/).click();
    await getButton(page, 'تم').click();
    await switchAccount(page, server, phone);
    await openLink(page, 'plus');

    await getButton(page, 'استعادة المشتريات').click();

    await expect(page.getByText('هذي المشتريات مربوطة بحساب ثاني')).toBeVisible();
    await getButton(page, 'إغلاق').click();
    await expect(page.getByRole('heading', { name: 'تميّز بين ربعك' })).toBeVisible();
    expect((await second.api.request('get', '/me')).isPlus).toBe(false);
    expect(
      await second.api.request('get', '/users/{id}', { params: { path: { id: first.id } } }),
    ).toMatchObject({ member: { isPlus: true } });
  });

  test('F22: a wallet response that arrives after sign-out never reaches the next member', async ({
    server,
    openApp,
  }) => {
    const first = await server.createMember({ coins: 700 });
    const page = await openApp(first, { path: 'wallet' });
    await waitUntilCached(page, '"coins":700');
    await getButton(page, 'رجوع').click();
    const releaseResponse = new Promise<() => Promise<void>>((resolve) => {
      page.route(
        `${server.url}/wallet`,
        async (route) => {
          const response = await route.fetch();
          resolve(() => route.fulfill({ response }));
        },
        { times: 1 },
      );
    });
    await openLink(page, 'wallet');
    const release = await releaseResponse;
    await switchAccount(page, server, phone);
    await openLink(page, 'wallet');
    await expectBalance(page, '0 عملة');

    await release();
    await waitUntilCached(page, '"coins":0');
    await restartOffline(page);

    await openLink(page, 'wallet');
    await expectBalance(page, '0 عملة');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(first.id);
  });
});
