import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { usePendingDestination } from '../../navigation/links';
import { SearchScreen } from './SearchScreen';
import type { SearchResult } from './searchTypes';

const FAMILY: SearchResult = {
  targetType: 'treeNode',
  targetId: 'family',
  title: 'الناصر',
  subtitle: '',
  kind: 'family',
};

async function searchFor(text: string, items: SearchResult[], isApproximate = false) {
  const { server } = await renderScreen(SearchScreen, {
    routes: { 'GET /search': { items, nextCursor: null, isApproximate } },
  });
  await userEvent.paste(await screen.findByRole('searchbox'), text);
  return server;
}

test('opens the target of a result', async () => {
  await searchFor('ناصر', [FAMILY]);

  await pressButton(/عائلة الناصر/);

  expect(usePendingDestination.getState().destination).toMatchObject({
    target: { targetType: 'treeNode', targetId: 'family' },
  });
});

test('"see all" searches one type', async () => {
  const families = [1, 2, 3, 4, 5].map((number) => ({ ...FAMILY, targetId: `family-${number}` }));
  const server = await searchFor('ناصر', families);

  await pressButton(/عرض الكل/);

  await waitFor(() =>
    expect(server.getRequests('GET /search').at(-1)?.query).toEqual({ q: 'ناصر', type: 'treeNode' }),
  );
});

test('says when the results are only similar', async () => {
  await searchFor('نصر', [FAMILY], true);

  expect(await screen.findByText(/هذي أقرب النتائج/)).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await searchFor('قحطان', []);

  expect(await screen.findByText('ما لقينا نتائج')).toBeOnTheScreen();
});
