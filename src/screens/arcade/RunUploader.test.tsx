import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { createProblem } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useBestScore, useQueueRun } from './queries';
import { RunUploader } from './RunUploader';

const RUN = { game: 'snake', score: 300, durationMs: 9000, endedAt: '2027-01-11T06:00:00.000Z' } as const;

function RunQueue() {
  const queueRun = useQueueRun();
  return (
    <>
      <Button label="finish" onPress={() => queueRun(RUN)} />
      <Text>{`best ${useBestScore('snake')}`}</Text>
      <RunUploader />
    </>
  );
}

async function finishRun(uploadResponse: ReturnType<typeof createProblem>) {
  const { server } = await renderScreen(<RunQueue />, {
    routes: { 'GET /me/arcade-bests': { cells: 0, snake: 100 }, 'POST /arcade/runs': () => uploadResponse },
  });
  await pressButton('finish');
  await waitFor(() => expect(server.getRequests('POST /arcade/runs')).toHaveLength(1));
}

test('keeps a run that the server failed to store', async () => {
  const errorLog = jest.spyOn(console, 'warn').mockImplementation();

  await finishRun(createProblem(503, 'unavailable'));

  await waitFor(() => expect(errorLog).toHaveBeenCalled());
  expect(screen.getByText(/best 300/)).toBeOnTheScreen();
});

test('drops a refused run and says so', async () => {
  await finishRun(createProblem(422, 'impossible_score'));

  expect(await screen.findByText('ما قدرنا نعتمد هذي النتيجة.')).toBeOnTheScreen();
  expect(await screen.findByText(/best 100/)).toBeOnTheScreen();
});
