import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { parseCard } from '../games/cards/cardCodes';
import { tablePalette } from '../games/palette';
import { useSeatName } from '../games/table/seats';
import { useTable } from '../games/table/TableContext';
import { TableLabel, TableText } from '../games/table/TableLabel';
import { getCallLabel } from './callLabels';
import { SuitBadge } from './SuitBadge';
import type { BalootMove, BalootView } from './types';

const MIN_WINDOW_HEIGHT_FOR_HEADING = 640;

/** The bids or doubling calls that the server offers. It keeps its height between turns, so the table stays still. */
export function CallPanel({ view }: { view: BalootView }): ReactElement {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const { turn } = useTable().state;
  const getSeatName = useSeatName();
  const hasHeading = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_HEADING;
  const isOwnTurn = turn?.seat === view.seat;
  const step = view.phase === 'doubling' ? 'doubling' : view.biddingRound === 1 ? 'first' : 'second';
  return (
    <View style={[styles.panel, isOwnTurn && styles.active]}>
      {hasHeading && (
        <View style={styles.heading}>
          <TableText
            variant="body"
            weight="bold"
            color={isOwnTurn ? 'text' : 'textSecondary'}
            style={styles.prompt}
          >
            {isOwnTurn
              ? t(`prompts.${view.phase}`, { name: getSeatName(view.contract?.buyer ?? view.seat) })
              : t('waitingFor', { name: getSeatName(turn?.seat ?? view.dealer) })}
          </TableText>
          <TableLabel label={t(`steps.${step}`)} tone="gold" />
        </View>
      )}
      <View style={styles.calls}>
        {view.legalCalls.map((move) => (
          <CallButton key={JSON.stringify(move)} move={move} view={view} />
        ))}
        {view.legalCalls.length === 0 && <TableText color="textTertiary">{t(`stepHints.${step}`)}</TableText>}
      </View>
    </View>
  );
}

function CallButton({ move, view }: { move: BalootMove; view: BalootView }): ReactElement {
  const { t } = useTranslation('baloot');
  const { t: translateGames } = useTranslation('games');
  const styles = useStyles();
  const { canAct, playMove } = useTable();
  const label = getCallLabel(t, move, view);
  const isFirstHokum = move.type === 'hokum' && view.biddingRound === 1;
  const suit = move.suit ?? (isFirstHokum ? parseCard(view.faceUpCard).suit : null);
  const isSecondary = move.type === 'pass' || move.type === 'kawesh';
  return (
    <Touchable
      aria-label={suit ? `${label} ${translateGames(`cards.suits.${suit}`)}` : label}
      disabled={!canAct}
      onPress={() => playMove(move)}
      style={[styles.call, isSecondary ? styles.secondary : styles.primary, !canAct && styles.disabled]}
    >
      <TableText variant="body" weight="bold" color={isSecondary ? 'text' : 'onAction'}>
        {label}
      </TableText>
      {suit && <SuitBadge suit={suit} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  active: { borderColor: tablePalette.rimLine },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prompt: { flex: 1 },
  calls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 6,
    minHeight: 48,
  },
  call: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 52,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.action },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  disabled: { opacity: 0.5 },
}));
