import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ChatBar } from '../../../components/chat/ChatBar';
import { GiftButton } from '../../../components/gifts/GiftButton';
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
import { openGiftTray } from '../session/gifts';
import { REACTION_NAMES, reactions } from '../session/reactions';
import { openSheet } from '../sheets/sheetStore';
import { MicrophoneButton } from './MicrophoneButton';

const MIN_WIDTH_FOR_SOUNDS_BUTTON = 375;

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
  // The sounds are also in the room's options.
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_SOUNDS_BUTTON;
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
            {!isNarrow && (
              <IconButton
                {...button}
                icon="music-note"
                label={t('form.soundPack')}
                onPress={() => openSheet({ name: 'sounds' })}
              />
            )}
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
        <GiftButton onPress={openGiftTray} />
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
