import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { useTable } from '../games/table/TableContext';
import type { TurnActions } from './useTurnActions';

const POSITION_ICONS = { low: 'arrow-down', high: 'arrow-up', joker: 'swap-horizontal' } as const;

/** Asks where a card goes when it fits a run at both ends. */
export function LayOffSheet({ actions }: { actions: TurnActions }): ReactElement {
  const { t } = useTranslation('hand');
  const { playMove } = useTable();
  return (
    <ActionSheet
      isVisible={actions.layOffChoices.length > 0}
      onClose={actions.dismissLayOffChoices}
      title={t('layOff.title')}
      actions={actions.layOffChoices.map((move) => ({
        icon: POSITION_ICONS[move.position ?? 'high'],
        label: t(`layOff.${move.position ?? 'high'}`),
        onPress: () => playMove(move),
      }))}
    />
  );
}
