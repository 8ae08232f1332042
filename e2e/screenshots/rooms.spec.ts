import type { Page } from '@playwright/test';

import { openLink, setOffline } from '../support/app';
import type { DevServer, Member } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { setMediaServerRunning, simulateSpeech } from '../support/mediaServer';
import { chooseFromSheet, createRoom, getButton, getSeat, joinWithoutApp } from '../support/rooms';
import type { Attendee } from '../support/rooms';
import { capture, captureVariants } from '../support/screenshots';

const SPEAKER_NAMES = ['فهد بن عايض', 'متعب بن سلطان', 'نايف بن حمد', 'بدر بن خالد', 'راكان بن طامي'];
const MESSAGES = [
  'مساكم الله بالخير يا الربع',
  'الله يحيي هالصوت',
  'كمّل السالفة يا أبو ناصر، وش صار يوم وصلتوا الصمّان وطاح عليكم المطر؟',
];

test.use({ freshServer: { hasLiveKit: true } });
test.beforeEach(({ server }) => setMediaServerRunning(server, true));

/** Seats five speakers after the owner's seat. They have no audio, so their seats expire unless `seatSpeakers` renews them. */
async function fillRoom(host: Page, server: DevServer, owner: Member, roomId: string) {
  const controller = await joinWithoutApp(host, server, owner, roomId);
  await controller.sendCommand('seat.take');
  const speakers: Attendee[] = [];
  for (const [index, displayName] of SPEAKER_NAMES.entries()) {
    const member = await server.createMember({ displayName, isPlus: index % 4 === 0, coins: 5000 });
    speakers.push(await joinWithoutApp(host, server, member, roomId));
  }
  const seatSpeakers = async () => {
    for (const [index, speaker] of speakers.entries()) {
      await speaker.sendCommand('seat.leave');
      await speaker.sendCommand('seat.request', { index: index + 1 });
      await controller.sendCommand('seat.accept', { userId: speaker.id });
    }
    await controller.sendCommand('seat.mute', { userId: speakers[1].id, muted: true });
  };
  await seatSpeakers();
  for (const [index, text] of MESSAGES.entries()) {
    await speakers[index].sendCommand('chat.send', { text });
  }
  return { controller, speakers, seatSpeakers };
}

