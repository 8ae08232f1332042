import type { DocumentKind, DownloadRequest, Files, LocalFile } from '../../../src/services/native/files';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  spreadsheet: '.xlsx,.csv',
  animation: '.json',
  audio: 'audio/*',
};

/** Playwright answers this dialog through its `filechooser` event. */
export function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxCount > 1,
      hidden: true,
    });
    const resolveSelection = (): void => {
      resolve([...(input.files ?? [])].slice(0, maxCount));
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

export function createLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri);
  return response.blob();
}

async function downloadFile({ url, headers, fileName }: DownloadRequest): Promise<void> {
  const response = await fetch(url, { headers });
  if (response.status !== 200) {
    throw new Error(`download of ${fileName} returned status ${response.status}`);
  }
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const browserFiles: Files = {
  pickDocument: async (kind) => {
    const [file] = await chooseFiles(ACCEPTED_TYPES[kind], 1);
    return file ? createLocalFile(file) : null;
  },
  downloadAndShare: downloadFile,
  appendToForm: async (form, fieldName, file) => form.append(fieldName, await readBlob(file), file.name),
};
