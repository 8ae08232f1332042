import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../ui/SwitchRow';
import { useGiftEffectsStore } from './effectsSetting';

/** The menu row that turns gift animations on and off. */
export function GiftEffectsRow(): ReactElement {
  const { t } = useTranslation('gifts');
  const { areEffectsEnabled, setEffectsEnabled } = useGiftEffectsStore();
  return (
    <SwitchRow
      icon="creation-outline"
      tint="gold"
      title={t('effects.title')}
      subtitle={t('effects.subtitle')}
      value={areEffectsEnabled}
      onValueChange={setEffectsEnabled}
    />
  );
}
