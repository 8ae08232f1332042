import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeShare } from '../../../dev/fakes/fakeShare';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { createReel, createReelComment, layOutPager, listPlayers } from '../../../dev/testing/clips';
import { createPage, createProblem } from '../../../dev/testing/fakeServer';
import { renderScreen, type RenderedScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import { ReelsScreen } from './ReelsScreen';
import type { Clip } from './types';

async function renderReels(reels: Clip[], options: RenderOptions = {}): Promise<RenderedScreen> {
  const rendered = await renderScreen(ReelsScreen, {
    ...options,
    routes: {
      'GET /reels': createPage(reels),
      'GET /reels/{id}/comments': createPage([]),
      ...options.routes,
    },
  });
  await layOutPager();
  return rendered;
}

test('invites the member to record when there are no reels', async () => {
  const { navigationActions } = await renderScreen(ReelsScreen, { routes: { 'GET /reels': createPage([]) } });

  await pressButton('صوّر مقطعًا');

  expect(navigationActions).toMatchObject([{ payload: { name: 'ClipCapture', params: { kind: 'reel' } } }]);
});

test('plays the first reel and preloads only the next', async () => {
  await renderReels(['a', 'b', 'c', 'd'].map((id) => createReel({ id })));

  expect(listPlayers()).toEqual({ 'a.mp4': 'playing', 'b.mp4': 'paused' });
});

test('records a view of the visible reel only', async () => {
  const reels = ['a', 'b'].map((id) => createReel({ id, isViewed: false }));
  const { server } = await renderReels(reels, { routes: { 'PUT /clips/{id}/view': null } });

  await waitFor(() =>
    expect(server.getRequests('PUT /clips/{id}/view')).toMatchObject([{ route: 'PUT /clips/a/view' }]),
  );
});

test('asks for the reels of followed members', async () => {
  const { server } = await renderReels([createReel()]);

  await userEvent.press(screen.getByRole('tab', { name: 'أتابعهم' }));

  await waitFor(() => expect(server.getRequests('GET /reels').pop()?.query).toEqual({ following: 'true' }));
});

test('shows a like before the server answers', async () => {
  let sendResponse = (_body: null): void => undefined;
  const response = new Promise<null>((resolve) => (sendResponse = resolve));
  const routes = { 'PUT /reels/{id}/like': () => response };
  await renderReels([createReel({ likeCount: 4 })], { routes });

  await pressButton('أعجبني، 4');

  expect(await screen.findByRole('button', { name: 'ألغِ الإعجاب، 5' })).toBeOnTheScreen();
  await act(async () => sendResponse(null));
});

test('rolls back a like that the server refuses', async () => {
  const routes = { 'PUT /reels/{id}/like': createProblem(500, 'internal_error') };
  const { server } = await renderReels([createReel({ likeCount: 4 })], { routes });

  await pressButton('أعجبني، 4');
  await waitFor(() => expect(server.getRequests('PUT /reels/{id}/like')).toHaveLength(1));

  expect(await screen.findByRole('button', { name: 'أعجبني، 4' })).toBeOnTheScreen();
});

test("floats a heart when another member's like arrives", async () => {
  const { server } = await renderReels([createReel()]);

  await act(() =>
    server.realtime.publish('reel:reel-1', 'reel.likes.changed', { likeCount: 1, commentCount: 0 }),
  );

  expect(await screen.findByTestId('floating-heart', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('floats a comment when it arrives', async () => {
  const routes = { 'GET /reels/{id}/comments': createPage([createReelComment('وين هالمكان؟')]) };
  const { server } = await renderReels([createReel()], { routes });

  await act(() =>
    server.realtime.publish('reel:reel-1', 'reel.comments.changed', { likeCount: 0, commentCount: 1 }),
  );

  expect(await screen.findByText('وين هالمكان؟')).toBeOnTheScreen();
});

test('keeps a comment that the server refuses', async () => {
  await renderReels([createReel()], {
    routes: { 'POST /reels/{id}/comments': createProblem(422, 'blocked_word') },
  });
  await pressButton('لا تعليقات');

  await fillInput('اكتب تعليقك…', 'كلمة');
  await pressButton('إرسال');

  expect(await screen.findByText(/كلمة غير مسموحة/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('كلمة')).toBeOnTheScreen();
});

test('shares a link to the reel', async () => {
  const share = createFakeShare();
  await renderReels([createReel()], { share });

  await pressButton('مشاركة');

  expect(share.sharedTexts).toEqual([expect.stringMatching(/\/reels\/reel-1$/)]);
});

test('mounts the player again after a playback error', async () => {
  await renderReels([createReel()]);
  await fireEvent(screen.getByTestId('clip-video'), 'videoError', { nativeEvent: { error: {} } });
  expect(listPlayers()).toEqual({});

  await pressButton('أعد المحاولة');

  expect(listPlayers()).toEqual({ 'reel-1.mp4': 'playing' });
});

test('disables gifts when the network is lost', async () => {
  const network = createFakeNetwork();
  await renderReels([createReel()], { network });
  await waitFor(() => expect(screen.getByRole('button', { name: 'أرسل هدية' })).toBeEnabled());

  await act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'أرسل هدية' })).toBeDisabled();
});
