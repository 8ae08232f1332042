import type { Transport, UploadRequest } from '../../src/services/native/transport';
import { FakeRealtimeServer } from '../fakes/fakeRealtimeServer';

export interface RecordedRequest {
  /** The method and path, such as `POST /occasions`. */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  /** The parsed JSON body, or the form of an upload. */
  body: unknown;
}

type Reply = object | null;
/** A JSON body, null for 204, a Response, or a function that returns one or throws a network error. */
export type RouteHandler = Reply | ((request: RecordedRequest) => Reply | Promise<Reply>);
/** Keyed by method and path, such as `GET /news/42`. `{name}` matches any path segment. */
export type Routes = Record<string, RouteHandler>;

export function createProblem(status: number, code: string, extensions: object = {}): Response {
  return new Response(JSON.stringify({ title: code, status, code, detail: code, ...extensions }), {
    status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null): object {
  return { items, nextCursor };
}

/** A route handler for a request that never reaches the server. */
export function failNetwork(): never {
  throw new TypeError('Network request failed');
}

/** A route handler whose requests stay pending until `respond` is called. */
export function createDeferredReply(): { handler: RouteHandler; respond: (reply: Reply) => void } {
  let resolveReply: (reply: Reply) => void;
  const pendingReply = new Promise<Reply>((resolve) => {
    resolveReply = resolve;
  });
  return { handler: () => pendingReply, respond: (reply) => resolveReply(reply) };
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`).test(route);
}

/** A transport that answers from a route table and records its requests. Other routes get 404. */
export class FakeServer implements Transport {
  readonly realtime = new FakeRealtimeServer();
  readonly requests: RecordedRequest[] = [];
  private routes: Routes;

  constructor(routes: Routes = {}) {
    this.routes = routes;
  }

  /** Adds or replaces routes. */
  setRoutes(routes: Routes): void {
    this.routes = { ...this.routes, ...routes };
  }

  /** Adds the routes that the table lacks. */
  setDefaultRoutes(routes: Routes): void {
    this.routes = { ...routes, ...this.routes };
  }

  getRequests(pattern: string): RecordedRequest[] {
    return this.requests.filter(({ route }) => matchesRoute(pattern, route));
  }

  async fetch(request: Request): Promise<Response> {
    const text = await request.text();
    return this.respond(request.method, request.url, request.headers, text ? JSON.parse(text) : undefined);
  }

  uploadForm({ method, url, headers, form, signal, onProgress }: UploadRequest): Promise<Response> {
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new DOMException('upload aborted', 'AbortError')));
      onProgress?.(0.5);
      this.respond(method, url, new Headers(headers), form).then(resolve, reject);
    });
  }

  createWebSocket: Transport['createWebSocket'] = (url, protocols) =>
    this.realtime.createSocket(url, protocols);

  private async respond(method: string, url: string, headers: Headers, body: unknown): Promise<Response> {
    const { pathname, searchParams } = new URL(url);
    const route = `${method} ${pathname}`;
    const request = { route, query: Object.fromEntries(searchParams), headers, body };
    this.requests.push(request);

    const pattern = [route, ...Object.keys(this.routes)].find(
      (candidate) => candidate in this.routes && matchesRoute(candidate, route),
    );
    const handler = pattern === undefined ? createProblem(404, 'not_found') : this.routes[pattern];
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (reply instanceof Response) {
      return reply.clone();
    }
    return reply === null ? new Response(null, { status: 204 }) : Response.json(reply);
  }
}
