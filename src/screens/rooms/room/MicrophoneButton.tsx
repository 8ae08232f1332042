import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { showToast } from '../../../components/ui/overlays';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useRoomStore } from '../../../store/room';
import { useOwnSeat } from '../session/hooks';

/** A speaker's own mute. It works while disconnected too, since audio may still be flowing. */
export function MicrophoneButton(): ReactElement | null {
  const { t } = useTranslation('rooms');
  const { haptics } = useAdapters();
  const seat = useOwnSeat();
  const isSelfMuted = useRoomStore((state) => state.isSelfMuted);
  const isMicrophoneDenied = useRoomStore((state) => state.isMicrophoneDenied);
  if (!seat) {
    return null;
  }

  const isWaitingForTurn = !seat.canSpeak && !seat.selfMuted;
  const obstacle =
    (isMicrophoneDenied && t('status.microphoneDenied')) ||
    (seat.muted && t('seat.mutedByHost')) ||
    (isWaitingForTurn && t('seat.waitForTurn'));
  if (obstacle) {
    return (
      <IconButton
        icon="microphone-off"
        variant="raised"
        color="textTertiary"
        label={obstacle}
        onPress={() => showToast(obstacle, 'info')}
      />
    );
  }

  const toggleMute = (): void => {
    haptics.playEffect('selection');
    useRoomStore.setState({ isSelfMuted: !isSelfMuted });
  };
  return isSelfMuted ? (
    <IconButton
      icon="microphone-off"
      variant="raised"
      color="error"
      label={t('seat.unmuteSelf')}
      onPress={toggleMute}
    />
  ) : (
    <IconButton icon="microphone" variant="primary" label={t('seat.muteSelf')} onPress={toggleMute} />
  );
}
