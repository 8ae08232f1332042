import { FakeRealtimeServer } from '../../../dev/fakes/fakeRealtimeServer';
import { getBackoffMs, IDLE_TIMEOUT_MS, MAX_BACKOFF_MS } from './Connection';
import { COMMAND_TIMEOUT_MS, RealtimeClient } from './RealtimeClient';

const CHANNEL = 'occasion:1';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushMessages = () => jest.advanceTimersByTimeAsync(0);
const waitForReconnection = () => jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

async function connectClient() {
  const server = new FakeRealtimeServer();
  const onSessionRevoked = jest.fn();
  const client = new RealtimeClient({
    transport: { createWebSocket: (url, protocols) => server.createSocket(url, protocols) },
    serverUrl: 'https://ezwa.test',
    token: 'secret',
    onSessionRevoked,
  });
  client.connect();
  await flushMessages();
  return { server, client, onSessionRevoked };
}

async function subscribe(client: RealtimeClient) {
  const listener = { onEvent: jest.fn(), onStateChange: jest.fn() };
  const unsubscribe = client.subscribe(CHANNEL, listener);
  await flushMessages();
  return { ...listener, unsubscribe };
}

function publishEvents(server: FakeRealtimeServer, ids: string[]) {
  ids.forEach((id) => server.publish(CHANNEL, 'occasion.changed', { id }));
}

test('sends the token as a subprotocol and not in the URL', async () => {
  const { server } = await connectClient();

  expect(server.handshakes).toEqual([{ url: 'wss://ezwa.test/ws', protocols: ['ezwa.v1', 'bearer.secret'] }]);
});

test('F20: events published during a disconnection arrive once and in order', async () => {
  const { server, client } = await connectClient();
  const { onEvent } = await subscribe(client);
  publishEvents(server, ['10']);

  server.dropConnection();
  publishEvents(server, ['11', '12', '13']);
  await waitForReconnection();

  expect(onEvent.mock.calls.slice(1).map(([, payload]) => payload.id)).toEqual(['10', '11', '12', '13']);
});

test('F20: a snapshot replaces the missed events when the server cannot replay them', async () => {
  const { server, client } = await connectClient();
  const { onEvent } = await subscribe(client);
  onEvent.mockClear();

  server.dropConnection();
  publishEvents(server, ['11', '12', '13']);
  server.discardHistory();
  server.setSnapshot(CHANNEL, { version: 13 });
  await waitForReconnection();

  expect(onEvent.mock.calls).toEqual([['snapshot', { version: 13 }]]);
});

test('two listeners share one join', async () => {
  const { server, client } = await connectClient();

  await subscribe(client);
  await subscribe(client);

  expect(server.getCommands('occasion.join')).toHaveLength(1);
});

test('leaves a channel only after its last listener unsubscribes', async () => {
  const { server, client } = await connectClient();
  const first = await subscribe(client);
  const second = await subscribe(client);

  first.unsubscribe();
  await flushMessages();
  expect(server.joinedChannels).toContain(CHANNEL);

  second.unsubscribe();
  await flushMessages();
  expect(server.joinedChannels).not.toContain(CHANNEL);
});

test('a late listener of a channel with state receives a snapshot', async () => {
  const { server, client } = await connectClient();
  server.setSnapshot(CHANNEL, { version: 1 });
  await subscribe(client);

  const { onEvent } = await subscribe(client);

  expect(onEvent.mock.calls).toEqual([['snapshot', { version: 1 }]]);
});

test('a refused join closes the channel with its error code', async () => {
  const { server, client } = await connectClient();
  server.onCommand('occasion.join', () => ({ errorCode: 'not_found' }));

  const { onStateChange } = await subscribe(client);

  expect(onStateChange.mock.lastCall[0]).toMatchObject({ status: 'closed', error: { code: 'not_found' } });
});

test('repeats a join that failed with a server error', async () => {
  const { server, client } = await connectClient();
  server.onCommand('occasion.join', jest.fn().mockReturnValueOnce({ errorCode: 'internal_error' }));

  await subscribe(client);
  await waitForReconnection();

  expect(server.joinedChannels).toContain(CHANNEL);
});

test('does not rejoin a channel that the server closed', async () => {
  const { server, client } = await connectClient();
  await subscribe(client);

  server.closeChannel(CHANNEL, 'forbidden');
  server.dropConnection();
  await waitForReconnection();

  expect(server.getCommands('occasion.join')).toHaveLength(1);
});

test('a command resolves to the payload of its acknowledgement', async () => {
  const { server, client } = await connectClient();
  server.onCommand('feed.join', () => ({ payload: { version: 3 } }));

  await expect(client.sendCommand('feed', 'feed.join')).resolves.toEqual({ version: 3 });
});

test('a command rejects at once while disconnected', async () => {
  const { server, client } = await connectClient();

  server.dropConnection();

  await expect(client.sendCommand('feed', 'feed.join')).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

test('an unanswered command times out and drops the socket', async () => {
  const { server, client } = await connectClient();
  server.onCommand('feed.join', () => 'noAnswer');

  const result = client.sendCommand('feed', 'feed.join').catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

  expect(await result).toBe('timeout');
  expect(client.isConnected).toBe(false);
});

test('reconnects when heartbeats stop', async () => {
  const { server } = await connectClient();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + MAX_BACKOFF_MS);

  expect(server.handshakes).toHaveLength(2);
});

test('stops reconnecting when the session is revoked', async () => {
  const { server, onSessionRevoked } = await connectClient();

  server.dropConnection(4401);
  await waitForReconnection();

  expect(onSessionRevoked).toHaveBeenCalledTimes(1);
  expect(server.handshakes).toHaveLength(1);
});

test.each([
  [0, 250, 500],
  [3, 2000, 4000],
  [30, 5000, 10_000],
])('the backoff after %i failures is between %i and %i ms', (failureCount, minimumMs, maximumMs) => {
  const backoffMs = getBackoffMs(failureCount);

  expect(backoffMs).toBeGreaterThanOrEqual(minimumMs);
  expect(backoffMs).toBeLessThanOrEqual(maximumMs);
});
