import { v4 as createUuid } from 'uuid';

import type { DraftFiles } from '../../../src/services/native/draftFiles';
import { readBlob } from './browserFiles';

const CACHE_NAME = 'draft-files';

/** Uses the Cache API, whose entries survive a reload. */
export const browserDraftFiles: DraftFiles = {
  saveFile: async (file) => {
    const key = createUuid();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${key}`, new Response(await readBlob(file)));
    return key;
  },
  getFileUri: async (key) => {
    const cache = await caches.open(CACHE_NAME);
    const response = await cache.match(`/${key}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  deleteFile: async (key) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${key}`);
  },
  deleteAllFiles: async () => {
    await caches.delete(CACHE_NAME);
  },
};
