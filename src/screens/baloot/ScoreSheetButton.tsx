import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../theme/createStyles';
import { joinDetails } from '../../utils/text';
import { useSeatName } from '../games/table/seats';
import { getContractLabel, getRaiseLabel } from './callLabels';
import { splitByTeam } from './round';
import { ScoreRow } from './ScoreRow';
import { SuitBadge } from './SuitBadge';
import type { BalootView, Contract, RoundResult } from './types';

/** Opens the score sheet: one row for each round that was played. */
export function ScoreSheetButton({ view }: { view: BalootView }): ReactElement {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const hasPlayedRound = view.sheet.some((result) => result.contract);
  return (
    <>
      <IconButton icon="clipboard-text-outline" label={t('sheet.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sheet.title')}
        subtitle={t('goal')}
        footer={
          <ScoreRow {...splitByTeam(view.scores, view.seat)} variant="headline">
            <Text weight="bold">{t('sheet.total')}</Text>
          </ScoreRow>
        }
      >
        <View>
          <ScoreRow us={t('us')} them={t('them')} style={styles.row} />
          {view.sheet.map(
            (result, index) =>
              result.contract && (
                <SheetRow key={index} result={result} contract={result.contract} ownSeat={view.seat} />
              ),
          )}
          {!hasPlayedRound && (
            <Text color="textSecondary" align="center" style={styles.row}>
              {t('sheet.empty')}
            </Text>
          )}
        </View>
      </Sheet>
    </>
  );
}

function SheetRow({
  result,
  contract,
  ownSeat,
}: {
  result: RoundResult;
  contract: Contract;
  ownSeat: number;
}): ReactElement {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const getSeatName = useSeatName();
  const { us, them } = splitByTeam(result.teams, ownSeat);
  const projects = result.teams.flatMap((team) => team.projects ?? []).map((type) => t(`projects.${type}`));
  return (
    <ScoreRow us={us?.score} them={them?.score} variant="subtitle" style={styles.row}>
      <View style={styles.contract}>
        <Text weight="bold">{joinDetails([getContractLabel(t, contract), getRaiseLabel(t, contract)])}</Text>
        {contract.trumpSuit && <SuitBadge suit={contract.trumpSuit} />}
      </View>
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          getSeatName(contract.buyer),
          result.outcome === 'made' ? null : t(`outcomes.${result.outcome}`),
          ...projects,
        ])}
      </Text>
    </ScoreRow>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  contract: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
