import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraRecorderProps } from '../../../src/services/native/cameraRecorder';
import type { LocalImage, LocalVideo } from '../../../src/services/native/mediaPicker';
import { createLocalFile } from './browserFiles';
import { createLocalImage } from './browserMediaPicker';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function recordUntilStopped(recorder: MediaRecorder, maxDurationSeconds: number): Promise<LocalVideo> {
  return new Promise((resolve) => {
    const startedAtMs = Date.now();
    const timer = setTimeout(() => recorder.stop(), maxDurationSeconds * 1000);
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve({
        ...createLocalFile(new File([data], 'recording.webm', { type: 'video/webm' })),
        kind: 'video',
        durationSeconds: Math.min((Date.now() - startedAtMs) / 1000, maxDurationSeconds),
      });
    };
    recorder.start();
  });
}

async function captureFrame(video: HTMLVideoElement): Promise<LocalImage> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return createLocalImage(new File([blob], 'photo.jpg', { type: blob.type }));
}

export function BrowserCameraRecorder({
  ref,
  facing,
  isActive,
  onReady,
  onError,
  style,
}: CameraRecorderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const pendingStream = navigator.mediaDevices.getUserMedia({
      audio: true,
      video: { facingMode: facing === 'front' ? 'user' : 'environment', width: 720, height: 1280 },
    });
    pendingStream.then(
      (stream) => {
        video.srcObject = stream;
        recorderRef.current = new MediaRecorder(stream, { mimeType: 'video/webm' });
      },
      (error: Error) => reportError(error),
    );
    return () => {
      pendingStream.then(stopStream).catch(console.warn);
    };
  }, [facing, isActive]);

  useImperativeHandle(ref, () => ({
    recordVideo: async (maxDurationSeconds) => {
      if (!recorderRef.current) {
        throw new Error('recordVideo was called before onReady');
      }
      return recordUntilStopped(recorderRef.current, maxDurationSeconds);
    },
    stopRecording: async () => recorderRef.current?.stop(),
    takePhoto: async () => {
      if (!videoRef.current) {
        throw new Error('takePhoto was called before onReady');
      }
      return captureFrame(videoRef.current);
    },
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted style={VIDEO_STYLE} onPlaying={onReady} />
    </View>
  );
}
