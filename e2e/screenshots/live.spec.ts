import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openLink, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createStream, getStreamCard, goLive, readNextFrameSize, sendLiveGift } from '../support/live';
import { setMediaServerRunning } from '../support/mediaServer';
import { SERVER_DIRECTORY } from '../support/paths';
import { getButton } from '../support/rooms';
import { capture, captureVariants } from '../support/screenshots';

const SUPPORTERS = [
  ['فهد بن عايض', 'sword'],
  ['نورة بنت سالم', 'oud'],
  ['تركي بن مناحي', 'mabkhara'],
  ['زياد بن مطلق', 'dallah'],
  ['هيا بنت عواض', 'misbaha'],
  ['عبدالرحمن بن عبدالعزيز بن خلف', 'rose'],
] as const;

test.use({ freshServer: { hasLiveKit: true } });

/** Points the page's camera at one of the demo's drawn scenes. */
async function simulateScene(page: Page): Promise<void> {
  const scene = readFileSync(path.join(SERVER_DIRECTORY, 'dev/demo/scenes/camp.jpg'), 'base64');
  await page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const getDevice = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (!constraints?.video) {
        return getDevice(constraints);
      }
      const canvas = Object.assign(document.createElement('canvas'), { width: 540, height: 960 });
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height), 300);
      return canvas.captureStream();
    };
  }, `data:image/jpeg;base64,${scene}`);
}

async function sendComment(page: Page, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: 'اكتب رسالة' });
  await input.fill(text);
  await input.press('Enter');
  await input.blur();
}

test('a stream from its preview to its summary', async ({ server, openApp }) => {
  test.slow();
  await setMediaServerRunning(server, true);
  const host = await server.createMember({ displayName: 'مشعل بن فالح', isPlus: true });
  const viewer = await server.createMember({ displayName: 'سعد بن راشد', coins: 100 });
  const [hostPage, page] = [await openApp(host), await openApp(viewer, { path: 'live' })];
  await expect(page.getByText('ما فيه بث الآن')).toBeVisible();
  await capture(page, 'list-empty');

  await simulateScene(hostPage);
  await openLink(hostPage, 'go-live');
  await readNextFrameSize(hostPage);
  await captureVariants(hostPage, 'setup');
  const stream = await goLive(hostPage, host);
  await createStream(
    await server.createMember({ displayName: 'نايف بن حامد' }),
    'مرواح الإبل مع المغيب في نفود الدهناء',
  );
  await createStream(await server.createMember({ displayName: 'بدر بن خلف' }), 'عرضة زواج سلطان');
  await expect(getButton(page, /^عرضة/)).toBeVisible();
  await captureVariants(page, 'list');

  await getStreamCard(page).click();
  await readNextFrameSize(page);
  await sendComment(page, 'ما شاء الله، وش هالأجواء');
  for (const [index, [displayName, giftId]] of SUPPORTERS.entries()) {
    await sendLiveGift(
      await server.createMember({ displayName, coins: 1000, isPlus: index < 2 }),
      stream,
      giftId,
    );
  }
  await sendLiveGift(viewer, stream, 'dates');
  await capture(page, 'gift');
  await sendComment(hostPage, 'حيّاكم الله يا الربع');
  await expect(page.getByTestId('gift-caption')).toHaveCount(0, { timeout: 90_000 });
  await getButton(page, 'إعجاب').click({ clickCount: 4 });
  await captureVariants(page, 'viewer');
  await getButton(hostPage, 'اكتم المايك').click();
  await captureVariants(hostPage, 'host');
  await getButton(hostPage, 'مشاهد واحد').click();
  await capture(hostPage, 'viewers');
  await getButton(hostPage, 'إغلاق').click();

  await getButton(page, 'كبار الداعمين').click();
  await captureVariants(page, 'supporters');
  await getButton(page, 'إغلاق').click();
  await setOffline(page, true);
  await capture(page, 'reconnecting');
  await setOffline(page, false);

  await getButton(hostPage, 'أنهِ البث').click();
  await hostPage.getByRole('alertdialog').getByRole('button', { name: 'أنهِ البث' }).click();
  await expect(page.getByRole('img', { name: /^الألماس: / })).toBeVisible();
  await captureVariants(page, 'summary');
});

test('a denied camera', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), {
    path: 'go-live',
    permissions: { camera: 'denied' },
  });
  await expect(page.getByText('البث يحتاج الكاميرا')).toBeVisible();
  await capture(page, 'camera-denied');
});
