import { readFile } from 'node:fs/promises';

import { createApi } from '../../src/services/api/createApi';
import type { Api } from '../../src/services/api/createApi';
import type { Files } from '../../src/services/native/files';
import type { Transport } from '../../src/services/native/transport';

export type Client = Pick<Api, 'request' | 'upload'>;

const transport = {
  fetch: (request) => fetch(request),
  uploadForm: ({ method, url, headers, form }) => fetch(url, { method, headers, body: form }),
} as Transport;

const files = {
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, new Blob([await readFile(uri)], { type: mimeType }), name);
  },
} as Files;

/** The app's typed client on Node. The `uri` of an upload's file is a path on disk. */
export function createClient(serverUrl: string, token: string | null): Client {
  return createApi({ adapters: { config: { serverUrl, appVersion: 'e2e' }, files, transport }, token });
}
