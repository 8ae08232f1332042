import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { createProblem, failNetwork, FakeServer } from '../../../dev/testing/fakeServer';
import type { RouteHandler } from '../../../dev/testing/fakeServer';
import { ApiError } from './ApiError';
import { createApi, REQUEST_TIMEOUT_MS } from './createApi';
import { getErrorMessage } from './errorMessage';

afterEach(() => jest.useRealTimers());

function requestMe(reply: RouteHandler) {
  const server = new FakeServer({ 'GET /me': reply });
  const api = createApi({ adapters: createFakeAdapters({ transport: server }), token: 'secret' });
  return { server, result: api.request('get', '/me') };
}

test('sends the session token', async () => {
  const { server, result } = requestMe({});

  await result;

  expect(server.requests[0].headers.get('Authorization')).toBe('Bearer secret');
});

test.each([
  ['a problem document', createProblem(403, 'forbidden'), { code: 'forbidden', status: 403 }],
  ["a proxy's error page", new Response('<html>', { status: 502 }), { code: 'unknown', status: 502 }],
  ['a network failure', failNetwork, { code: 'network_unavailable', status: undefined }],
])('rejects with an ApiError for %s', async (_name, reply, expectedFields) => {
  await expect(requestMe(reply).result).rejects.toMatchObject({ name: 'ApiError', ...expectedFields });
});

test('rejects when the server does not answer in time', async () => {
  jest.useFakeTimers();
  const code = requestMe(() => new Promise(() => {})).result.catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await code).toBe('timeout');
});

test.each([
  [new ApiError({ code: 'forbidden', detail: '' }), 'ما عندك صلاحية لهذا الإجراء.'],
  [new ApiError({ code: 'code_of_a_newer_server', detail: '' }), 'صار خطأ غير متوقع. حاول مرة ثانية.'],
  [new Error('native failure'), 'صار خطأ غير متوقع. حاول مرة ثانية.'],
])('translates %s', (error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
