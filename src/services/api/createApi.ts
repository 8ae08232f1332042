import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import type { OpenapiQueryClient } from 'openapi-react-query';

import type { Adapters } from '../native/adapters';
import type { LocalFile } from '../native/files';
import { ApiError, isAbortError, NETWORK_UNAVAILABLE, readApiError, TIMEOUT } from './ApiError';
import type {
  ClientPaths,
  HttpMethod,
  OptionsArgument,
  PathWithMethod,
  RequestOptions,
  ResponseBody,
} from './types';

/** React Native's fetch has no timeout of its own on Android. */
export const REQUEST_TIMEOUT_MS = 30_000;

export interface UploadOptions {
  /** Sent as the last multipart field, `file`, so that the server can stream it. */
  file: LocalFile;
  fields?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Cancels the upload, which then rejects with an error that `isAbortError` recognises. */
  signal?: AbortSignal;
  /** Receives the fraction sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Api extends Pick<OpenapiQueryClient<ClientPaths>, 'useQuery' | 'queryOptions'> {
  /** Resolves to the response body, or rejects with an ApiError. */
  request<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    ...options: OptionsArgument<RequestOptions<Method, Path>>
  ): Promise<ResponseBody<Method, Path>>;
  /** Sends a multipart form. Resolves to the response body, or rejects with an ApiError. */
  upload<Method extends 'post' | 'put', Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    options: UploadOptions,
  ): Promise<ResponseBody<Method, Path>>;
  /** The headers of every request, for transfers that bypass this client, such as downloads. */
  headers: Record<string, string>;
}

interface ApiOptions {
  adapters: Pick<Adapters, 'config' | 'files' | 'transport'>;
  token: string | null;
  /** Called with each error response, before the request rejects. */
  onErrorResponse?: (error: ApiError) => void;
}

type UntypedRequest = (method: string, path: string, options?: unknown) => Promise<{ data?: unknown }>;

function rejectAfterTimeout(response: Promise<Response>): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError({ code: TIMEOUT, detail: `no response within ${REQUEST_TIMEOUT_MS} ms` }));
    }, REQUEST_TIMEOUT_MS);
    response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function throwTransportError(error: unknown): never {
  if (error instanceof ApiError || isAbortError(error)) {
    throw error;
  }
  throw new ApiError({ code: NETWORK_UNAVAILABLE, detail: String(error) });
}

/** Creates the client of one session. Its token never changes, so no request crosses accounts. */
export function createApi({ adapters, token, onErrorResponse }: ApiOptions): Api {
  const { config, files, transport } = adapters;
  const headers: Record<string, string> = token === null ? {} : { Authorization: `Bearer ${token}` };

  async function requireSuccess(pendingResponse: Promise<Response>): Promise<Response> {
    const response = await pendingResponse.catch(throwTransportError);
    if (response.ok) {
      return response;
    }
    const error = await readApiError(response);
    onErrorResponse?.(error);
    throw error;
  }

  const client = createFetchClient<ClientPaths>({
    baseUrl: config.serverUrl,
    headers,
    fetch: (request) => requireSuccess(rejectAfterTimeout(transport.fetch(request))),
  });
  const { useQuery, queryOptions } = createQueryHooks(client);

  return {
    useQuery,
    queryOptions,
    headers,
    async request(method, path, ...[options]) {
      // The Api interface has checked the arguments; TypeScript cannot relate them to the client's generics.
      const { data } = await (client.request as UntypedRequest)(method, path, options);
      return data as ResponseBody<typeof method, typeof path>;
    },
    async upload(method, path, { file, fields = {}, query, headers: extraHeaders, signal, onProgress }) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      await files.appendToForm(form, 'file', file);
      const url = config.serverUrl + path + (query ? `?${new URLSearchParams(query).toString()}` : '');
      const response = await requireSuccess(
        transport.uploadForm({
          method: method === 'put' ? 'PUT' : 'POST',
          url,
          form,
          signal,
          onProgress,
          headers: { ...headers, ...extraHeaders },
        }),
      );
      return response.json();
    },
  };
}
