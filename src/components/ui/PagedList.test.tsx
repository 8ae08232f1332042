import { act, screen } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { pressButton } from '../../../dev/testing/actions';
import { createPage, createProblem } from '../../../dev/testing/fakeServer';
import { createPendingReply } from '../../../dev/testing/pendingReply';
import { createNewsItem } from '../../../dev/testing/posts';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useCursorList } from '../../services/api/useCursorList';
import { PagedList } from './PagedList';
import { Text } from './Text';

function NewsTitles() {
  return (
    <PagedList
      query={useCursorList('/news')}
      getKey={(item) => item.id}
      renderItem={(item) => <Text>{item.title}</Text>}
      empty={{ icon: 'newspaper', title: 'فارغة' }}
    />
  );
}

const FIRST_ITEM = createNewsItem({ id: 'first', title: 'الأول' });
const SECOND_ITEM = createNewsItem({ id: 'second', title: 'الثاني' });

test('shows a skeleton while the first page loads', async () => {
  const { handler, release } = createPendingReply(createPage([]));
  await renderScreen(NewsTitles, { routes: { 'GET /news': handler } });

  expect(await screen.findByRole('progressbar', { name: 'جارٍ التحميل' })).toBeOnTheScreen();
  await act(release);
});

test('shows the empty state for a list without items', async () => {
  await renderScreen(NewsTitles, { routes: { 'GET /news': createPage([]) } });

  expect(await screen.findByText('فارغة')).toBeOnTheScreen();
});

test('loads the list when the member retries after an error', async () => {
  const { server } = await renderScreen(NewsTitles, {
    routes: { 'GET /news': createProblem(429, 'rate_limited') },
  });
  await screen.findByText('تعذّر التحميل');
  server.setRoutes({ 'GET /news': createPage([FIRST_ITEM]) });

  await pressButton('أعد المحاولة');

  expect(await screen.findByText('الأول')).toBeOnTheScreen();
});

test('explains that the device is offline when nothing is cached', async () => {
  await renderScreen(NewsTitles, { network: createFakeNetwork({ isOnline: false }) });

  expect(await screen.findByText('تأكد من اتصالك ثم أعد المحاولة.')).toBeOnTheScreen();
});

test('shows an item once when two pages contain it', async () => {
  await renderScreen(NewsTitles, {
    routes: {
      'GET /news': ({ query }) =>
        query.cursor ? createPage([FIRST_ITEM, SECOND_ITEM]) : createPage([FIRST_ITEM], 'next'),
    },
  });

  await pressButton('عرض المزيد');

  await screen.findByText('الثاني');
  expect(screen.getAllByText('الأول')).toHaveLength(1);
});
