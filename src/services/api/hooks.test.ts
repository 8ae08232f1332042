import { act, waitFor } from '@testing-library/react-native';

import { SAMPLE_IMAGE } from '../../../dev/fakes/fakeFiles';
import { createDeferredReply, createPage, createProblem, failNetwork } from '../../../dev/testing/fakeServer';
import { renderAppHook } from '../../../dev/testing/renderScreen';
import { useChannelInvalidation } from '../realtime/useChannel';
import { useApi } from './ApiProvider';
import { createListUpdate } from './cacheUpdates';
import { useCreateMutation, useOptimisticMutation } from './mutations';
import { useCursorList } from './useCursorList';
import { useUpload } from './useUpload';

const WORDS = [{ id: '1' }, { id: '2' }];

describe('useCursorList', () => {
  test('appends the page that the cursor names', async () => {
    const { result } = await renderAppHook(() => ({ ...useCursorList('/news') }), {
      routes: {
        'GET /news': ({ query }) =>
          query.cursor === 'next' ? createPage([{ id: '2' }]) : createPage([{ id: '1' }], 'next'),
      },
    });
    await waitFor(() => expect(result.current.hasNextPage).toBe(true));

    await act(() => result.current.fetchNextPage());

    await waitFor(() => expect(result.current.data).toEqual([{ id: '1' }, { id: '2' }]));
  });

  function useLiveNews() {
    useChannelInvalidation('feed', { 'news.changed': ['/news'] });
    return useCursorList('/news').data;
  }

  test('refetches on an event of its channel', async () => {
    const { result, server } = await renderAppHook(useLiveNews, { routes: { 'GET /news': createPage([]) } });
    await waitFor(() => expect(result.current).toEqual([]));

    server.setRoutes({ 'GET /news': createPage([{ id: '1' }]) });
    await act(() => server.realtime.publish('feed', 'news.changed', { id: '1' }));

    await waitFor(() => expect(result.current).toEqual([{ id: '1' }]));
  });

  test('refetches when the event arrives during the first load', async () => {
    const firstResponse = createDeferredReply();
    const { result, server } = await renderAppHook(useLiveNews, {
      routes: { 'GET /news': firstResponse.handler },
    });
    await waitFor(() => expect(server.getRequests('GET /news')).toHaveLength(1));

    server.setRoutes({ 'GET /news': createPage([{ id: '1' }]) });
    await act(() => server.realtime.publish('feed', 'news.changed', { id: '1' }));
    await act(() => firstResponse.respond(createPage([])));

    await waitFor(() => expect(result.current).toEqual([{ id: '1' }]));
  });
});

describe('useCreateMutation', () => {
  function useAddWord() {
    const api = useApi();
    return useCreateMutation({
      mutationFn: (word: string, headers) =>
        api.request('post', '/admin/blocked-words', { body: { word }, headers }),
    });
  }

  async function countDistinctKeys(reply: object, words: string[]) {
    const { result, server } = await renderAppHook(useAddWord, {
      routes: { 'POST /admin/blocked-words': reply },
    });
    for (const word of words) {
      await act(() => Promise.allSettled([result.current.mutateAsync(word)]));
    }
    const requests = server.getRequests('POST /admin/blocked-words');
    return new Set(requests.map(({ headers }) => headers.get('Idempotency-Key'))).size;
  }

  test('reuses the key for a retry with the same body', async () => {
    expect(await countDistinctKeys(failNetwork, ['a', 'a'])).toBe(1);
  });

  test('uses a new key when the body changes', async () => {
    expect(await countDistinctKeys(failNetwork, ['a', 'b'])).toBe(2);
  });

  test('uses a new key after a success', async () => {
    expect(await countDistinctKeys({ id: '1' }, ['a', 'a'])).toBe(2);
  });
});

describe('useOptimisticMutation', () => {
  async function deleteFirstWord(reply: object) {
    const { result } = await renderAppHook(
      () => {
        const api = useApi();
        const { data } = useCursorList('/admin/blocked-words');
        const { mutate, isError } = useOptimisticMutation({
          mutationFn: (id: string) =>
            api.request('delete', '/admin/blocked-words/{id}', { params: { path: { id } } }),
          getUpdates: () => [createListUpdate('/admin/blocked-words', (items) => items.slice(1))],
        });
        return { data, mutate, isError };
      },
      { routes: { 'GET /admin/blocked-words': createPage(WORDS), 'DELETE /admin/blocked-words/1': reply } },
    );
    await waitFor(() => expect(result.current.data).toEqual(WORDS));
    await act(() => result.current.mutate('1'));
    return result;
  }

  test('shows the change before the server answers', async () => {
    const { handler, respond } = createDeferredReply();
    const result = await deleteFirstWord(handler);

    await waitFor(() => expect(result.current.data).toEqual([{ id: '2' }]));
    await act(() => respond(null));
  });

  test('rolls the change back when the server refuses', async () => {
    const result = await deleteFirstWord(createProblem(403, 'forbidden'));

    await waitFor(() => expect(result.current).toMatchObject({ isError: true, data: WORDS }));
  });
});

describe('useUpload', () => {
  async function startUpload() {
    const { result } = await renderAppHook(useUpload, {
      routes: { 'PUT /me/avatar': () => new Promise(() => {}) },
    });
    const onError = jest.fn();
    await act(() => {
      result.current.uploadFile('put', '/me/avatar', { file: SAMPLE_IMAGE }).catch(onError);
    });
    return { result, onError };
  }

  test('reports progress', async () => {
    const { result } = await startUpload();

    await waitFor(() => expect(result.current.progress).toBe(0.5));
  });

  test('rejects with an AbortError when cancelled', async () => {
    const { result, onError } = await startUpload();

    await act(() => result.current.cancelUpload());

    await waitFor(() => expect(onError.mock.lastCall?.[0].name).toBe('AbortError'));
  });
});
