import type { LocalImage, LocalVideo, MediaPicker } from '../../../src/services/native/mediaPicker';
import { chooseFiles, createLocalFile } from './browserFiles';

/** Yields 0 for a file that the browser cannot decode, and leaves its refusal to the server. */
function readDurationSeconds(uri: string): Promise<number> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : 0);
    video.onerror = () => resolve(0);
    video.src = uri;
  });
}

export function createLocalImage(file: File): LocalImage {
  return { ...createLocalFile(file), kind: 'image' };
}

async function createLocalVideo(file: File): Promise<LocalVideo> {
  const localFile = createLocalFile(file);
  return { ...localFile, kind: 'video', durationSeconds: await readDurationSeconds(localFile.uri) };
}

export const browserMediaPicker: MediaPicker = {
  pickImages: async (maxCount) => (await chooseFiles('image/*', maxCount)).map(createLocalImage),
  pickVideo: async () => {
    const [file] = await chooseFiles('video/*', 1);
    return file ? createLocalVideo(file) : null;
  },
  pickImageOrVideo: async () => {
    const [file] = await chooseFiles('image/*,video/*', 1);
    if (!file) {
      return null;
    }
    return file.type.startsWith('image/') ? createLocalImage(file) : createLocalVideo(file);
  },
};
