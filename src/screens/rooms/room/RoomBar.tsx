import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatBar } from '../../../components/chat/ChatBar';
import { IconButton } from '../../../components/ui/IconButton';
import { useRoomStore } from '../../../store/room';
import { createStyles } from '../../../theme/createStyles';
import {
  getRoomChannel,
  useIsHost,
  useIsJoined,
  useOwnRequest,
  useOwnSeat,
  useRoomCommand,
} from '../session/hooks';
import { REACTION_NAMES, reactions } from '../session/reactions';
import { openSheet } from '../sheets/sheetStore';
import { MicrophoneButton } from './MicrophoneButton';

export function RoomBar({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const sendCommand = useRoomCommand();
  const isDisabled = !useIsJoined();
  const isHost = useIsHost();
  const isSeated = useOwnSeat() !== undefined;
  const hasRequest = useOwnRequest() !== undefined;
  const requestCount = useRoomStore(
    (state) => state.requests.filter(({ kind }) => kind === 'request').length,
  );
  const [isReacting, setIsReacting] = useState(false);
  const button = { variant: 'raised', isDisabled } as const;

  return (
    <>
      {isReacting && (
        <View style={styles.reactions}>
          {REACTION_NAMES.map((reaction) => (
            <IconButton
              key={reaction}
              {...button}
              {...reactions[reaction]}
              label={t(`reactions.${reaction}`)}
              onPress={() => sendCommand('room.react', { reaction })}
            />
          ))}
        </View>
      )}
      <ChatBar channel={getRoomChannel(roomId)} isDisabled={isDisabled} pinnedButton={<MicrophoneButton />}>
        {isHost && (
          <>
            <IconButton
              {...button}
              icon="hand-back-right-outline"
              label={t('requests.title')}
              count={requestCount}
              onPress={() => openSheet({ name: 'requests' })}
            />
            <IconButton
              {...button}
              icon="music-note"
              label={t('form.soundPack')}
              onPress={() => openSheet({ name: 'sounds' })}
            />
          </>
        )}
        {!isHost && !isSeated && (
          <IconButton
            {...button}
            icon="hand-back-right-outline"
            label={t('requests.request')}
            isDisabled={isDisabled || hasRequest}
            onPress={() => sendCommand('seat.request')}
          />
        )}
        <IconButton
          {...button}
          icon={isReacting ? 'close' : 'emoticon-happy-outline'}
          label={t(isReacting ? 'room.hideReactions' : 'room.react')}
          onPress={() => setIsReacting(!isReacting)}
        />
      </ChatBar>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  reactions: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
