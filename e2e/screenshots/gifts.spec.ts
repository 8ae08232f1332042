import { setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getGiftButton, pressSendGift, sendRoomGift } from '../support/gifts';
import { createRoom, getButton, joinWithoutApp } from '../support/rooms';
import { capture, captureVariants } from '../support/screenshots';

test.use({ freshServer: true });

test('tray', async ({ server, page: socketHost, openApp }) => {
  const owner = await server.createMember({ displayName: 'فهد بن عايض', isPlus: true });
  const room = await createRoom(owner);
  await joinWithoutApp(socketHost, server, owner, room.id);
  const page = await openApp(await server.createMember({ coins: 100 }), { path: `rooms/${room.id}` });
  await getGiftButton(page).click();
  await page.getByRole('tab', { name: 'مميزة' }).click();
  await captureVariants(page, 'tray');
  await pressSendGift(page, 'دلّة');
  await expect(page.getByText('رصيدك ما يكفي')).toBeVisible();
  await capture(page, 'tray-not-enough-coins');
  await page.getByRole('tab', { name: 'VIP' }).click();
  await capture(page, 'tray-vip-locked');

  await page.getByRole('tab', { name: 'بسيطة' }).click();
  await pressSendGift(page, 'تمر');
  await getButton(page, 'أرسل تمر مرة ثانية').click();
  await capture(page, 'repeat');

  await getGiftButton(page).click();
  await setOffline(page, true);
  await expect(page.getByText('إرسال الهدايا يرجع مع الاتصال')).toBeVisible();
  await capture(page, 'tray-offline');
});

test('playback', async ({ server, openApp }) => {
  const owner = await server.createMember({ displayName: 'مشعل بن فالح' });
  const sender = await server.createMember({ displayName: 'فهد بن عايض', coins: 50_000, isPlus: true });
  const room = await createRoom(owner);
  const page = await openApp(owner, { path: `rooms/${room.id}` });
  const caption = page.getByTestId('gift-caption');
  await expect(getGiftButton(page)).toBeEnabled();

  for (const [giftId, name] of [
    ['dallah', 'premium'],
    ['falcon', 'vip'],
    ['rose', 'basic'],
  ]) {
    const animationResponse = page.waitForResponse(`**/gift-assets/${giftId}.json`);
    await sendRoomGift(sender, owner, room.id, giftId);
    await animationResponse;
    await capture(page, `playback-${name}`);
    await expect(caption).toBeHidden();
  }

  await getGiftButton(page).click();
  await getButton(page, 'أوقف مؤثرات الهدايا').click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'الهدايا' })).toBeHidden();
  await sendRoomGift(sender, owner, room.id, 'fort', 2);
  await expect(caption).toBeVisible();
  await capture(page, 'playback-effects-off');
});
