import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, pick, types } from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { DocumentKind, DownloadRequest, Files, LocalFile } from '../files';
import { toFileUri } from './filePaths';
import { hasErrorCode } from './hasErrorCode';

const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  spreadsheet: [types.xlsx, types.csv].flat(),
  animation: [types.json],
  audio: [types.audio],
};

async function pickDocument(kind: DocumentKind): Promise<LocalFile | null> {
  try {
    const [{ uri, name, type, size }] = await pick({ type: DOCUMENT_TYPES[kind] });
    return { uri, name: name ?? kind, mimeType: type ?? 'application/octet-stream', sizeBytes: size ?? 0 };
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function downloadAndShare({ url, headers, fileName, mimeType }: DownloadRequest): Promise<void> {
  // The share library's Android file provider exposes the cache directory only.
  const path = `${CachesDirectoryPath}/${fileName}`;
  const { statusCode } = await downloadFile({ fromUrl: url, toFile: path, headers }).promise;
  if (statusCode !== 200) {
    throw new Error(`download of ${fileName} returned status ${statusCode}`);
  }
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}

export const files: Files = {
  pickDocument,
  downloadAndShare,
  appendToForm: async (form, fieldName, { uri, name, mimeType }) =>
    form.append(fieldName, { uri, name, type: mimeType }),
};
