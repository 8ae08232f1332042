import type { Page } from '@playwright/test';

import { openLink, setOffline } from './support/app';
import type { DevServer, Member } from './support/DevServer';
import { expect, test } from './support/fixtures';
import {
  measureReceivedAudioEnergy,
  recordPeerConnections,
  setMediaServerRunning,
  simulateSpeech,
} from './support/mediaServer';
import { chooseFromSheet, createRoom, getButton, getSeat, joinWithoutApp } from './support/rooms';

const GUEST_NAME = 'تركي بن مناحي';
const AUDIBLE_ENERGY = 0.001;
const RECOVERY = { timeout: 60_000 };

type OpenApp = (member: Member) => Promise<Page>;

/** Opens a room on its owner's phone and on a guest's. */
async function openRoom(server: DevServer, openApp: OpenApp) {
  const owner = await server.createMember();
  const guest = await server.createMember({ displayName: GUEST_NAME, coins: 500 });
  const room = await createRoom(owner);
  const [ownerPage, guestPage] = [await openApp(owner), await openApp(guest)];
  for (const page of [ownerPage, guestPage]) {
    await recordPeerConnections(page);
    await simulateSpeech(page);
    await openLink(page, `rooms/${room.id}`);
    await expect(getSeat(page, 2)).toBeVisible();
  }
  return { room, owner, guest, ownerPage, guestPage };
}

async function seatGuest(ownerPage: Page, guestPage: Page): Promise<void> {
  await getSeat(guestPage, 3, 'شاغر').click();
  await getButton(ownerPage, 'قبول').click();
  await expect(getSeat(guestPage, 3, 'أنت')).toBeVisible();
}

function expectAudio(page: Page) {
  return expect.poll(() => measureReceivedAudioEnergy(page), RECOVERY);
}

test.describe('with the media server', () => {
  test.use({ freshServer: { hasLiveKit: true } });
  test.beforeEach(({ server }) => setMediaServerRunning(server, true));

  test('acceptance 6: an accepted requester speaks from a seat until the owner mutes them', async ({
    server,
    openApp,
  }) => {
    const { ownerPage, guestPage } = await openRoom(server, openApp);

    await seatGuest(ownerPage, guestPage);

    await expect(getSeat(ownerPage, 3, `${GUEST_NAME}، يتكلم`)).toBeVisible();
    await expectAudio(ownerPage).toBeGreaterThan(AUDIBLE_ENERGY);

    await chooseFromSheet(ownerPage, getSeat(ownerPage, 3), 'اكتم العضو');

    await expect(getSeat(ownerPage, 3, `${GUEST_NAME}، مكتوم`)).toBeVisible();
    await expect(getButton(guestPage, 'كتمك مشرف المجلس')).toBeVisible();
    await expectAudio(ownerPage).toBe(0);
  });

  test('a listener hears the owner again after the owner unmutes', async ({ server, openApp }) => {
    const { ownerPage, guestPage } = await openRoom(server, openApp);
    await expectAudio(guestPage).toBeGreaterThan(AUDIBLE_ENERGY);

    await getButton(ownerPage, 'اكتم المايك').click();
    await expectAudio(guestPage).toBe(0);
    await getButton(ownerPage, 'افتح المايك').click();

    await expectAudio(guestPage).toBeGreaterThan(AUDIBLE_ENERGY);
  });

  test('audio continues while the room is minimised, and ends on leaving', async ({ server, openApp }) => {
    const { guestPage } = await openRoom(server, openApp);

    await getButton(guestPage, 'صغّر المجلس').click();
    await expect(getButton(guestPage, /^ارجع إلى مجلس السمر/)).toBeVisible();
    await expectAudio(guestPage).toBeGreaterThan(AUDIBLE_ENERGY);

    await getButton(guestPage, 'اطلع من المجلس').click();
    await expectAudio(guestPage).toBe(0);
    expect(await guestPage.evaluate(() => globalThis.ezwaDevice.callAudio.session)).toBeNull();
  });

  test('a member who enters during a media outage hears the room after it', async ({ server, openApp }) => {
    await setMediaServerRunning(server, false);
    const { guestPage } = await openRoom(server, openApp);
    await expect(guestPage.getByText('الصوت غير متاح الآن').filter({ visible: true })).toBeVisible();

    await setMediaServerRunning(server, true);

    await expectAudio(guestPage).toBeGreaterThan(AUDIBLE_ENERGY);
  });

  test('a room keeps its seats through a media outage and recovers by itself', async ({
    server,
    openApp,
  }) => {
    const { guestPage } = await openRoom(server, openApp);
    await expectAudio(guestPage).toBeGreaterThan(AUDIBLE_ENERGY);

    await setMediaServerRunning(server, false);
    await expect(guestPage.getByText('الصوت غير متاح الآن').filter({ visible: true })).toBeVisible();
    await server.advanceClock(60);
    await expect(getSeat(guestPage, 1, 'فيصل')).toBeVisible();
    await setMediaServerRunning(server, true);

    await expectAudio(guestPage).toBeGreaterThan(AUDIBLE_ENERGY);
    await expect(guestPage.getByText('الصوت غير متاح الآن')).toHaveCount(0);
  });
});

