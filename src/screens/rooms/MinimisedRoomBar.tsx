import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Schemas } from '../../services/api/types';
import { useMediaState } from '../../services/media/useMediaSession';
import { useRoomStore } from '../../store/room';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { findSeat } from './roles';
import { MicrophoneButton } from './room/MicrophoneButton';
import { RoomThumbnail } from './RoomBackdrop';
import { useOwnRequest, useOwnSeat } from './session/hooks';
import { useLeaveRoom } from './session/useLeaveRoom';

function useStatusText(): string {
  const { t } = useTranslation('rooms');
  const channelState = useRoomStore((state) => state.channelState);
  const listenerCount = useRoomStore((state) => state.listenerCount);
  const client = useRoomStore((state) => state.mediaClient);
  const mediaStatus = useMediaState(client, (state) => state.status);
  const speakingId = useMediaState(client, (state) => state.speakingUserIds[0]);
  const speakerName = useRoomStore((state) => speakingId && findSeat(state, speakingId)?.member?.displayName);
  const isSeated = useOwnSeat() !== undefined;
  const isInvited = useOwnRequest()?.kind === 'invitation';

  if (channelState.status !== 'joined') {
    return channelState.error ? getErrorMessage(channelState.error) : t('status.reconnecting');
  }
  if (mediaStatus === 'disconnected' || mediaStatus === 'reconnecting') {
    return t('status.audioUnavailable');
  }
  if (isInvited) {
    return t('requests.invited');
  }
  if (speakerName) {
    return t('status.speaking', { name: speakerName });
  }
  return joinDetails([
    t(isSeated ? 'status.seated' : 'status.listening'),
    t('counts.listeners', { count: listenerCount }),
  ]);
}

/** Stands for the room while the member is on another screen. */
export function MinimisedRoomBar({ details }: { details: Schemas['RoomDetails'] }): ReactElement {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const statusText = useStatusText();
  const confirmLeave = useLeaveRoom();
  const isClosed = useRoomStore((state) => state.channelState.status === 'closed');
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={joinDetails([t('room.restore', { name: details.name }), statusText])}
        onPress={() => navigation.navigate('Room', { roomId: details.id }, { pop: true })}
        style={styles.summary}
      >
        <RoomThumbnail name={details.background} size={44} />
        <View style={styles.fill}>
          <Text variant="bodySmall" weight="bold" numberOfLines={1}>
            {details.name}
          </Text>
          <Text variant="caption" color="action" numberOfLines={1}>
            {statusText}
          </Text>
        </View>
      </Touchable>
      {!isClosed && <MicrophoneButton />}
      <IconButton icon="close" variant="raised" label={t('room.leave')} onPress={confirmLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
