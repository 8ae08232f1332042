import { act, screen } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createCondolence, createHome, createNewsItem } from '../../../dev/testing/posts';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { HomeScreen } from './HomeScreen';

test('shows the empty states when the tribe has no content', async () => {
  await renderScreen(HomeScreen, { routes: { 'GET /home': createHome() } });

  expect(await screen.findByText('لا توجد منشورات بعد')).toBeOnTheScreen();
  expect(screen.getByText('ما فيه مناسبات قريبة')).toBeOnTheScreen();
});

test('greets the member by given name', async () => {
  await renderScreen(HomeScreen, {
    routes: { 'GET /home': createHome() },
    user: { displayName: 'أبو مشعل الناصر' },
  });

  expect(await screen.findByText(/الخير، أبو مشعل$/)).toBeOnTheScreen();
});

test('shows a condolence when the feed announces it', async () => {
  const { server } = await renderScreen(HomeScreen, { routes: { 'GET /home': createHome() } });
  await screen.findByText('لا توجد منشورات بعد');

  server.setRoutes({ 'GET /home': createHome({ news: [createCondolence()] }) });
  await act(() => server.realtime.publish('feed', 'news.changed', { id: 'news-1' }));

  expect(await screen.findByText('عبدالله بن حمد في ذمة الله')).toBeOnTheScreen();
});

test('lists an old condolence as a headline instead of a card', async () => {
  const news = [createCondolence({ publishedAt: '2020-01-01T09:00:00Z' })];
  await renderScreen(HomeScreen, { routes: { 'GET /home': createHome({ news }) } });

  await screen.findByText('عبدالله بن حمد في ذمة الله');

  expect(screen.queryByText('قدّم العزاء')).toBeNull();
});

test('keeps the news under a banner when the network is lost', async () => {
  const network = createFakeNetwork();
  await renderScreen(HomeScreen, {
    network,
    routes: { 'GET /home': createHome({ news: [createNewsItem()] }) },
  });
  await screen.findByText('افتتاح الديوانية');

  await act(() => network.setOnline(false));

  expect(screen.getByRole('alert')).toHaveTextContent(/لا يوجد اتصال بالإنترنت/);
  expect(screen.getByText('افتتاح الديوانية')).toBeOnTheScreen();
});
