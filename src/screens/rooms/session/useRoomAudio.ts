import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaSession, useMediaState } from '../../../services/media/useMediaSession';
import { usePermission } from '../../../services/native/usePermission';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import { leaveRoom, useRoomStore } from '../../../store/room';
import { logError } from '../../../utils/logError';
import { getRoomChannel, useIsJoined, useOwnSeat, useRoomCommand } from './hooks';

/** Connects the room's audio, and opens the microphone exactly while the member may be heard. */
export function useRoomAudio(roomId: string): void {
  const { t } = useTranslation('rooms');
  const { callAudio } = useAdapters();
  const ownId = useCurrentUser().id;
  const sendCommand = useRoomCommand();
  const isJoined = useIsJoined();
  const seat = useOwnSeat();
  const roomName = useRoomStore((state) => state.details?.name);
  const isClosed = useRoomStore((state) => state.channelState.status === 'closed');
  const isSelfMuted = useRoomStore((state) => state.isSelfMuted);
  const audioOutput = useRoomStore((state) => state.audioOutput);
  const permission = usePermission('microphone', seat !== undefined);
  const isMicrophoneDenied = permission === 'denied';

  const mediaClient = useMediaSession({
    channel: roomName === undefined || isClosed ? null : getRoomChannel(roomId),
    isMicrophoneEnabled: permission === 'granted' && seat?.canSpeak === true && !isSelfMuted,
    notification: { title: roomName ?? '', body: t('status.inRoom') },
    onInterrupted: leaveRoom,
  });
  useEffect(
    () => useRoomStore.setState({ mediaClient, isMicrophoneDenied }),
    [mediaClient, isMicrophoneDenied],
  );

  // Others see a speaker without microphone access as muted.
  const muted = isSelfMuted || isMicrophoneDenied;
  const isMuteOutdated = isJoined && seat !== undefined && seat.selfMuted !== muted;
  useEffect(() => {
    if (isMuteOutdated) {
      sendCommand('seat.mute', { userId: ownId, muted });
    }
  }, [isMuteOutdated, muted, ownId, sendCommand]);

  const isAudioConnected = useMediaState(mediaClient, (state) => state.status === 'connected');
  useEffect(() => {
    if (isAudioConnected) {
      callAudio
        .selectOutput(audioOutput)
        .catch((error: unknown) => logError(`Selecting audio output ${audioOutput}`, error));
    }
  }, [audioOutput, callAudio, isAudioConnected]);
}
