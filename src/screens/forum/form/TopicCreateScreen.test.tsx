import { screen, waitFor } from '@testing-library/react-native';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createProblem } from '../../../../dev/testing/fakeServer';
import { createTopic } from '../../../../dev/testing/forum';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { TopicCreateScreen } from './TopicCreateScreen';

async function fillPoll(firstOption: string, secondOption: string): Promise<void> {
  await pressButton('استطلاع');
  await fillInput('سؤال الاستطلاع', 'وين الاجتماع؟');
  await fillInput('الخيار 1', firstOption);
  await fillInput('الخيار 2', secondOption);
}

test('rejects a repeated option', async () => {
  await renderScreen(TopicCreateScreen);
  await fillPoll('المخيم', ' المخيم ');

  await pressButton('انشر');

  expect(await screen.findByText('هذا الخيار مكرر.')).toBeOnTheScreen();
});

test('offers no seventh option', async () => {
  await renderScreen(TopicCreateScreen, { params: { kind: 'poll' } });

  for (let count = 2; count < 6; count += 1) {
    await pressButton('أضف خيارًا');
  }

  expect(screen.queryByRole('button', { name: 'أضف خيارًا' })).toBeNull();
});

test("shows the server's refusal of the options", async () => {
  await renderScreen(TopicCreateScreen, {
    routes: { 'POST /topics': createProblem(422, 'blocked_word', { field: 'options' }) },
  });
  await fillPoll('الديوانية', 'المخيم');

  await pressButton('انشر');

  expect(await screen.findByText(/كلمة غير مسموحة/)).toBeOnTheScreen();
});

test('sends only the fields of the chosen kind', async () => {
  const { server } = await renderScreen(TopicCreateScreen, { routes: { 'POST /topics': createTopic() } });
  await fillPoll('الديوانية', '');

  await pressButton('سؤال');
  await pressButton('انشر');

  await waitFor(() =>
    expect(server.getRequests('POST /topics')[0]?.body).toEqual({
      kind: 'question',
      title: 'وين الاجتماع؟',
      body: '',
    }),
  );
});
