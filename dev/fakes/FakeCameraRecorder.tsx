import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraRecorderProps } from '../../src/services/native/cameraRecorder';
import type { LocalVideo } from '../../src/services/native/mediaPicker';
import { SAMPLE_IMAGE, SAMPLE_VIDEO } from './fakeFiles';

export function FakeCameraRecorder({ ref, facing, onReady, style }: CameraRecorderProps): ReactElement {
  const resolveRecording = useRef<(video: LocalVideo) => void>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => reportReady(), []);

  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise((resolve) => {
        resolveRecording.current = resolve;
      }),
    stopRecording: async () => resolveRecording.current?.(SAMPLE_VIDEO),
    takePhoto: async () => SAMPLE_IMAGE,
  }));

  return <View testID={`${facing}-camera`} style={style} />;
}
