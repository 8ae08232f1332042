import { setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import {
  measureReceivedAudioEnergy,
  recordPeerConnections,
  setMediaServerRunning,
} from './support/mediaServer';
import {
  CARD_CORNER,
  getButton,
  getLegalCards,
  getTable,
  playBalootUntil,
  skipToMatchEnd,
} from './support/tables';

const AUDIBLE_ENERGY = 0.001;

test.use({ freshServer: true });
test.describe.configure({ timeout: 300_000 });

test('acceptance 7: a bot plays for a player who is offline for 25 s, until they return', async ({
  server,
  openApp,
}) => {
  const host = await openApp(await server.createMember(), { path: 'games' });
  await getButton(host, 'افتح طاولة: بلوت').click();
  await getButton(host, 'شارك').click();
  const sharedText = await host.evaluate(() => globalThis.ezwaDevice.share.sharedTexts[0]);
  const initialUrl = sharedText.split('\n')[1];
  const guests = [];
  for (const displayName of ['فهد بن عايض', 'نايف بن حمد', 'متعب بن سلطان']) {
    guests.push(await openApp(await server.createMember({ displayName }), { initialUrl }));
    await expect(host.getByText(displayName.split(' ')[0], { exact: true })).toBeVisible();
  }
  const [second, third, dropped] = guests;
  await expect(dropped.getByText('4 من 4')).toBeVisible();
  await getButton(host, 'ابدأ اللعب').click();
  await expect(dropped.getByRole('group', { name: 'ورقك' })).toBeVisible();

  await setOffline(dropped, true);
  await expect(host.getByRole('img', { name: 'انقطع اتصال متعب بن سلطان' })).toBeVisible();
  await server.advanceClock(25);

  await expect(host.getByText('بوت', { exact: true })).toBeVisible();
  await playBalootUntil([host, second, third], host.getByText('الأكلة 2 من 8'));

  await setOffline(dropped, false);
  await expect(host.getByText('بوت', { exact: true })).toBeHidden();
  await playBalootUntil([host, second, third, dropped], dropped.getByText('الأكلة 3 من 8'));
});

test('a whole Baloot round is played and scored through the screens', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'games' });
  await getButton(page, 'العب مع البوت: بلوت').click();

  await playBalootUntil([page], page.getByRole('region', { name: 'نتيجة الجولة' }).getByText('الأبناط'));

  await expect(page.getByRole('status', { name: /^لنا/ })).not.toHaveAccessibleName('لنا 0، لهم 0');
});

test('dragging a card up plays it', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'games' });
  await getButton(page, 'العب مع البوت: بلوت').click();
  await playBalootUntil([page], getLegalCards(page));
  const hand = page.getByRole('group', { name: 'ورقك' });

  await getLegalCards(page).first().hover({ position: CARD_CORNER });
  await page.mouse.down();
  await page.mouse.move(195, 350, { steps: 8 });
  await page.mouse.up();

  await expect(hand.getByRole('button')).toHaveCount(7);
});

test('a finished match can be replayed at the same table', async ({ server, openApp }) => {
  const member = await server.createMember();
  const table = await member.api.request('post', '/tables', {
    body: { game: 'baloot', startsWithBots: true },
  });
  const page = await openApp(member, { path: `tables/${table.id}` });
  await expect(page.getByRole('group', { name: 'ورقك' })).toBeVisible();
  await skipToMatchEnd(server, member);

  await getButton(page, 'مباراة ثانية').click();

  await expect(page.getByRole('status', { name: 'لنا 0، لهم 0' })).toBeVisible();
});

test('a member joins a listed table from the hub and leaves it again', async ({ server, openApp }) => {
  const host = await server.createMember({ displayName: 'تركي بن سعود' });
  const page = await openApp(await server.createMember(), { path: 'games' });
  await expect(page.getByText('ما فيه طاولات مفتوحة الحين')).toBeVisible();
  await host.api.request('post', '/tables', { body: { game: 'baloot' } });

  await getButton(page, 'انضم: تركي يدعوك للعب').click();
  await expect(page.getByText('2 من 4')).toBeVisible();
  await getButton(page, 'رجوع').click();

  await expect(getButton(page, 'انضم: تركي يدعوك للعب')).toBeVisible();
  expect((await getTable(host)).seats.filter((seat) => seat.userId)).toHaveLength(1);
});

test.describe('with the media server', () => {
  test.use({ freshServer: { hasLiveKit: true } });

  test('a player is heard by the others only while unmuted', async ({ server, openApp }) => {
    await setMediaServerRunning(server, true);
    const host = await server.createMember();
    const table = await host.api.request('post', '/tables', { body: { game: 'baloot' } });
    const listener = await openApp(host, { path: `tables/${table.id}` });
    await recordPeerConnections(listener);
    const speaker = await openApp(await server.createMember({ displayName: 'فهد' }), {
      path: `t/${table.inviteCode}`,
    });

    const receivedEnergy = expect.poll(() => measureReceivedAudioEnergy(listener), { timeout: 60_000 });

    await getButton(speaker, 'افتح المايك').click();
    await receivedEnergy.toBeGreaterThan(AUDIBLE_ENERGY);

    await getButton(speaker, 'اقفل المايك').click();
    await expect(listener.getByRole('img', { name: 'مايك فهد مقفل' })).toBeVisible();
    await receivedEnergy.toBeLessThan(AUDIBLE_ENERGY);
  });
});
