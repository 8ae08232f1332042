import {
  dragElement,
  encodeVideo,
  expectOnlyPlaying,
  followMember,
  generateVideo,
  getCenter,
  listPlayingUrls,
  pickFromLibrary,
  PROCESSING_TIMEOUT,
  publishClip,
} from './support/clips';
import { expect, test } from './support/fixtures';

const DAY_SECONDS = 24 * 60 * 60;
/** Long enough that no story ends by itself during a test. */
const STORY_SECONDS = 40;

test.describe('with its own clock', () => {
  test.use({ freshServer: true });

  test('acceptance 9: a story is visible to followers, and absent after 24 h', async ({
    server,
    openApp,
  }) => {
    const author = await server.createMember({ displayName: 'نورة' });
    const follower = await server.createMember();
    await followMember(follower, author);
    const followerPage = await openApp(follower);
    const authorPage = await openApp(author);

    await authorPage.getByRole('button', { name: 'قصة جديدة' }).click();
    await pickFromLibrary(authorPage, await generateVideo(STORY_SECONDS));
    await authorPage.getByRole('button', { name: 'انشر', exact: true }).click();

    await followerPage.getByRole('button', { name: 'نورة، قصة لم تُشاهد' }).click(PROCESSING_TIMEOUT);
    await expect.poll(() => listPlayingUrls(followerPage)).toHaveLength(1);
    const [videoUrl] = await listPlayingUrls(followerPage);
    await followerPage.getByRole('button', { name: 'إغلاق' }).click();
    await expect(followerPage.getByRole('button', { name: 'نورة', exact: true })).toBeVisible();

    await server.advanceClock(DAY_SECONDS);

    await expect(followerPage.getByRole('button', { name: 'نورة' })).toBeHidden();
    expect((await fetch(videoUrl as string)).status).toBe(404);
  });
});

test('the author sees who viewed a story', async ({ server, openApp }) => {
  const author = await server.createMember();
  const follower = await server.createMember({ displayName: 'تركي بن سعود' });
  await followMember(follower, author);
  const { id } = await publishClip(author, 'story', await generateVideo(STORY_SECONDS));
  await follower.api.request('put', '/clips/{id}/view', { params: { path: { id } } });
  const page = await openApp(author);

  await page.getByRole('button', { name: /^قصتك، / }).click();
  await page.getByRole('button', { name: 'مشاهدة واحدة' }).click();

  await expect(page.getByText('تركي بن سعود')).toBeVisible();
});

test('a swipe changes the author, and a downward swipe closes the viewer', async ({ server, openApp }) => {
  const viewer = await server.createMember();
  const video = await generateVideo(STORY_SECONDS);
  const storyIds: string[] = [];
  for (const displayName of ['تركي', 'نورة']) {
    const author = await server.createMember({ displayName });
    await followMember(viewer, author);
    storyIds.push((await publishClip(author, 'story', video)).id);
  }
  const page = await openApp(viewer);
  await page.getByRole('button', { name: 'نورة، ' }).click();
  const story = page.getByRole('button', { name: 'القصة التالية' });
  await expectOnlyPlaying(page, storyIds[1] as string);

  await dragElement(story, 160, 0);
  await expectOnlyPlaying(page, storyIds[0] as string);
  await dragElement(story, 0, 200);

  await expect(story).toBeHidden();
});

test('F4: the row of 60 authors starts at the right and pages only near its left end', async ({
  server,
  openApp,
}) => {
  const viewer = await server.createMember();
  const video = await encodeVideo('frame.mp4', '-f lavfi -i color=s=16x16 -t 0.2'.split(' '));
  await publishClip(viewer, 'story', video);
  const [group] = (await viewer.api.request('get', '/stories')).items;
  const page = await openApp(viewer, { path: 'more' });
  // Transcoding 60 stories would take minutes, so the pages repeat one real group under other names.
  const requestedOffsets: number[] = [];
  await page.route(`${server.url}/stories*`, (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    requestedOffsets.push(offset);
    const authors = Array.from({ length: 20 }, (_, index) => ({
      ...group?.author,
      id: `${offset + index}`,
      displayName: `عضو ${offset + index}`,
    }));
    return route.fulfill({
      json: {
        items: authors.map((author) => ({ ...group, author })),
        nextCursor: offset < 40 ? `${offset + 20}` : null,
      },
    });
  });
  await page.reload();
  const getAuthor = (index: number) => page.getByRole('button', { name: `عضو ${index}،` });

  await expect(getAuthor(0)).toBeInViewport();
  expect((await getCenter(getAuthor(0))).x).toBeGreaterThan((await getCenter(getAuthor(1))).x);
  await getAuthor(6).scrollIntoViewIfNeeded();
  expect(requestedOffsets.filter((offset) => offset > 0)).toEqual([]);

  await getAuthor(19).scrollIntoViewIfNeeded();

  await expect(getAuthor(20)).toBeAttached();
  expect(requestedOffsets.filter((offset) => offset > 0)).toEqual([20]);
});
