import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { spacing } from '../../theme/tokens';
import { useTable } from '../games/table/TableContext';
import type { BalootView } from './types';
import type { CardSelection } from './useCardSelection';

/** What the viewer may announce on their turn: projects, Ekka and Sawa. */
export function PlayOptions({
  view,
  selection,
}: {
  view: BalootView;
  selection: CardSelection;
}): ReactElement {
  const { t } = useTranslation('baloot');
  const { canAct, playMove } = useTable();
  const { declaresProjects, callsEkka } = selection;
  const canDeclare = view.legalCards.length > 0 && view.ownProjects.length > 0;
  const sawa = view.hand.length > 1 ? view.legalCalls.find((move) => move.type === 'sawa') : undefined;
  const projectNames = view.ownProjects.map(({ type }) => t(`projects.${type}`)).join(' + ');
  return (
    <View style={styles.row}>
      {canDeclare && (
        <Chip
          label={t('declare', { projects: projectNames })}
          icon={declaresProjects ? 'check' : 'close'}
          isSelected={declaresProjects}
          onPress={selection.toggleProjects}
        />
      )}
      {callsEkka !== null && (
        <Chip
          label={t('ekka')}
          icon={callsEkka ? 'check' : 'close'}
          isSelected={callsEkka}
          onPress={selection.toggleEkka}
        />
      )}
      {sawa && (
        <Chip label={t('calls.sawa')} tint="gold" isDisabled={!canAct} onPress={() => playMove(sawa)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 36,
    marginTop: spacing.sm,
  },
});
