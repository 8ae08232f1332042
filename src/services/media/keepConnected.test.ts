import { createFakeRealtimeMedia } from '../../../dev/fakes/fakeRealtimeMedia';
import { keepConnected } from './keepConnected';

const LONGEST_BACKOFF_MS = 60_000;

async function startConnection(isServerAvailable: boolean) {
  const media = createFakeRealtimeMedia();
  media.isServerAvailable = isServerAvailable;
  const client = media.createClient();
  const fetchToken = jest.fn(async () => 'token');
  const stop = keepConnected(client, 'https://ezwa.test', fetchToken);
  await jest.advanceTimersByTimeAsync(0);
  return { media, client, fetchToken, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('connects once the media server returns', async () => {
  const { media, client } = await startConnection(false);
  expect(client.store.getState().status).toBe('disconnected');

  media.isServerAvailable = true;
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(client.store.getState().status).toBe('connected');
});

test('fetches a new token after a disconnection', async () => {
  const { client, fetchToken } = await startConnection(true);

  client.store.setState({ status: 'disconnected' });
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(fetchToken).toHaveBeenCalledTimes(2);
});

test('does not take the connection back from another device', async () => {
  const { client, fetchToken } = await startConnection(true);

  client.store.setState({ status: 'replaced' });
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(fetchToken).toHaveBeenCalledTimes(1);
});

test('retries nothing after it is stopped', async () => {
  const { fetchToken, stop } = await startConnection(false);

  stop();
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(fetchToken).toHaveBeenCalledTimes(1);
});
