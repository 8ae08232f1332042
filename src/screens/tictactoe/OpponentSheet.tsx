import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ui/ActionSheet';
import type { IconName } from '../../components/ui/Icon';
import type { Schemas } from '../../services/api/types';
import { useIsOnline } from '../../utils/useIsOnline';
import { useCreateTable } from '../games/queries';

interface Opponent {
  name: 'relative' | 'easy' | 'hard';
  icon: IconName;
  options: Omit<Schemas['GameTableInput'], 'game'>;
}

const OPPONENTS: readonly Opponent[] = [
  { name: 'relative', icon: 'account-plus-outline', options: {} },
  { name: 'easy', icon: 'robot-happy-outline', options: { startsWithBots: true, botLevel: 'easy' } },
  { name: 'hard', icon: 'robot-angry-outline', options: { startsWithBots: true, botLevel: 'hard' } },
];

/** Opens a tic-tac-toe table against the chosen opponent. */
export function OpponentSheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tictactoe');
  const isOnline = useIsOnline();
  const createTable = useCreateTable();
  const actions = OPPONENTS.map(({ name, icon, options }): SheetAction => ({
    label: t(`start.${name}.title`),
    subtitle: t(`start.${name}.subtitle`),
    icon,
    isDisabled: !isOnline,
    onPress: () => createTable.mutate({ game: 'tictactoe', ...options }),
  }));
  return (
    <ActionSheet
      {...sheetProps}
      title={t('title')}
      subtitle={t(isOnline ? 'start.subtitle' : 'start.offline')}
      actions={actions}
    />
  );
}
