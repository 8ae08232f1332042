import { expect, test } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Schemas } from '../../src/services/api/types';
import type { Member } from './DevServer';

/** ffmpeg may share a loaded machine with other tests. */
export const PROCESSING_TIMEOUT = { timeout: 90_000 };

/** Runs ffmpeg with `inputArguments`, and returns the path of an H.264 file. */
export async function encodeVideo(fileName: string, inputArguments: string[]): Promise<string> {
  const outputPath = test.info().outputPath(fileName);
  await mkdir(path.dirname(outputPath), { recursive: true });
  const outputArguments = ['-preset', 'ultrafast', '-pix_fmt', 'yuv420p', outputPath];
  await promisify(execFile)('ffmpeg', ['-y', '-loglevel', 'error', ...inputArguments, ...outputArguments]);
  return outputPath;
}

/** Returns a small portrait video with a tone. */
export function generateVideo(durationSeconds = 3): Promise<string> {
  const sources = '-f lavfi -i testsrc2=s=90x160:r=10 -f lavfi -i sine=r=8000'.split(' ');
  return encodeVideo(`video-${durationSeconds}s.mp4`, [...sources, '-t', `${durationSeconds}`]);
}

/** Uploads a reel or story, and resolves when it is ready. */
export async function publishClip(
  author: Member,
  kind: Schemas['ClipKind'],
  filePath: string,
  fields: Record<string, string> = {},
): Promise<Schemas['Media']> {
  const file = {
    uri: filePath,
    name: path.basename(filePath),
    mimeType: 'application/octet-stream',
    sizeBytes: 0,
  };
  const media = await author.api.upload('post', '/media', { file, fields: { kind, ...fields } });
  const getMedia = () => author.api.request('get', '/media/{id}', { params: { path: { id: media.id } } });
  await expect.poll(getMedia, PROCESSING_TIMEOUT).toMatchObject({ status: 'ready' });
  return media;
}

export async function followMember(follower: Member, followee: Member): Promise<void> {
  await follower.api.request('put', '/users/{id}/follow', { params: { path: { id: followee.id } } });
}

/** Picks `filePath` on the camera screen, which opens the composer. */
export async function pickFromLibrary(page: Page, filePath: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'اختر من المعرض' }).click();
  await (await chooser).setFiles(filePath);
  await page.getByRole('button', { name: 'ملصق' }).waitFor();
}

export async function addText(page: Page, content: string): Promise<void> {
  await page.getByRole('button', { name: 'نص', exact: true }).click();
  await page.getByRole('textbox', { name: 'اكتب هنا' }).fill(content);
  await page.getByRole('button', { name: 'تم', exact: true }).click();
}

export async function addSticker(page: Page, phrase: string): Promise<void> {
  await page.getByRole('button', { name: 'ملصق' }).click();
  await page.getByRole('button', { name: phrase }).click();
  await page.getByRole('heading', { name: 'الملصقات' }).waitFor({ state: 'detached' });
}

export async function getCenter(element: Locator): Promise<{ x: number; y: number }> {
  const box = await element.boundingBox();
  if (!box) {
    throw new Error(`${element} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragElement(element: Locator, deltaX: number, deltaY: number): Promise<void> {
  const { mouse } = element.page();
  const { x, y } = await getCenter(element);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await mouse.up();
}

/** Returns the URLs of the videos that are playing and have advanced past their first frame. */
export function listPlayingUrls(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('video')]
      .filter((video) => !video.paused && video.currentTime > 0)
      .map((video) => video.src),
  );
}

export async function expectOnlyPlaying(page: Page, clipId: string): Promise<void> {
  await expect.poll(() => listPlayingUrls(page)).toEqual([expect.stringContaining(clipId)]);
}
