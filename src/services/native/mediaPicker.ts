import type { LocalFile } from './files';

export interface LocalImage extends LocalFile {
  kind: 'image';
}

export interface LocalVideo extends LocalFile {
  kind: 'video';
  durationSeconds: number;
}

export type LocalMedia = LocalImage | LocalVideo;

/** Opens the photo library. Request the `photos` permission first. */
export interface MediaPicker {
  /** Returns at most `maxCount` images, and none when the user cancels. */
  pickImages(maxCount: number): Promise<LocalImage[]>;
  /** Returns null when the user cancels. */
  pickVideo(): Promise<LocalVideo | null>;
  /** Returns null when the user cancels. */
  pickImageOrVideo(): Promise<LocalMedia | null>;
}
