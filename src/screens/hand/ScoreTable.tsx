import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionView } from '../../components/ui/DirectionView';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';
import { useSeatName } from '../games/table/seats';
import { TableText } from '../games/table/TableLabel';
import type { HandView } from './types';

/** One column for each seat: the rounds from `firstRoundIndex` on, and the match totals. */
export function ScoreTable({
  view,
  firstRoundIndex = 0,
}: {
  view: HandView;
  firstRoundIndex?: number;
}): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const getSeatName = useSeatName();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.title} />
        {view.players.map((_, seat) => (
          <TableText
            key={seat}
            weight="bold"
            align="center"
            color={seat === view.seat ? 'action' : 'text'}
            style={styles.cell}
          >
            {getSeatName(seat)}
          </TableText>
        ))}
      </View>
      {view.sheet.slice(firstRoundIndex).map(({ scores }, index) => (
        <ScoreLine
          key={index}
          title={t('sheet.round', { number: firstRoundIndex + index + 1 })}
          scores={scores}
        />
      ))}
      <ScoreLine title={t('sheet.total')} scores={view.players.map((player) => player.totalScore)} isTotal />
    </View>
  );
}

function ScoreLine({
  title,
  scores,
  isTotal = false,
}: {
  title: string;
  scores: number[];
  isTotal?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.line]}>
      <TableText color={isTotal ? 'text' : 'textSecondary'} style={styles.title}>
        {title}
      </TableText>
      {scores.map((score, seat) => (
        <DirectionView key={seat} direction="ltr" style={styles.cell}>
          <TableText
            variant={isTotal ? 'subtitle' : 'body'}
            color={score === Math.min(...scores) ? 'goldText' : 'text'}
            align="center"
          >
            {formatNumber(score)}
          </TableText>
        </DirectionView>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  line: { borderTopWidth: 1, borderTopColor: colors.divider },
  title: { flex: 1.2 },
  cell: { flex: 1 },
}));