async function closeSheet(page: Page): Promise<void> {
  await page.mouse.click(195, 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('list and form', async ({ server, openApp, page: host }) => {
  const page = await openApp(await server.createMember(), { path: 'rooms' });
  await expect(page.getByText('ما فيه مجالس مفتوحة')).toBeVisible();
  await capture(page, 'list-empty');

  const rooms = [
    { name: 'عيال آل حمدان وجيرانهم من أهل الديرة', background: 'palmGrove', seatCount: 4 },
    { name: 'تحدّي الفروع', background: 'diriyah', mode: 'contest', seatCount: 12 },
    { name: 'ليلة القصيد', background: 'desertNight', mode: 'discussion' },
  ] as const;
  for (const [index, input] of rooms.entries()) {
    const owner = await server.createMember({ displayName: SPEAKER_NAMES[index] });
    await (
      await joinWithoutApp(host, server, owner, (await createRoom(owner, input)).id)
    ).sendCommand('seat.take');
  }
  const owner = await server.createMember();
  const busiest = await createRoom(owner, {
    name: 'مجلس أبو مشعل',
    subject: 'سوالف الأولين وقصص الديرة',
    background: 'majlis',
  });
  await fillRoom(host, server, owner, busiest.id);
  await joinWithoutApp(host, server, await server.createMember(), busiest.id);
  await expect(page.getByText('مستمع واحد')).toBeVisible();
  await captureVariants(page, 'list');

  await getButton(page, 'ادخل برابط دعوة').click();
  await page.getByLabel('رابط الدعوة أو رمزها').fill('ABCDEFGH');
  await getButton(page, 'اقلط').click();
  await expect(page.getByText('رابط الدعوة غير صحيح')).toBeVisible();
  await capture(page, 'invite-link');
  await closeSheet(page);

  await getButton(page, /^اقلط/).click();
  await getButton(page, 'صغّر المجلس').click();
  await captureVariants(page, 'minimised');
  await getButton(page, 'افتح مجلس').click();
  await capture(page, 'create-with-minimised-room');
  await getButton(page, 'اطلع من المجلس').click();
  await captureVariants(page, 'create');
  await openLink(page, 'room-invites/EXPIREDCODE');
  await expect(getButton(page, 'ارجع للمجالس')).toBeVisible();
  await capture(page, 'invite-expired');
});

test('room of its owner', async ({ server, openApp, page: host }) => {
  const owner = await server.createMember({ displayName: 'سعود بن ناصر' });
  const room = await createRoom(owner, { subject: 'سالفة الليلة: علوم الربيع والمكشات' });
  const page = await openApp(owner);
  await page.getByRole('tablist').waitFor();
  const { controller, speakers, seatSpeakers } = await fillRoom(host, server, owner, room.id);
  for (const [index, giftId] of ['dallah', 'finjan', 'mabkhara'].entries()) {
    const gift = { requestId: giftId, giftId, contextType: 'room', contextId: room.id } as const;
    await speakers[4].sendCommand('gift.send', { ...gift, receiverId: [owner, ...speakers][index].id });
  }
  await simulateSpeech(page);
  await controller.sendCommand('seat.lock', { index: 7, locked: true });
  await openLink(page, `rooms/${room.id}`);
  await expect(getSeat(page, 1, 'أنت، يتكلم')).toBeVisible();
  const requester = await joinWithoutApp(
    host,
    server,
    await server.createMember({ displayName: 'تركي بن مناحي' }),
    room.id,
  );
  await requester.sendCommand('seat.request', { index: 6 });
  await expect(getButton(page, 'قبول')).toBeVisible();
  await captureVariants(page, 'owner');
  await speakers[1].sendCommand('gift.send', {
    requestId: 'rose',
    giftId: 'rose',
    quantity: 2,
    contextType: 'room',
    contextId: room.id,
    receiverId: owner.id,
  });
  await capture(page, 'gift');

  await seatSpeakers();
  const sheets = {
    member: getSeat(page, 2),
    'empty-seat': getSeat(page, 7),
    listeners: getButton(page, 'مستمع واحد'),
    requests: getButton(page, /^طلبات المايك/),
    sounds: getButton(page, 'المؤثرات الصوتية'),
    gifts: getButton(page, 'أرسل هدية'),
    options: getButton(page, 'خيارات المجلس'),
    subject: getButton(page, /سالفة الليلة/),
  };
  for (const [name, opener] of Object.entries(sheets)) {
    await opener.click();
    await capture(page, `sheet-${name}`);
    await closeSheet(page);
  }
  await chooseFromSheet(page, sheets.options, /^الخلفية/);
  await page.getByRole('radio', { name: 'المجلس' }).click();
  await capture(page, 'sheet-background');
  await closeSheet(page);

  await seatSpeakers();
  await requester.sendCommand('seat.cancel');
  await controller.sendCommand('room.update', { mode: 'discussion' });
  await getButton(page, 'أعطِ الكلمة').click();
  await page.getByRole('dialog').getByText(SPEAKER_NAMES[0]).click();
  await capture(page, 'sheet-turn');
  await getButton(page, 'ابدأ الوقت').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture(page, 'discussion');

  await controller.sendCommand('room.update', { mode: 'contest', background: 'palmGrove' });
  await getButton(page, 'جهّز مسابقة').click();
  await capture(page, 'sheet-contest');
  await closeSheet(page);
  await seatSpeakers();
  await controller.sendCommand('contest.start', {
    contestantIds: speakers.slice(2).map(({ id }) => id),
    roundCount: 1,
    turnSeconds: 60,
  });
  await requester.sendCommand('contest.vote', { userId: speakers[3].id });
  await expect(page.getByText('صوت واحد')).toBeVisible();
  await capture(page, 'contest-of-three');
});

test('room of a listener', async ({ server, openApp, page: host }) => {
  const owner = await server.createMember({ displayName: 'سعود بن ناصر' });
  const listener = await server.createMember({ displayName: 'تركي بن مناحي' });
  const room = await createRoom(owner, { seatCount: 12, background: 'diriyah' });
  const page = await openApp(listener, { permissions: { microphone: 'denied' } });
  await page.getByRole('tablist').waitFor();
  const { controller, speakers, seatSpeakers } = await fillRoom(host, server, owner, room.id);
  await openLink(page, `rooms/${room.id}`);
  await getSeat(page, 7).click();
  await getButton(page, 'تفاعل').click();
  await speakers[0].sendCommand('room.react', { reaction: 'heart' });
  await capture(page, 'listener-requesting');
  await getButton(page, 'أخفِ التفاعلات').click();
  await controller.sendCommand('seat.accept', { userId: listener.id });
  await expect(page.getByText('المايك غير مسموح')).toBeVisible();
  await capture(page, 'microphone-denied');
  await controller.sendCommand('seat.remove', { userId: listener.id });

  // The owner has no audio here either, so their seat is renewed too.
  await controller.sendCommand('seat.leave');
  await controller.sendCommand('seat.take', { index: 0 });
  await seatSpeakers();
  const subject = 'ربعي ذرى راسي ليا هبّت الريح\nوعزوة يميني يوم تصعب دروبي';
  await controller.sendCommand('room.update', { mode: 'contest', background: 'desertNight', subject });
  const [first, second] = [speakers[0], speakers[4]];
  await controller.sendCommand('contest.start', {
    contestantIds: [first.id, second.id],
    roundCount: 1,
    turnSeconds: 120,
  });
  await controller.sendCommand('contest.vote', { userId: first.id });
  await speakers[1].sendCommand('contest.vote', { userId: second.id });
  await getButton(page, `صوّت لصالح ${SPEAKER_NAMES[0]}`).click();
  await captureVariants(page, 'contest');
  await expect(async () => {
    await controller.sendCommand('turn.end');
    await expect(page.getByText('الفائز')).toBeVisible({ timeout: 500 });
  }).toPass();
  await capture(page, 'contest-result');

  await controller.sendCommand('contest.clear');
  await controller.sendCommand('room.update', { mode: 'chat', subject: '' });
  await setMediaServerRunning(server, false);
  await seatSpeakers();
  await controller.sendCommand('room.leave');
  await expect(page.getByText('الصوت غير متاح الآن').filter({ visible: true })).toBeVisible();
  await capture(page, 'audio-unavailable-owner-absent');
  await setOffline(page, true);
  await capture(page, 'disconnected');
  await setOffline(page, false);
  await server.advanceClock(300);
  await expect(page.getByText('انتهى المجلس')).toBeVisible();
  await capture(page, 'closed');
});
