import type { DraftFiles } from '../../src/services/native/draftFiles';
import type { DownloadRequest, Files, LocalFile } from '../../src/services/native/files';
import type { LocalImage, LocalMedia, LocalVideo, MediaPicker } from '../../src/services/native/mediaPicker';

export const SAMPLE_IMAGE: LocalImage = {
  kind: 'image',
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 2048,
};

export const SAMPLE_VIDEO: LocalVideo = {
  kind: 'video',
  uri: 'file:///video.mp4',
  name: 'video.mp4',
  mimeType: 'video/mp4',
  sizeBytes: 4096,
  durationSeconds: 10,
};

export interface FakeFiles extends Files {
  downloads: DownloadRequest[];
}

/** The user picks `document`; null simulates a cancellation. */
export function createFakeFiles(document: LocalFile | null = null): FakeFiles {
  const downloads: DownloadRequest[] = [];
  return {
    downloads,
    pickDocument: async () => document,
    downloadAndShare: async (request) => {
      downloads.push(request);
    },
    appendToForm: async (form, fieldName, file) => form.append(fieldName, file.uri),
  };
}

/** The user picks the first suitable items of `library`; an empty one simulates a cancellation. */
export function createFakeMediaPicker(library: LocalMedia[] = [SAMPLE_VIDEO, SAMPLE_IMAGE]): MediaPicker {
  return {
    pickImages: async (maxCount) => library.filter((media) => media.kind === 'image').slice(0, maxCount),
    pickVideo: async () => library.find((media) => media.kind === 'video') ?? null,
    pickImageOrVideo: async () => library[0] ?? null,
  };
}

export function createFakeDraftFiles(): DraftFiles {
  const uris = new Map<string, string>();
  let savedCount = 0;
  return {
    saveFile: async (file) => {
      savedCount += 1;
      const key = `${savedCount}-${file.name}`;
      uris.set(key, `file:///drafts/${key}`);
      return key;
    },
    getFileUri: async (key) => uris.get(key) ?? null,
    deleteFile: async (key) => {
      uris.delete(key);
    },
    deleteAllFiles: async () => uris.clear(),
  };
}