test('a private room is created, shared and entered through its link', async ({ server, openApp }) => {
  const ownerPage = await openApp(await server.createMember(), { path: 'rooms' });
  await getButton(ownerPage, 'افتح مجلس').first().click();
  await ownerPage.getByLabel('اسم المجلس').fill('عيال آل حمدان');
  await ownerPage.getByText('مجلس خاص', { exact: true }).click();
  await getButton(ownerPage, 'افتح المجلس').click();
  await chooseFromSheet(ownerPage, getButton(ownerPage, 'خيارات المجلس'), 'اعزم الربع');
  const invitation = await ownerPage.waitForFunction(() => globalThis.ezwaDevice.share.sharedTexts[0]);

  const guestPage = await openApp(await server.createMember(), { path: 'rooms' });
  await getButton(guestPage, 'ادخل برابط دعوة').click();
  await guestPage.getByLabel('رابط الدعوة أو رمزها').fill(String(await invitation.jsonValue()));
  await getButton(guestPage, 'اقلط').click();

  await expect(guestPage.getByRole('heading', { name: 'عيال آل حمدان' })).toBeVisible();
  await expect(getSeat(guestPage, 1, 'فيصل')).toBeVisible();
});

test('chat pauses while disconnected, and the missed message arrives afterwards', async ({
  server,
  openApp,
}) => {
  const { ownerPage, guestPage } = await openRoom(server, openApp);

  await setOffline(guestPage, true);
  await expect(guestPage.getByLabel('اكتب رسالة')).not.toBeEditable();
  await ownerPage.getByLabel('اكتب رسالة').fill('مساكم الله بالخير');
  await getButton(ownerPage, 'إرسال').click();
  await setOffline(guestPage, false);

  await expect(guestPage.getByText('مساكم الله بالخير')).toHaveCount(1);
  await expect(guestPage.getByLabel('اكتب رسالة')).toBeEditable();
});

test('a kicked member is told why and returns to the list', async ({ server, openApp }) => {
  const { ownerPage, guestPage } = await openRoom(server, openApp);
  await seatGuest(ownerPage, guestPage);

  await chooseFromSheet(ownerPage, getSeat(ownerPage, 3), 'أخرجه من المجلس');
  await getButton(ownerPage, 'أخرجه من المجلس').click();

  await expect(guestPage.getByText('أخرجك مشرف المجلس').filter({ visible: true })).toBeVisible();
  await getButton(guestPage, 'ارجع للمجالس').click();
  await expect(guestPage.getByRole('heading', { name: 'المجالس' })).toBeVisible();
  await expect(getButton(guestPage, /^ارجع إلى/)).toHaveCount(0);
});

test('the minimised bar returns to the room, and leaving from the room closes its screen', async ({
  server,
  openApp,
}) => {
  const { guestPage } = await openRoom(server, openApp);

  await getButton(guestPage, 'صغّر المجلس').click();
  await getButton(guestPage, /^ارجع إلى مجلس السمر/).click();
  await chooseFromSheet(guestPage, getButton(guestPage, 'خيارات المجلس'), 'اطلع من المجلس');

  await expect(guestPage.getByRole('tab', { name: 'المجالس' })).toBeVisible();
  await expect(getButton(guestPage, /^ارجع إلى/)).toHaveCount(0);
});

test("a gift from a member card adds to the speaker's total for everyone", async ({ server, openApp }) => {
  const { ownerPage, guestPage } = await openRoom(server, openApp);

  await chooseFromSheet(guestPage, getSeat(guestPage, 1, 'فيصل'), 'هدية');
  await guestPage
    .getByRole('dialog')
    .getByRole('button', { name: /^أرسل / })
    .click();

  await expect(getButton(ownerPage, new RegExp(`^${GUEST_NAME}: أهدى`))).toBeVisible();
  await expect(ownerPage.getByLabel(/^هدايا بقيمة/)).toBeVisible();
});

test('blocking a member from their message removes it from the chat', async ({
  server,
  openApp,
  page: host,
}) => {
  const { room, guestPage } = await openRoom(server, openApp);
  const author = await joinWithoutApp(
    host,
    server,
    await server.createMember({ displayName: 'مزعج' }),
    room.id,
  );
  await author.sendCommand('chat.send', { text: 'إعلان' });

  await getButton(guestPage, 'مزعج: إعلان').click();
  await getButton(guestPage, 'حظر العضو').click();
  await getButton(guestPage, 'احظر').click();

  await expect(guestPage.getByText('إعلان')).toHaveCount(0);
});

test('a contest runs from its set-up to its winner', async ({ server, openApp, page: host }) => {
  const { room, ownerPage, guestPage } = await openRoom(server, openApp);
  const poet = await joinWithoutApp(
    host,
    server,
    await server.createMember({ displayName: 'راكان بن طامي' }),
    room.id,
  );
  await poet.sendCommand('seat.request');
  await getButton(ownerPage, 'قبول').click();
  await chooseFromSheet(ownerPage, getButton(ownerPage, 'خيارات المجلس'), /^نوع المجلس/);
  await getButton(ownerPage, /^مسابقة/).click();

  await getButton(ownerPage, 'جهّز مسابقة').click();
  await getButton(ownerPage, 'راكان بن طامي').click();
  await getButton(ownerPage, 'فيصل بن ناصر').click();
  await getButton(ownerPage, 'ابدأ المسابقة').click();
  await getButton(guestPage, 'صوّت لصالح راكان بن طامي').click();
  await poet.sendCommand('turn.end');
  await expect(getButton(ownerPage, 'اكتم المايك')).toBeVisible();
  await getButton(ownerPage, 'أنهِ الدور').click();
  await getButton(ownerPage, 'أعلن النتيجة').click();

  await expect(guestPage.getByText('الفائز: راكان بن طامي')).toBeVisible();
});
