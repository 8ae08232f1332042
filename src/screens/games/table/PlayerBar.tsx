import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/numbers';
import { useNow } from '../../../utils/useNow';
import { MicrophoneButton } from './MicrophoneButton';
import { SeatAvatar } from './SeatAvatar';
import { useSeatName } from './seats';
import { useTable } from './TableContext';
import { TableLabel, TableText } from './TableLabel';

const COUNTDOWN_INTERVAL_MS = 500;

function Countdown({ endsAtMs, durationMs }: { endsAtMs: number; durationMs: number }): ReactElement {
  const remainingMs = endsAtMs - useNow(COUNTDOWN_INTERVAL_MS).getTime();
  return <TableLabel tone="gold" label={formatDuration(Math.min(remainingMs, durationMs) / 1000)} />;
}

/** The viewer's own seat: whose turn it is, the countdown, a hint and the controls. */
export function PlayerBar({ hint, actions }: { hint?: string; actions?: ReactNode }): ReactElement {
  const { t } = useTranslation('games');
  const { state, turnEndsAtMs } = useTable();
  const getSeatName = useSeatName();
  const { turn, ownSeat, table } = state;
  const seat = table.seats[ownSeat];
  const isOwnTurn = turn?.seat === ownSeat;
  const otherTurnTitle = turn ? t('turn.other', { name: getSeatName(turn.seat) }) : t('turn.none');
  return (
    <View style={styles.bar}>
      {seat && <SeatAvatar seat={seat} />}
      <View style={styles.texts}>
        <View style={styles.title}>
          <TableText aria-live="polite" variant="body" weight="bold" style={styles.titleText}>
            {isOwnTurn ? t('turn.own') : otherTurnTitle}
          </TableText>
          {isOwnTurn && <Countdown endsAtMs={turnEndsAtMs} durationMs={turn.durationMs} />}
        </View>
        {!!hint && <TableText color="textSecondary">{hint}</TableText>}
      </View>
      {actions}
      <MicrophoneButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xl,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, marginStart: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
});
