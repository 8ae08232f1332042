import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { tablePalette } from '../games/palette';
import { useSeatName } from '../games/table/seats';
import { TableText } from '../games/table/TableLabel';
import { ScoreTable } from './ScoreTable';
import type { HandView, RoundResult } from './types';

/** How the round ended and what it scored, over the table. */
export function RoundSummary({ view, result }: { view: HandView; result: RoundResult }): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const getSeatName = useSeatName();
  const { finish, winnerSeat } = result;
  const name = winnerSeat === undefined ? '' : getSeatName(winnerSeat);
  return (
    <ScrollView style={styles.overlay} contentContainerStyle={styles.content}>
      <View role="region" aria-label={t('summary.title')} aria-live="polite" style={styles.card}>
        <TableText variant="subtitle" color="goldText" align="center">
          {t(`summary.${finish}`, { name })}
        </TableText>
        <ScoreTable view={view} firstRoundIndex={view.sheet.length - 1} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: tablePalette.dimmed },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tablePalette.rimLine,
    backgroundColor: colors.surface,
  },
}));
