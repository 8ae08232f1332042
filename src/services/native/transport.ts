/** The subset of WebSocket that the realtime client uses. */
export interface Socket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: unknown }) => void) | null;
  onerror: (() => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send(data: string): void;
  close(): void;
}

export interface UploadRequest {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  form: FormData;
  signal?: AbortSignal;
  /** Receives the fraction of the body sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Transport {
  fetch(request: Request): Promise<Response>;
  /**
   * Sends a multipart form and reports progress, which `fetch` cannot.
   * Rejects as `fetch` does: with a TypeError on a network failure, and with
   * an error named AbortError when `signal` aborts.
   */
  uploadForm(request: UploadRequest): Promise<Response>;
  createWebSocket(url: string, protocols: string[]): Socket;
}
