import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EmptyStateProps } from '../../../components/ui/EmptyState';
import { useMediaSession, useMediaState } from '../../../services/media/useMediaSession';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { MediaClient } from '../../../services/native/realtimeMedia';
import { logError } from '../../../utils/logError';
import { useCameraStart, useCaptureAccess, type CapturePermission } from '../useCamera';
import type { LiveSession } from './useLiveSession';

export interface StreamMedia {
  client: MediaClient | null;
  deniedPermission: CapturePermission | null;
  cameraFailure: EmptyStateProps | null;
  isMicrophoneMuted: boolean;
  toggleMicrophone: () => void;
}

/** Connects without waiting for the channel's snapshot, which shortens the time to the first frame. */
export function useStreamMedia(
  { channel, isHost, store }: LiveSession,
  onInterrupted: () => void,
): StreamMedia {
  const { t } = useTranslation('live');
  const { callAudio } = useAdapters();
  const title = useStore(store, (state) => state.stream?.title);
  const [isMicrophoneMuted, setIsMicrophoneMuted] = useState(false);
  const { isGranted, deniedPermission } = useCaptureAccess(isHost);
  const client = useMediaSession({
    channel,
    isMicrophoneEnabled: isGranted && !isMicrophoneMuted,
    notification: { title: title ?? t('title'), body: t('room.notification') },
    onInterrupted,
  });
  const cameraFailure = useCameraStart(client, isGranted);

  const isConnected = useMediaState(client, (state) => state.status === 'connected');
  useEffect(() => {
    if (isConnected) {
      callAudio.selectOutput('speaker').catch((error: unknown) => logError('Selecting the speaker', error));
    }
  }, [callAudio, isConnected]);

  const toggleMicrophone = (): void => setIsMicrophoneMuted(!isMicrophoneMuted);
  return { client, deniedPermission, cameraFailure, isMicrophoneMuted, toggleMicrophone };
}
