import type { Page } from '@playwright/test';

import { confirmDialog } from './support/accounts';
import { openLink, setOffline, waitUntilCached } from './support/app';
import type { DevServer, Member, MemberOptions } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { getCoinBalance, getGiftButton, pressSendGift, sendGiftFromTray } from './support/gifts';
import { createRoom, getButton } from './support/rooms';

interface RoomScene {
  owner: Member;
  sender: Member;
  path: string;
}

async function createRoomScene(server: DevServer, senderOptions: MemberOptions): Promise<RoomScene> {
  const owner = await server.createMember({ displayName: 'ماجد بن فهد' });
  const sender = await server.createMember(senderOptions);
  return { owner, sender, path: `rooms/${(await createRoom(owner)).id}` };
}

async function openTier(page: Page, tierName: string): Promise<void> {
  await getGiftButton(page).click();
  await page.getByRole('tab', { name: tierName }).click();
}

test('acceptance 3: a 150-coin gift with 100 coins is blocked and the balance is unchanged', async ({
  server,
  openApp,
}) => {
  const { sender, path } = await createRoomScene(server, { coins: 100 });
  const page = await openApp(sender, { path, language: 'en' });
  await openTier(page, 'Premium');

  await pressSendGift(page, 'Dallah');

  await expect(page.getByRole('alert').filter({ hasText: 'Not enough coins' })).toBeVisible();
  await expect(page.getByTestId('gift-tray-balance').getByRole('img')).toHaveAccessibleName('100 coins');
  expect(await getCoinBalance(sender)).toBe(100);
});

test('acceptance 5: VIP gifts are locked until the member subscribes, which also shows the badge', async ({
  server,
  openApp,
}) => {
  const { sender, path } = await createRoomScene(server, { coins: 2000 });
  const page = await openApp(sender, { path });
  await openTier(page, 'VIP');
  await expect(page.getByRole('radio', { name: 'مقفلة' })).toHaveCount(4);

  await getButton(page, 'افتحها مع عِزوة بلس').click();
  await getButton(page, /^اشترك بـ/).click();
  await getButton(page, 'تم').click();
  await getButton(page, 'رجوع').click();

  await openTier(page, 'VIP');
  await expect(page.getByRole('radio', { name: 'مقفلة' })).toHaveCount(0);
  await pressSendGift(page, 'بيت شعر');
  await expect.poll(() => getCoinBalance(sender)).toBe(0);
  await openLink(page, `members/${sender.id}`);
  await expect(getButton(page, /المتابِعون/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'مشترك في عِزوة بلس' })).toBeVisible();
});

test('acceptance 12: airplane mode disables the gift button, and Home shows cached news with a banner', async ({
  server,
  openApp,
}) => {
  const admin = await server.createMember({ role: 'admin' });
  const title = 'افتتاح ديوانية القبيلة';
  await admin.api.request('post', '/news', { body: { type: 'news', title, body: 'بعد صلاة العشاء' } });
  const { sender, path } = await createRoomScene(server, { coins: 100 });
  const page = await openApp(sender);
  await waitUntilCached(page, title);
  await openLink(page, path);
  await expect(getGiftButton(page)).toBeEnabled();

  await setOffline(page, true);

  await expect(getGiftButton(page)).toBeDisabled();
  await getButton(page, 'صغّر المجلس').click();
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'لا يوجد اتصال بالإنترنت' })).toBeVisible();
});

test('everyone in the room sees a gift play, and its receiver earns diamonds', async ({
  server,
  openApp,
}) => {
  const { owner, sender, path } = await createRoomScene(server, { coins: 200 });
  const ownerPage = await openApp(owner, { path });
  const senderPage = await openApp(sender, { path });
  await expect(getGiftButton(ownerPage)).toBeEnabled();
  await openTier(senderPage, 'مميزة');
  const animationResponse = ownerPage.waitForResponse('**/gift-assets/dallah.json');

  await pressSendGift(senderPage, 'دلّة');

  await expect(ownerPage.getByTestId('gift-caption')).toContainText('أهدى ماجد بن فهد دلّة');
  expect((await animationResponse).ok()).toBe(true);
  await expect(ownerPage.getByTestId('gift-caption')).toBeHidden();
  await openLink(ownerPage, 'wallet');
  await getButton(ownerPage, '75 ألماسة من الهدايا').click();
  await expect(ownerPage.getByText('وصلتك «دلّة» من').filter({ visible: true })).toBeVisible();
});

test('a gift whose answer was lost is confirmed at the next launch and charged once', async ({
  server,
  openApp,
}) => {
  const { sender, path } = await createRoomScene(server, { coins: 100 });
  const page = await openApp(sender);
  let isAnswerLost = false;
  await page.routeWebSocket('**/ws', (socket) => {
    const upstream = socket.connectToServer();
    socket.onMessage((message) => {
      isAnswerLost ||= message.includes('gift.send');
      upstream.send(message);
    });
    upstream.onMessage((message) => isAnswerLost || socket.send(message));
  });
  await page.reload();
  await openLink(page, path);
  await sendGiftFromTray(page, 'تمر');
  await expect.poll(() => getCoinBalance(sender)).toBe(70);
  isAnswerLost = false;

  await page.reload();

  await expect(page.getByText('وصلت هديتك «تمر»')).toBeVisible();
  expect(await getCoinBalance(sender)).toBe(70);
});

test.describe('catalogue', () => {
  test.use({ freshServer: true });

  test('an admin adds a gift that members then find in the tray', async ({ server, openApp }) => {
    const page = await openApp(await server.createMember({ role: 'admin' }), { path: 'admin/gifts' });
    await getButton(page, 'أضف هدية').click();
    for (const [label, fileName] of [
      ['الحركة', 'oasis.json'],
      ['الصورة', 'oasis.png'],
    ]) {
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(page, `اختر ${label}`).click();
      await (await fileChooser).setFiles(`server/internal/gift/assets/${fileName}`);
      await expect(getButton(page, `غيّر ${label}`)).toBeVisible();
    }
    await page.getByRole('textbox', { name: 'الاسم', exact: true }).fill('نخلة');
    await page.getByRole('textbox', { name: 'الاسم بالإنجليزية' }).fill('Palm');
    await page.getByRole('textbox', { name: 'السعر بالعملات' }).fill('٢٥');
    await getButton(page, 'حفظ').click();
    await expect(getButton(page, /نخلة/)).toBeVisible();

    const { sender, path } = await createRoomScene(server, { coins: 25 });
    await sendGiftFromTray(await openApp(sender, { path }), 'نخلة');

    await expect.poll(() => getCoinBalance(sender)).toBe(0);
  });

  test('an admin retires a gift', async ({ server, openApp }) => {
    const admin = await server.createMember({ role: 'admin' });
    const page = await openApp(admin, { path: 'admin/gifts' });
    await getButton(page, /فنجال/).click();

    await getButton(page, 'أوقف الهدية').click();
    await confirmDialog(page, 'أوقف الهدية');

    await expect(page.getByRole('heading', { name: 'موقوفة' })).toBeVisible();
    expect((await admin.api.request('get', '/gifts')).items).toHaveLength(11);
  });
});
