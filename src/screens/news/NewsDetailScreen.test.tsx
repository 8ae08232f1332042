import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { createPage, createProblem } from '../../../dev/testing/fakeServer';
import { createCondolence, createNewsItem } from '../../../dev/testing/posts';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import { NewsDetailScreen } from './NewsDetailScreen';
import type { NewsImage, NewsItem } from './news';

function renderDetail(item: NewsItem, options: RenderOptions = {}) {
  return renderScreen(NewsDetailScreen, {
    ...options,
    params: { newsId: item.id },
    routes: {
      'GET /news/{id}': item,
      'GET /news/{id}/condolences': createPage([]),
      'DELETE /news/{id}': null,
    },
  });
}

function createImage(id: string): NewsImage {
  return { id, url: `/files/${id}`, thumbUrl: `/files/${id}-thumb`, width: 4, height: 3 };
}

test('shows a correction without a reload', async () => {
  const { server } = await renderDetail(createCondolence());
  await screen.findByText('ديوانية آل مبارك');

  server.setRoutes({ 'GET /news/{id}': createCondolence({ condolence: { menVenue: 'قاعة السدرة' } }) });
  await act(() => server.realtime.publish('news:news-1', 'news.changed', { id: 'news-1' }));

  expect(await screen.findByText('قاعة السدرة')).toBeOnTheScreen();
});

test('stops showing an item that was deleted', async () => {
  const { server } = await renderDetail(createNewsItem());
  await screen.findByText('افتتاح الديوانية');

  server.setRoutes({ 'GET /news/{id}': createProblem(404, 'not_found') });
  await act(() => server.realtime.publish('news:news-1', 'news.changed', { id: 'news-1' }));

  expect(await screen.findByText('المحتوى غير متاح')).toBeOnTheScreen();
});

test('pages through the images in the viewer', async () => {
  await renderDetail(createNewsItem({ images: [createImage('first'), createImage('second')] }));

  await pressButton('افتح الصورة 1 من 2');
  await pressButton('الصورة التالية');

  expect(screen.getByLabelText('2 من 2')).toHaveProp('source', { uri: 'https://ezwa.test/files/second' });
});

test('offers a member a report and no admin actions', async () => {
  await renderDetail(createNewsItem());

  await pressButton('خيارات أخرى');

  expect(await screen.findByRole('button', { name: 'إبلاغ' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'حذف الخبر' })).toBeNull();
});

test('deletes an item after the admin confirms', async () => {
  const { server } = await renderDetail(createNewsItem(), { user: { role: 'admin' } });

  await pressButton('خيارات أخرى');
  await pressButton('حذف الخبر');
  await pressButton('حذف');

  await waitFor(() => expect(server.getRequests('DELETE /news/news-1')).toHaveLength(1));
});
