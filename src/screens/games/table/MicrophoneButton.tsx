import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { useTable } from './TableContext';

export function MicrophoneButton(): ReactElement | null {
  const { t } = useTranslation('games');
  const { voice } = useTable();
  if (!voice.isAvailable) {
    return null;
  }
  if (voice.isMicrophoneFailing) {
    return (
      <IconButton
        icon="microphone-question"
        label={t('voice.failing')}
        variant="raised"
        color="warning"
        onPress={voice.toggleMicrophone}
      />
    );
  }
  return (
    <IconButton
      icon={voice.isMicrophoneOn ? 'microphone' : 'microphone-off'}
      label={t(voice.isMicrophoneOn ? 'voice.mute' : 'voice.unmute')}
      variant={voice.isMicrophoneOn ? 'primary' : 'raised'}
      onPress={voice.toggleMicrophone}
    />
  );
}
