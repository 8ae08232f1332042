import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildPreview } from './buildPreview';
import { PREVIEW_DIRECTORY, SERVER_BINARY, SERVER_DIRECTORY } from './paths';

const CONTENT_TYPES: Record<string, string> = {
  '.bundle': 'text/javascript; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

async function servePreviewFile(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // URL parsing removes dot segments, so the path stays inside PREVIEW_DIRECTORY.
  const filePath = path.join(PREVIEW_DIRECTORY, new URL(request.url ?? '/', 'http://preview').pathname);
  try {
    const content = await readFile(filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(content);
  } catch (error) {
    response.writeHead(404).end(String(error));
  }
}

/** Builds the preview and the dev server, and serves the preview at PREVIEW_ORIGIN until the run ends. */
export default async function setUpRun(): Promise<() => void> {
  await Promise.all([
    buildPreview(),
    promisify(execFile)('go', ['build', '-o', SERVER_BINARY, './dev'], { cwd: SERVER_DIRECTORY }),
  ]);
  const previewServer = createServer(servePreviewFile).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.PREVIEW_ORIGIN = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  return () => {
    previewServer.close();
  };
}
