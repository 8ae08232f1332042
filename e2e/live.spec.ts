import type { Page } from '@playwright/test';

import { openLink } from './support/app';
import { expect, test } from './support/fixtures';
import { sendGiftFromTray } from './support/gifts';
import {
  createStream,
  getStreamCard,
  goLive,
  listStreams,
  readNextFrameSize,
  sendLiveGift,
} from './support/live';
import {
  measureReceivedAudioEnergy,
  recordPeerConnections,
  setMediaServerRunning,
  simulateSpeech,
} from './support/mediaServer';
import { chooseFromSheet, getButton } from './support/rooms';

const RECOVERY = { timeout: 90_000 };
const AUDIBLE_ENERGY = 0.001;

function getRankedEntry(page: Page, rank: number) {
  return page.getByRole('listitem', { name: new RegExp(`^المركز ${rank} · `) });
}

test.describe('with the media server', () => {
  test.use({ freshServer: { hasLiveKit: true } });
  test.beforeEach(({ server }) => setMediaServerRunning(server, true));

  test('a viewer decodes the host’s 1280×720 frames and hears them until they mute', async ({
    server,
    openApp,
  }) => {
    test.slow();
    const host = await server.createMember();
    const hostPage = await openApp(host);
    const viewerPage = await openApp(await server.createMember(), { path: 'live' });
    await simulateSpeech(hostPage);
    await recordPeerConnections(viewerPage);
    await goLive(hostPage, host);

    await getStreamCard(viewerPage).click();

    await expect.poll(() => readNextFrameSize(viewerPage), RECOVERY).toBe('1280x720');
    await expect.poll(() => measureReceivedAudioEnergy(viewerPage), RECOVERY).toBeGreaterThan(AUDIBLE_ENERGY);
    await getButton(hostPage, 'اكتم المايك').click();
    await expect.poll(() => measureReceivedAudioEnergy(viewerPage), RECOVERY).toBeLessThan(AUDIBLE_ENERGY);
  });

  test('viewers wait for a host who vanished, and see the summary after 60 s and a restart', async ({
    server,
    openApp,
  }) => {
    test.slow();
    const host = await server.createMember();
    const hostPage = await openApp(host);
    const stream = await goLive(hostPage, host);
    const viewerPage = await openApp(await server.createMember(), { path: `live/${stream.id}` });
    await readNextFrameSize(viewerPage);

    await hostPage.reload();
    await expect(viewerPage.getByText('نعيد الاتصال بصاحب البث…')).toBeVisible(RECOVERY);
    await server.stop();
    await server.start();
    await server.advanceClock(60);

    await expect(viewerPage.getByText('انقطع اتصال صاحب البث')).toBeVisible(RECOVERY);
  });
});

test('acceptance 4: gifts of 50 and 30 coins are ranked 50, 30 in the open supporters sheet', async ({
  server,
  openApp,
}) => {
  const host = await server.createMember();
  const [hostPage, firstPage, secondPage] = [
    await openApp(host),
    await openApp(await server.createMember({ displayName: 'فهد بن عايض', coins: 100 })),
    await openApp(await server.createMember({ displayName: 'تركي بن مناحي', coins: 100 })),
  ];
  const stream = await createStream(host);
  await Promise.all([hostPage, firstPage, secondPage].map((page) => openLink(page, `live/${stream.id}`)));
  await getButton(hostPage, 'كبار الداعمين').click();

  await sendGiftFromTray(secondPage, 'تمر');
  await sendGiftFromTray(firstPage, 'ورد طائفي');

  await expect(getRankedEntry(hostPage, 1)).toHaveAccessibleName(/فهد بن عايض · 50 /);
  await expect(getRankedEntry(hostPage, 2)).toHaveAccessibleName(/تركي بن مناحي · 30 /);
});

for (const [permission, guidance] of [
  ['camera', 'البث يحتاج الكاميرا'],
  ['microphone', 'البث يحتاج المايك'],
] as const) {
  test(`acceptance 11: a denied ${permission} shows settings guidance and creates no stream`, async ({
    server,
    openApp,
  }) => {
    const member = await server.createMember();
    const page = await openApp(member, { path: 'live', permissions: { [permission]: 'denied' } });

    await getButton(page, 'ابدأ بثًا').first().click();

    await expect(page.getByText(guidance)).toBeVisible();
    await expect(getButton(page, 'افتح الإعدادات')).toBeVisible();
    expect((await listStreams(member)).filter(({ hostId }) => hostId === member.id)).toEqual([]);
  });
}

test('a kicked viewer leaves the stream and cannot return', async ({ server, openApp }) => {
  const host = await server.createMember();
  const [hostPage, viewerPage] = [
    await openApp(host),
    await openApp(await server.createMember({ displayName: 'بدر' })),
  ];
  const stream = await createStream(host);
  await Promise.all([hostPage, viewerPage].map((page) => openLink(page, `live/${stream.id}`)));
  await viewerPage.getByRole('textbox', { name: 'اكتب رسالة' }).fill('هلا');
  await getButton(viewerPage, 'إرسال').click();

  await chooseFromSheet(hostPage, getButton(hostPage, /بدر.*هلا/), 'أخرجه من البث');
  await getButton(hostPage, 'أخرجه من البث').click();

  await getButton(viewerPage, 'ارجع للبثوث').click();
  await openLink(viewerPage, `live/${stream.id}`);
  await expect(viewerPage.getByText('أخرجك صاحب البث')).toBeVisible();
});

test.describe('on an empty server', () => {
  test.use({ freshServer: true });

  test('the list follows a stream’s start, viewers and end, and its viewer gets the summary', async ({
    server,
    openApp,
  }) => {
    const [host, viewer] = [await server.createMember(), await server.createMember({ coins: 50 })];
    const [listPage, viewerPage] = [
      await openApp(await server.createMember(), { path: 'live' }),
      await openApp(viewer),
    ];
    await expect(listPage.getByText('ما فيه بث الآن')).toBeVisible();

    const stream = await createStream(host);
    await expect(getStreamCard(listPage)).toHaveAccessibleName(/بلا مشاهدين$/);
    await openLink(viewerPage, `live/${stream.id}`);
    await expect(getStreamCard(listPage)).toHaveAccessibleName(/مشاهد واحد$/);
    await sendLiveGift(viewer, stream, 'rose');
    await host.api.request('post', '/live-streams/{id}/end', { params: { path: { id: stream.id } } });

    await expect(listPage.getByText('ما فيه بث الآن')).toBeVisible();
    await expect(viewerPage.getByRole('img', { name: 'الألماس: 25' })).toBeVisible();
  });
});
