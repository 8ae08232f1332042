import { stat } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { Camera, CommonResolutions, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import type { Recorder } from 'react-native-vision-camera';

import type { CameraRecorderProps } from '../cameraRecorder';
import type { LocalFile } from '../files';
import type { LocalVideo } from '../mediaPicker';
import { toFileUri } from './filePaths';

async function readLocalFile(path: string, name: string, mimeType: string): Promise<LocalFile> {
  const { size } = await stat(path);
  return { uri: toFileUri(path), name, mimeType, sizeBytes: size };
}

async function recordUntilStopped(recorder: Recorder, maxDurationSeconds: number): Promise<LocalVideo> {
  const startedAtMs = Date.now();
  const path = await new Promise<string>((resolve, reject) => {
    recorder.startRecording(resolve, reject).catch(reject);
  });
  // The recorder resets its own duration when it finishes.
  const durationSeconds = Math.min((Date.now() - startedAtMs) / 1000, maxDurationSeconds);
  return { ...(await readLocalFile(path, 'recording.mp4', 'video/mp4')), kind: 'video', durationSeconds };
}

export function CameraRecorder({
  ref,
  facing,
  isActive,
  onReady,
  onError,
  style,
}: CameraRecorderProps): ReactElement {
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    enableAudio: true,
    fileType: 'mp4',
  });
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    containerFormat: 'jpeg',
  });
  const pendingRecorderRef = useRef<Promise<Recorder>>(null);

  useImperativeHandle(ref, () => ({
    recordVideo: async (maxDurationSeconds) => {
      pendingRecorderRef.current = videoOutput.createRecorder({ maxDuration: maxDurationSeconds });
      try {
        return await recordUntilStopped(await pendingRecorderRef.current, maxDurationSeconds);
      } finally {
        pendingRecorderRef.current = null;
      }
    },
    stopRecording: async () => {
      const recorder = await pendingRecorderRef.current;
      await recorder?.stopRecording();
    },
    takePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { ...(await readLocalFile(filePath, 'photo.jpg', 'image/jpeg')), kind: 'image' };
    },
  }));

  return (
    <Camera
      device={facing}
      isActive={isActive}
      outputs={[videoOutput, photoOutput]}
      resizeMode="cover"
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={style}
    />
  );
}
