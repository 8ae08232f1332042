import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { createStyles } from '../../../theme/createStyles';
import type { TableState } from '../types';
import { MicrophoneButton } from './MicrophoneButton';
import { SeatAvatar } from './SeatAvatar';
import { useSeatName } from './seats';
import { useTable } from './TableContext';
import { TableText } from './TableLabel';

const OUTCOME_ICONS = { won: 'trophy', lost: 'flag-checkered', drawn: 'handshake-outline' } as const;

export function getMatchOutcome({ table, ownSeat }: TableState): keyof typeof OUTCOME_ICONS {
  if (table.winnerSeats.length === 0) {
    return 'drawn';
  }
  return table.winnerSeats.includes(ownSeat) ? 'won' : 'lost';
}

/** The outcome of a finished match, each seat's running wins, and the rematch vote. */
export function MatchResult(): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { state, canAct, sendCommand, leaveTable } = useTable();
  const getSeatName = useSeatName();
  const outcome = getMatchOutcome(state);
  const { seats, winnerSeats } = state.table;
  const hasVoted = seats[state.ownSeat]?.isReadyForRematch;
  return (
    <Card style={[styles.card, outcome === 'won' && styles.won]}>
      <View style={styles.row}>
        <Icon
          name={OUTCOME_ICONS[outcome]}
          size={30}
          color={outcome === 'won' ? 'goldAccent' : 'textSecondary'}
        />
        <TableText
          role="alert"
          variant="headline"
          numberOfLines={2}
          color={outcome === 'won' ? 'goldText' : 'text'}
          style={styles.fill}
        >
          {t(`result.${outcome}`)}
        </TableText>
        <MicrophoneButton />
      </View>
      <View style={styles.row}>
        {seats.map((seat) => (
          <View key={seat.index} style={styles.seat}>
            <SeatAvatar seat={seat} size={40} />
            <TableText weight="bold" color={winnerSeats.includes(seat.index) ? 'goldText' : 'text'}>
              {getSeatName(seat.index)}
            </TableText>
            <TableText variant="micro" color={seat.isReadyForRematch ? 'action' : 'textSecondary'}>
              {seat.isReadyForRematch ? t('seat.ready') : t('winCount', { count: seat.winCount })}
            </TableText>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <Button
          label={t(hasVoted ? 'result.waiting' : 'result.rematch')}
          variant="gold"
          icon="restart"
          isDisabled={hasVoted || !canAct}
          onPress={() => sendCommand('table.rematch', {})}
          style={styles.fill}
        />
        <Button label={t('leave.confirm')} variant="outlined" onPress={leaveTable} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  won: { borderColor: colors.goldAccent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  seat: { flex: 1, alignItems: 'center', gap: spacing.xxs },
}));
