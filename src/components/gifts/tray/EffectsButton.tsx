import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/overlays';
import { useGiftEffectsStore } from '../effectsSetting';

export function EffectsButton(): ReactElement {
  const { t } = useTranslation('gifts');
  const { areEffectsEnabled, setEffectsEnabled } = useGiftEffectsStore();
  const toggleEffects = (): void => {
    setEffectsEnabled(!areEffectsEnabled);
    showToast(t(areEffectsEnabled ? 'effects.disabled' : 'effects.enabled'), 'info');
  };
  return (
    <IconButton
      icon={areEffectsEnabled ? 'creation' : 'motion-pause-outline'}
      label={t(areEffectsEnabled ? 'effects.disable' : 'effects.enable')}
      variant="raised"
      color={areEffectsEnabled ? 'goldText' : 'textTertiary'}
      onPress={toggleEffects}
    />
  );
}
