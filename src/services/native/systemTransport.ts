import type { Socket, Transport, UploadRequest } from './transport';

const STATUS_NO_CONTENT = 204;

function createAbortError(url: string): Error {
  const error = new Error(`upload to ${url} was aborted`);
  error.name = 'AbortError';
  return error;
}

function createResponse(request: XMLHttpRequest): Response {
  const { status, responseText } = request;
  return new Response(status === STATUS_NO_CONTENT ? null : responseText, {
    status,
    headers: { 'Content-Type': request.getResponseHeader('Content-Type') ?? '' },
  });
}

function uploadForm({ method, url, headers, form, signal, onProgress }: UploadRequest): Promise<Response> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(createAbortError(url));
      return;
    }
    const request = new XMLHttpRequest();
    const rejectAsNetworkFailure = (): void => reject(new TypeError(`network request to ${url} failed`));
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    request.onload = () => resolve(createResponse(request));
    request.onerror = rejectAsNetworkFailure;
    request.ontimeout = rejectAsNetworkFailure;
    request.onabort = () => reject(createAbortError(url));
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

function createWebSocket(url: string, protocols: string[]): Socket {
  const webSocket = new WebSocket(url, protocols);
  const socket: Socket = {
    onopen: null,
    onmessage: null,
    onerror: null,
    onclose: null,
    send: (data) => webSocket.send(data),
    close: () => webSocket.close(),
  };
  webSocket.onopen = () => socket.onopen?.();
  webSocket.onmessage = ({ data }) => socket.onmessage?.({ data });
  webSocket.onerror = () => socket.onerror?.();
  webSocket.onclose = ({ code }) => socket.onclose?.({ code: code ?? 0 });
  return socket;
}

/** The runtime's own fetch, XMLHttpRequest and WebSocket. */
export const systemTransport: Transport = {
  fetch: (request) => fetch(request),
  uploadForm,
  createWebSocket,
};
