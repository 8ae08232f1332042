import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { Sheet, type SheetProps } from '../../components/ui/Sheet';

const TOPICS = [
  { name: 'coins', icon: 'gift-outline', tint: 'gold' },
  { name: 'diamonds', icon: 'diamond-stone', tint: 'blue' },
  { name: 'interrupted', icon: 'shield-check-outline', tint: 'green' },
  { name: 'refunds', icon: 'cash-refund', tint: 'clay' },
] as const;

export function WalletHelpSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('wallet');
  return (
    <Sheet {...sheetProps} title={t('help.title')}>
      <MenuGroup>
        {TOPICS.map(({ name, icon, tint }) => (
          <MenuRow
            key={name}
            icon={icon}
            tint={tint}
            title={t(`help.${name}.title`)}
            subtitle={t(`help.${name}.message`)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
