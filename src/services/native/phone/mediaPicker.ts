import { launchImageLibrary } from 'react-native-image-picker';
import type { Asset, MediaType } from 'react-native-image-picker';

import type { LocalMedia, MediaPicker } from '../mediaPicker';

const MAX_IMAGE_SIDE_PIXELS = 2560;

function toLocalMedia({ uri, fileName, type, fileSize, duration }: Asset): LocalMedia {
  if (uri === undefined) {
    throw new Error(`picked asset ${fileName} has no uri`);
  }
  const file = {
    uri,
    name: fileName ?? 'media',
    mimeType: type ?? 'application/octet-stream',
    sizeBytes: fileSize ?? 0,
  };
  return duration === undefined
    ? { ...file, kind: 'image' }
    : { ...file, kind: 'video', durationSeconds: duration };
}

async function pickMedia(mediaType: MediaType, selectionLimit: number): Promise<LocalMedia[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType,
    selectionLimit,
    // A quality below 1 makes the picker encode HEIC photos as JPEG.
    quality: 0.9,
    maxWidth: MAX_IMAGE_SIDE_PIXELS,
    maxHeight: MAX_IMAGE_SIDE_PIXELS,
    // The server transcodes videos, so the phone need not do so first.
    assetRepresentationMode: 'current',
  });
  if (errorCode !== undefined) {
    throw new Error(`media picker failed with code ${errorCode}: ${errorMessage}`);
  }
  // Pickers before Android 13 can ignore selectionLimit.
  return assets.slice(0, selectionLimit).map(toLocalMedia);
}

export const mediaPicker: MediaPicker = {
  pickImages: async (maxCount) =>
    (await pickMedia('photo', maxCount)).filter((media) => media.kind === 'image'),
  pickVideo: async () => (await pickMedia('video', 1)).find((media) => media.kind === 'video') ?? null,
  pickImageOrVideo: async () => (await pickMedia('mixed', 1))[0] ?? null,
};
