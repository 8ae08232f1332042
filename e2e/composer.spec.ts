import type { Locator, Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { Schemas } from '../src/services/api/types';
import {
  addSticker,
  addText,
  dragElement,
  generateVideo,
  getCenter,
  listPlayingUrls,
  pickFromLibrary,
  PROCESSING_TIMEOUT,
} from './support/clips';
import type { Member } from './support/DevServer';
import { expect, test } from './support/fixtures';

async function openComposer(page: Page, filePath: string): Promise<void> {
  await page.getByRole('button', { name: 'مقطع جديد' }).click();
  await pickFromLibrary(page, filePath);
}

async function postReel(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'انشر', exact: true }).click();
  await page.getByRole('button', { name: 'انشر المقطع' }).click();
}

async function listReels(author: Member): Promise<Schemas['Clip'][]> {
  return (await author.api.request('get', '/reels', { params: { query: { authorId: author.id } } })).items;
}

async function waitForReel(author: Member): Promise<Schemas['Clip']> {
  await expect.poll(() => listReels(author), PROCESSING_TIMEOUT).toHaveLength(1);
  return (await listReels(author))[0] as Schemas['Clip'];
}

/** Returns the bounds of `element` as fractions of the video that it is drawn over. */
async function measureOnVideo(element: Locator, video: Locator): Promise<number[]> {
  const [box, canvas] = await Promise.all([element.boundingBox(), video.boundingBox()]);
  if (!box || !canvas) {
    throw new Error('the layer or its video is not visible');
  }
  return [
    (box.x - canvas.x) / canvas.width,
    (box.y - canvas.y) / canvas.height,
    box.width / canvas.width,
    box.height / canvas.height,
  ];
}

test('a smaller phone in English shows text where the composer did', async ({ server, openApp }) => {
  const author = await server.createMember();
  const page = await openApp(author, { path: 'reels' });
  await openComposer(page, await generateVideo());
  await addText(page, 'يا هلا بالربع');
  await dragElement(page.getByRole('button', { name: 'يا هلا بالربع' }), 40, 120);
  await dragElement(page.getByLabel('اسحب للتكبير والتدوير'), 30, 30);
  const composedBounds = await measureOnVideo(page.getByText('يا هلا بالربع'), page.locator('video'));
  await postReel(page);
  const reel = await waitForReel(author);

  const viewerPage = await openApp(await server.createMember(), { path: `reels/${reel.id}`, language: 'en' });
  await viewerPage.setViewportSize({ width: 320, height: 568 });

  const text = viewerPage.getByTestId('reel-list').getByText('يا هلا بالربع');
  await expect
    .poll(() => measureOnVideo(text, viewerPage.locator(`video[src*="${reel.id}"]`)))
    .toEqual(composedBounds.map((fraction) => expect.closeTo(fraction, 2)));
  expect(reel.overlay.layers[0]?.transform.y).toBeGreaterThan(0.4);
});

test('two fingers scale and rotate a sticker', async ({ server, openApp }) => {
  const author = await server.createMember();
  const page = await openApp(author, { path: 'reels' });
  await openComposer(page, await generateVideo());
  await addSticker(page, 'اقلط تقهوَ');
  const center = await getCenter(page.getByRole('button', { name: 'اقلط تقهوَ' }));
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    [1, -1].map((side, id) => ({
      id,
      x: center.x + side * (30 + 60 * progress) * Math.cos(progress),
      y: center.y + side * (30 + 60 * progress) * Math.sin(progress),
    }));

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= 20; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / 20),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await postReel(page);

  const transform = (await waitForReel(author)).overlay.layers[0]?.transform;
  expect(transform?.scale).toBeGreaterThan(1.5);
  expect(transform?.rotationDegrees).toBeGreaterThan(30);
});

test('a recording with a filter and a sound is posted and plays', async ({ server, openApp }) => {
  const author = await server.createMember();
  const page = await openApp(author, { path: 'reels' });
  await page.getByRole('button', { name: 'مقطع جديد' }).click();
  await page.getByRole('button', { name: 'ابدأ التصوير' }).click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await page.getByRole('button', { name: 'أنهِ التصوير' }).click();
  await page.getByRole('radio', { name: 'غروب' }).click();
  await page.getByRole('button', { name: 'أضف صوتًا' }).click();
  await page.getByRole('button', { name: 'سامري نجد' }).last().click();
  await page.getByRole('button', { name: 'تم', exact: true }).click();

  await postReel(page);

  const reel = await waitForReel(author);
  expect(reel).toMatchObject({ overlay: { filter: 'sunset' }, soundName: { ar: 'سامري نجد' } });
  await expect.poll(() => listPlayingUrls(page)).toEqual([expect.stringContaining(reel.id)]);
});

test('a longer video is posted as the chosen minute', async ({ server, openApp }) => {
  const author = await server.createMember();
  const page = await openApp(author, { path: 'reels' });
  await openComposer(page, await generateVideo(70));

  await dragElement(page.getByLabel('اسحب لاختيار الدقيقة'), 120, 0);
  await expect(page.getByText(/من .?0:10.? إلى .?1:10/)).toBeVisible();
  await postReel(page);

  expect((await waitForReel(author)).durationSeconds).toBe(60);
});

test('a retry after a lost response and a restart posts once', async ({ server, openApp }) => {
  const author = await server.createMember();
  const page = await openApp(author, { path: 'reels' });
  await openComposer(page, await generateVideo());
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/media', resourceType: 'XHR', requestStage: 'Response' }],
  });
  devTools.on('Fetch.requestPaused', ({ requestId, request }) =>
    request.method === 'POST'
      ? devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : devTools.send('Fetch.continueRequest', { requestId }),
  );
  await postReel(page);
  await page.getByRole('button', { name: 'أعد المحاولة' }).waitFor();
  await waitForReel(author);
  await devTools.send('Fetch.disable');

  await page.reload();
  await page.getByRole('button', { name: 'أعد المحاولة' }).click();

  await expect(page.getByText('تم نشر مقطعك')).toBeVisible(PROCESSING_TIMEOUT);
  expect(await listReels(author)).toHaveLength(1);
});

test('a file that is not a video gets a clear error and stays a draft', async ({ server, openApp }) => {
  const filePath = test.info().outputPath('notes.mp4');
  await writeFile(filePath, 'plain text');
  const page = await openApp(await server.createMember(), { path: 'reels' });
  await openComposer(page, filePath);

  await postReel(page);

  await expect(page.getByRole('alert').filter({ hasText: 'الملف مو فيديو' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'تعديل' })).toBeVisible();
});
