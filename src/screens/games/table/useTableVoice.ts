import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../../../components/ui/overlays';
import { useMediaSession, useMediaState } from '../../../services/media/useMediaSession';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { showGameError } from '../queries';
import type { TableState } from '../types';
import type { TableConnection } from './useTableConnection';

export interface TableVoice {
  /** False while the member sits with bots only, which leaves the phone's audio to a minimised voice room. */
  isAvailable: boolean;
  isMicrophoneOn: boolean;
  /** True when the microphone is on but nobody can hear it, because media is disconnected or capturing failed. */
  isMicrophoneFailing: boolean;
  speakingUserIds: readonly string[];
  toggleMicrophone: () => void;
}

/** Joins the table's voice with the microphone off, and tells the other seats whether it is on. */
export function useTableVoice(state: TableState, connection: TableConnection): TableVoice {
  const { t } = useTranslation(['games', 'common']);
  const { permissions } = useAdapters();
  const [isMicrophoneOn, setIsMicrophoneOn] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const { table, ownSeat } = state;
  const hasCompany = table.seats.some((seat) => seat.userId && seat.index !== ownSeat);
  const client = useMediaSession({
    channel: hasCompany && !isInterrupted ? `table:${table.id}` : null,
    isMicrophoneEnabled: isMicrophoneOn,
    notification: { title: t('title'), body: t('voice.notification') },
    onInterrupted: () => {
      setIsInterrupted(true);
      setIsMicrophoneOn(false);
    },
  });
  const speakingUserIds = useMediaState(client, (media) => media.speakingUserIds);

  const canPublish = useMediaState(client, (media) => media.status === 'connected' && !media.hasPublishError);

  const isServerOutdated =
    connection.channelState.status === 'joined' && table.seats[ownSeat]?.isMuted === isMicrophoneOn;
  const reportMuted = useEffectEvent((isMuted: boolean) =>
    connection.sendCommand('table.setMuted', { isMuted }),
  );
  useEffect(() => {
    if (isServerOutdated) {
      reportMuted(!isMicrophoneOn);
    }
  }, [isServerOutdated, isMicrophoneOn]);

  async function turnMicrophoneOn(): Promise<void> {
    setIsInterrupted(false);
    if ((await permissions.requestPermission('microphone')) === 'granted') {
      setIsMicrophoneOn(true);
      return;
    }
    const opensSettings = await askConfirmation({
      icon: 'microphone-off',
      title: t('voice.deniedTitle'),
      message: t('voice.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (opensSettings) {
      await permissions.openSettings();
    }
  }

  function toggleMicrophone(): void {
    if (isMicrophoneOn) {
      setIsMicrophoneOn(false);
    } else {
      turnMicrophoneOn().catch(showGameError);
    }
  }

  return {
    isAvailable: hasCompany || table.status === 'waiting',
    isMicrophoneOn,
    isMicrophoneFailing: isMicrophoneOn && hasCompany && !canPublish,
    speakingUserIds,
    toggleMicrophone,
  };
}
