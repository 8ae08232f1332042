import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMember } from '../../../../dev/testing/accounts';
import { pressButton } from '../../../../dev/testing/actions';
import { createStoryGroup, listPlayers } from '../../../../dev/testing/clips';
import { createPage } from '../../../../dev/testing/fakeServer';
import { renderScreen, type RenderedScreen } from '../../../../dev/testing/renderScreen';
import type { StoryGroup } from '../types';
import { StoriesRow } from './StoriesRow';
import { StoriesScreen } from './StoriesScreen';

const noura = createMember({ id: 'noura', displayName: 'نورة' });
const turki = createMember({ id: 'turki', displayName: 'تركي' });

async function renderViewer(groups: StoryGroup[]): Promise<RenderedScreen> {
  const rendered = await renderScreen(StoriesScreen, {
    params: { authorId: groups[0]?.author.id },
    routes: { 'GET /stories': createPage(groups), 'PUT /clips/{id}/view': null },
  });
  await screen.findByRole('button', { name: 'القصة التالية' });
  return rendered;
}

describe('the row', () => {
  test('marks only the authors who have an unseen story', async () => {
    const groups = [
      createStoryGroup(noura, [{ isViewed: false }]),
      createStoryGroup(turki, [{ isViewed: true }]),
    ];
    await renderScreen(<StoriesRow />, { routes: { 'GET /stories': createPage(groups) } });

    expect(await screen.findByRole('button', { name: 'نورة، قصة لم تُشاهد' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'تركي' })).toBeOnTheScreen();
  });

  test('hides a cached story that has expired', async () => {
    const groups = [
      createStoryGroup(noura, [{ expiresAt: '2020-01-01T00:00:00Z' }]),
      createStoryGroup(turki, [{}]),
    ];
    await renderScreen(<StoriesRow />, { routes: { 'GET /stories': createPage(groups) } });

    await screen.findByRole('button', { name: 'تركي' });

    expect(screen.queryByText('نورة')).toBeNull();
  });

  test('F4: requests no page when the list reports its end without a scroll', async () => {
    const page = createPage([createStoryGroup(turki, [{}])], 'next');
    const { server } = await renderScreen(<StoriesRow />, { routes: { 'GET /stories': page } });
    await screen.findByRole('button', { name: 'تركي' });

    await fireEvent(screen.getByTestId('stories-row'), 'endReached');

    expect(server.getRequests('GET /stories').filter(({ query }) => query.cursor)).toEqual([]);
  });
});

describe('the viewer', () => {
  test('starts at the first unseen story and preloads the next', async () => {
    await renderViewer([createStoryGroup(noura, [{ id: 'a' }, { id: 'b', isViewed: false }, { id: 'c' }])]);

    expect(listPlayers()).toEqual({ 'b.mp4': 'playing', 'c.mp4': 'paused' });
  });

  test('records the view of the visible story', async () => {
    const { server } = await renderViewer([
      createStoryGroup(noura, [
        { id: 'a', isViewed: false },
        { id: 'b', isViewed: false },
      ]),
    ]);

    await waitFor(() =>
      expect(server.getRequests('PUT /clips/{id}/view')).toMatchObject([{ route: 'PUT /clips/a/view' }]),
    );
  });

  test('continues with the next author when the last story ends', async () => {
    await renderViewer([createStoryGroup(noura, [{ id: 'a' }]), createStoryGroup(turki, [{ id: 'b' }])]);

    await fireEvent(screen.getByTestId('clip-video'), 'videoEnd');

    expect(listPlayers()).toEqual({ 'b.mp4': 'playing' });
  });

  test('goes back one story on a tap at the start', async () => {
    await renderViewer([createStoryGroup(noura, [{ id: 'a' }, { id: 'b', isViewed: false }])]);

    await pressButton('القصة السابقة');

    expect(listPlayers()).toMatchObject({ 'a.mp4': 'playing' });
  });

  test('pauses while the member holds it', async () => {
    await renderViewer([createStoryGroup(noura, [{ id: 'a' }])]);

    await fireEvent(screen.getByRole('button', { name: 'القصة التالية' }), 'longPress');

    expect(listPlayers()).toEqual({ 'a.mp4': 'paused' });
  });

  test('closes after the last story', async () => {
    const { navigationActions } = await renderViewer([createStoryGroup(noura, [{ id: 'a' }])]);

    await pressButton('القصة التالية');

    expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
  });
});
