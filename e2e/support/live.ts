import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { openLink } from './app';
import type { Member } from './DevServer';
import { getButton } from './rooms';

export const STREAM_TITLE = 'شبّة نار في الصمان';

export function createStream(host: Member, title = STREAM_TITLE): Promise<Schemas['LiveStream']> {
  return host.api.request('post', '/live-streams', { body: { title } });
}

export async function listStreams(member: Member): Promise<Schemas['LiveStream'][]> {
  return (await member.api.request('get', '/live-streams')).items;
}

/** Goes live through the app, and returns the stream. */
export async function goLive(page: Page, host: Member): Promise<Schemas['LiveStream']> {
  await openLink(page, 'go-live');
  await page.getByRole('textbox', { name: 'عنوان البث' }).fill(STREAM_TITLE);
  await getButton(page, 'ابدأ البث').click();
  await expect(getButton(page, 'كبار الداعمين')).toBeVisible();
  const [stream] = (await listStreams(host)).filter(({ hostId }) => hostId === host.id);
  return stream;
}

export function getStreamCard(page: Page): Locator {
  return getButton(page, new RegExp(`^${STREAM_TITLE} · `));
}

/** Sends a gift to the host without the app. */
export function sendLiveGift(
  sender: Member,
  stream: Schemas['LiveStream'],
  giftId: string,
  quantity = 1,
): Promise<Schemas['GiftSend']> {
  return sender.api.request('post', '/gift-sends', {
    body: {
      requestId: randomUUID(),
      giftId,
      quantity,
      receiverId: stream.hostId,
      contextType: 'live',
      contextId: stream.id,
    },
  });
}

/** Returns the size of the next frame that the page's video presents, such as `1280x720`. */
export function readNextFrameSize(page: Page): Promise<string> {
  return page.locator('video').evaluate(
    (video: HTMLVideoElement) =>
      new Promise<string>((resolve) => {
        video.requestVideoFrameCallback((_, { width, height }) => resolve(`${width}x${height}`));
      }),
  );
}
