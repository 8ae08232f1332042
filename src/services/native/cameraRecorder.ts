import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalImage, LocalVideo } from './mediaPicker';

export interface CameraRecorderHandle {
  /** Resolves after `stopRecording`, or when `maxDurationSeconds` is reached. */
  recordVideo(maxDurationSeconds: number): Promise<LocalVideo>;
  stopRecording(): Promise<void>;
  takePhoto(): Promise<LocalImage>;
}

/** Mount only after the `camera` and `microphone` permissions are granted. */
export interface CameraRecorderProps {
  ref?: Ref<CameraRecorderHandle>;
  facing: 'front' | 'back';
  /** False releases the camera, for example while the screen is not focused. */
  isActive: boolean;
  /** Called when the preview runs and the handle's methods can be used. */
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
