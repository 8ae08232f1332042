import type { Page } from '@playwright/test';

import { openLink } from './support/app';
import { expectOnlyPlaying, generateVideo, publishClip } from './support/clips';
import type { DevServer, Member } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { sendGiftFromTray } from './support/gifts';

async function publishReel(server: DevServer): Promise<{ author: Member; reelId: string }> {
  const author = await server.createMember({ displayName: 'نايف بن حامد' });
  const { id } = await publishClip(author, 'reel', await generateVideo());
  return { author, reelId: id };
}

async function scrollToNextReel(page: Page): Promise<void> {
  await page.getByTestId('reel-list').evaluate((list) => list.scrollBy(0, list.clientHeight));
}

test('an uploaded video plays in Chromium', async ({ server, openApp }) => {
  const { reelId } = await publishReel(server);

  const page = await openApp(await server.createMember(), { path: `reels/${reelId}` });

  await expectOnlyPlaying(page, reelId);
});

test('only the visible reel plays, with at most three players mounted', async ({ server, openApp }) => {
  const author = await server.createMember();
  const video = await generateVideo();
  const reelIds: string[] = [];
  while (reelIds.length < 5) {
    reelIds.unshift((await publishClip(author, 'reel', video)).id);
  }
  const page = await openApp(author, { path: 'reels' });

  for (const reelId of reelIds.slice(0, 4)) {
    await expectOnlyPlaying(page, reelId);
    expect(await page.locator('video').count()).toBeLessThanOrEqual(3);
    await scrollToNextReel(page);
  }
});

test('leaving the Reels tab releases its players', async ({ server, openApp }) => {
  const { author, reelId } = await publishReel(server);
  const page = await openApp(author, { path: 'reels' });
  await expectOnlyPlaying(page, reelId);

  await page.getByRole('tab', { name: 'الرئيسية' }).click();

  await expect(page.locator('video')).toHaveCount(0);
});

test("a double tap likes a reel, and the author's count follows", async ({ server, openApp }) => {
  const { author, reelId } = await publishReel(server);
  const authorPage = await openApp(author, { path: `reels/${reelId}` });
  const page = await openApp(await server.createMember(), { path: `reels/${reelId}` });
  await expectOnlyPlaying(authorPage, reelId);

  await page.getByRole('button', { name: 'مقطع نايف بن حامد' }).dblclick({ delay: 30 });

  await expect(page.getByRole('button', { name: 'ألغِ الإعجاب، 1' })).toBeVisible();
  await expect(authorPage.getByRole('button', { name: 'أعجبني، 1' })).toBeVisible();
});

test('a comment floats over the reel on another phone', async ({ server, openApp }) => {
  const { author, reelId } = await publishReel(server);
  const authorPage = await openApp(author, { path: `reels/${reelId}` });
  const page = await openApp(await server.createMember(), { path: `reels/${reelId}` });

  await page.getByRole('button', { name: 'لا تعليقات' }).click();
  await page.getByRole('textbox').fill('وين هالمكان؟');
  await page.getByRole('button', { name: 'إرسال' }).click();

  await expect(authorPage.getByText('وين هالمكان؟')).toBeVisible();
});

test("following from a reel brings it into the followed members' feed", async ({ server, openApp }) => {
  const { reelId } = await publishReel(server);
  const page = await openApp(await server.createMember(), { path: 'reels' });
  const followResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('/follow'),
  );

  await page.getByRole('button', { name: /^تاب.?ع نايف/ }).click();
  await followResponse;
  await page.getByRole('tab', { name: 'أتابعهم' }).click();

  await expectOnlyPlaying(page, reelId);
});

test('a reel that its author deletes leaves the screen of a viewer', async ({ server, openApp }) => {
  const { author, reelId } = await publishReel(server);
  const viewerPage = await openApp(await server.createMember(), { path: `reels/${reelId}` });
  const page = await openApp(author, { path: `reels/${reelId}` });
  await expectOnlyPlaying(viewerPage, reelId);

  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await page.getByRole('button', { name: 'احذف المقطع' }).click();
  await page.getByRole('button', { name: 'حذف', exact: true }).click();

  await expect(viewerPage.getByText('المحتوى غير متاح')).toBeVisible();
});

test("a profile opens its member's reel at the chosen tile", async ({ server, openApp }) => {
  const author = await server.createMember();
  const video = await generateVideo();
  const older = await publishClip(author, 'reel', video, { caption: 'الأقدم' });
  await publishClip(author, 'reel', video, { caption: 'الأجدد' });
  const page = await openApp(await server.createMember());
  await openLink(page, `members/${author.id}`);
  await page.getByRole('tab', { name: 'المقاطع', selected: true }).waitFor();

  await page.getByRole('button', { name: 'الأقدم' }).click();

  await expectOnlyPlaying(page, older.id);
});

test("a gift plays on the author's phone and pays them", async ({ server, openApp }) => {
  const { author, reelId } = await publishReel(server);
  const authorPage = await openApp(author, { path: `reels/${reelId}` });
  const page = await openApp(await server.createMember({ coins: 100 }), { path: `reels/${reelId}` });
  await expectOnlyPlaying(authorPage, reelId);

  await Promise.all([authorPage.getByTestId('gift-caption').waitFor(), sendGiftFromTray(page, 'ورد طائفي')]);

  expect(await author.api.request('get', '/wallet')).toMatchObject({ diamonds: 25 });
});
