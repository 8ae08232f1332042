import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { createPage, createProblem } from '../../../dev/testing/fakeServer';
import { createTopic } from '../../../dev/testing/forum';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ForumScreen } from './ForumScreen';

test('requests the chosen kind', async () => {
  const { server } = await renderScreen(ForumScreen, { routes: { 'GET /topics': createPage([]) } });

  await pressButton('لغز');

  await waitFor(() =>
    expect(server.getRequests('GET /topics').pop()?.query).toEqual({ sort: 'newest', kind: 'riddle' }),
  );
});

test('shows no percentage while the results are hidden', async () => {
  const poll = createTopic({
    kind: 'poll',
    options: [{ id: 'option-1', label: 'المخيم', votes: 0 }],
    poll: { voteCount: 4, areResultsVisible: false },
  });
  await renderScreen(ForumScreen, { routes: { 'GET /topics': createPage([poll]) } });

  expect(await screen.findByRole('radio', { name: 'المخيم' })).not.toHaveTextContent(/%/);
});

test('counts an upvote at once, and takes it back when the server refuses', async () => {
  let refuse = (): void => undefined;
  const refusal = new Promise<Response>((resolve) => {
    refuse = () => resolve(createProblem(429, 'rate_limited'));
  });
  await renderScreen(ForumScreen, {
    routes: {
      'GET /topics': createPage([createTopic({ score: 3 })]),
      'PUT /topics/{id}/upvote': () => refusal,
    },
  });

  await pressButton('أيّد، 3');
  expect(await screen.findByRole('button', { name: 'اسحب تأييدك، 4' })).toBeOnTheScreen();
  refuse();

  expect(await screen.findByRole('button', { name: 'أيّد، 3' })).toBeOnTheScreen();
});

test("sends no upvote for the member's own topic", async () => {
  const topic = createTopic();
  const { server } = await renderScreen(ForumScreen, {
    routes: { 'GET /topics': createPage([topic]) },
    user: { id: topic.authorId },
  });

  await pressButton('أيّد، 0');

  expect(await screen.findByText('ما تقدر تأيّد مشاركتك.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /topics/{id}/upvote')).toEqual([]);
});
