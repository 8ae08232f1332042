import { copyFile, DocumentDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { DraftFiles } from '../draftFiles';
import { getFileExtension, toFilePath, toFileUri } from './filePaths';

const DRAFT_DIRECTORY = `${DocumentDirectoryPath}/drafts`;

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const draftFiles: DraftFiles = {
  saveFile: async (file) => {
    // iOS players identify a video's container by its extension.
    const key = createUuid() + getFileExtension(file.name);
    await mkdir(DRAFT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(toFilePath(file.uri), `${DRAFT_DIRECTORY}/${key}`);
    return key;
  },
  getFileUri: async (key) => {
    const path = `${DRAFT_DIRECTORY}/${key}`;
    return (await exists(path)) ? toFileUri(path) : null;
  },
  deleteFile: (key) => deleteIfExists(`${DRAFT_DIRECTORY}/${key}`),
  deleteAllFiles: () => deleteIfExists(DRAFT_DIRECTORY),
};
