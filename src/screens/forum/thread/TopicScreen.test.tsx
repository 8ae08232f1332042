import { act, screen, waitFor } from '@testing-library/react-native';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createProblem, type Routes } from '../../../../dev/testing/fakeServer';
import { createReply, createReplyPage, createTopic } from '../../../../dev/testing/forum';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { TopicScreen } from './TopicScreen';

const reply = createReply();

function renderThread(routes: Routes = {}, userId = 'reader-1'): ReturnType<typeof renderScreen> {
  return renderScreen(TopicScreen, {
    params: { topicId: 'topic-1' },
    user: { id: userId },
    routes: {
      'GET /topics/topic-1': createTopic({ kind: 'question' }),
      'GET /topics/topic-1/replies': createReplyPage([reply]),
      ...routes,
    },
  });
}

test('adds a reply that the channel announces', async () => {
  const newReply = createReply({ id: 'reply-2', position: 2, body: 'صدقت' });
  const { server } = await renderThread({ 'GET /replies/reply-2': newReply });
  await screen.findByText(reply.body);

  await act(() => server.realtime.publish('topic:topic-1', 'reply.changed', { id: newReply.id }));

  expect(await screen.findByText('صدقت')).toBeOnTheScreen();
});

test('says that a topic is gone when it is deleted while open', async () => {
  const { server } = await renderThread();
  await screen.findByText(reply.body);
  server.setRoutes({ 'GET /topics/topic-1': createProblem(404, 'not_found') });

  await act(() => server.realtime.publish('topic:topic-1', 'topic.changed', { id: 'topic-1' }));

  expect(await screen.findByText('المحتوى غير متاح')).toBeOnTheScreen();
});

test('lets the asker accept an answer', async () => {
  const answered = createTopic({ kind: 'question', acceptedReply: reply });
  await renderThread({ 'PUT /topics/topic-1/accepted-reply': answered }, answered.authorId);

  await pressButton('اعتمد الجواب');

  expect(await screen.findByText('له جواب معتمد')).toBeOnTheScreen();
});

test('offers no acceptance to another member', async () => {
  await renderThread();

  await screen.findByText(reply.body);

  expect(screen.queryByRole('button', { name: 'اعتمد الجواب' })).toBeNull();
});

test('lets the author edit a reply', async () => {
  const { server } = await renderThread({ 'PUT /replies/reply-1': reply }, reply.userId);
  await pressButton('خيارات الرد');
  await pressButton('تعديل الرد');

  await fillInput('نص الرد', 'السبت أنسب');
  await pressButton('حفظ');

  await waitFor(() =>
    expect(server.getRequests('PUT /replies/reply-1')[0]?.body).toEqual({ body: 'السبت أنسب' }),
  );
});

test('loads the earlier replies on request', async () => {
  const laterPage = createReplyPage([createReply({ id: 'reply-30', position: 30, body: 'صدقت' })], {
    previousCursor: 'earlier',
  });
  await renderThread({
    'GET /topics/topic-1/replies': ({ query }) =>
      query.cursor === 'earlier' ? createReplyPage([reply], { nextCursor: 'later' }) : laterPage,
  });

  await pressButton('اعرض الردود السابقة');

  expect(await screen.findByText(reply.body)).toBeOnTheScreen();
});
