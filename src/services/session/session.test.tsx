import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeKeychain, createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createUser } from '../../../dev/testing/accounts';
import { createDeferredReply, createProblem } from '../../../dev/testing/fakeServer';
import { renderAppHook, renderScreen } from '../../../dev/testing/renderScreen';
import { Text } from '../../components/ui/Text';
import { useSessionStore } from '../../store/session';
import { useApi } from '../api/ApiProvider';
import type { KeyValueStorage } from '../native/storage';
import { createAccountStorage } from './accountStorage';
import { useCurrentUser } from './currentUser';
import { endSession, restoreSession, startSession } from './session';

const COUNT_ROUTE = 'GET /notifications/unread-count';
const SECOND_SESSION = { token: 'second-token', user: createUser({ id: 'second-member' }) };

function Count() {
  const { data, fetchStatus } = useApi().useQuery('get', '/notifications/unread-count');
  return <Text>{data?.count ?? fetchStatus}</Text>;
}

async function readAllValues(storage: KeyValueStorage): Promise<string> {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

async function cacheCount() {
  const rendered = await renderScreen(<Count />, { routes: { [COUNT_ROUTE]: { count: 700 } } });
  await waitFor(async () => expect(await readAllValues(rendered.adapters.storage)).toContain('"count":700'));
  return rendered;
}

test('a cold start shows cached data without a request', async () => {
  const { adapters, unmount } = await cacheCount();
  await unmount();

  const network = createFakeNetwork({ isOnline: false });
  const { server } = await renderScreen(<Count />, { storage: adapters.storage, network });

  expect(await screen.findByText('700')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('F22: signing out erases the stored account data', async () => {
  const { adapters } = await cacheCount();

  await act(() => endSession(adapters));

  expect((await adapters.storage.getAllKeys()).filter((key) => !key.includes('anonymous'))).toEqual([]);
});

test("F22: the first member's late response does not reach the second member", async () => {
  const { handler, respond } = createDeferredReply();
  const { adapters, server } = await renderScreen(<Count />, {
    routes: { [COUNT_ROUTE]: handler },
  });
  await waitFor(() => expect(server.getRequests(COUNT_ROUTE)).toHaveLength(1));
  server.setRoutes({ [COUNT_ROUTE]: { count: 5 }, 'GET /me': SECOND_SESSION.user });
  await act(() => endSession(adapters));
  await act(() => startSession(adapters, SECOND_SESSION));

  await act(() => respond({ count: 700 }));

  await waitFor(async () => expect(await readAllValues(adapters.storage)).toContain('"count":5'));
  expect(await readAllValues(adapters.storage)).not.toContain('"count":700');
  expect(await screen.findByText('5')).toBeOnTheScreen();
});

test('F22: account storage ignores a write after its session has ended', async () => {
  const adapters = createFakeAdapters();
  await startSession(adapters, SECOND_SESSION);
  const accountStorage = createAccountStorage(adapters.storage, SECOND_SESSION);
  await endSession(adapters);

  await accountStorage.setItem('draft.topic', 'text');

  expect(await adapters.storage.getAllKeys()).toEqual([]);
});

test('a revoked session signs the member out', async () => {
  await renderScreen(<Count />, { routes: { 'GET /me': createProblem(401, 'unauthenticated') } });

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});

test('a socket closed by a ban refreshes the account', async () => {
  const { result, server } = await renderAppHook(useCurrentUser);
  await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(1));
  server.setRoutes({ 'GET /me': createUser({ status: 'banned' }) });

  await act(() => server.realtime.dropConnection(4401));

  await waitFor(() => expect(result.current.status).toBe('banned'));
});

test('a token left in the keychain by an earlier install is not a session', async () => {
  await restoreSession(
    createFakeAdapters({ keychain: createFakeKeychain('old'), storage: createFakeStorage() }),
  );

  expect(useSessionStore.getState()).toEqual({ isRestored: true, session: null });
});
