import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { CARD_ASPECT_RATIO, parseCard, useCardName } from '../games/cards/cardCodes';
import { PlayingCard } from '../games/cards/PlayingCard';
import { Felt } from '../games/table/Felt';
import { useTable } from '../games/table/TableContext';
import { TableLabel, TableText } from '../games/table/TableLabel';
import { BalootSeat, SeatSpeech } from './BalootSeat';
import { getContractLabel, getRaiseLabel } from './callLabels';
import { countCompletedTricks, isAuction, TRICK_COUNT } from './round';
import { RoundSummary } from './RoundSummary';
import { SuitBadge } from './SuitBadge';
import { CARD_PLACEMENTS, TrickCards } from './TrickCards';
import type { BalootView } from './types';

const MAX_CARD_WIDTH = 72;
/** Keeps the trick clear of the side seats. */
const WINDOW_WIDTH_IN_CARD_WIDTHS = 6;
/** The partner's seat covers this much of the top, and the caption this much of the bottom. */
const CENTER_INSETS = { top: 92, bottom: 40 };
const TRICK_HEIGHT_IN_CARD_WIDTHS = 2 * CARD_PLACEMENTS.bottom.y + CARD_ASPECT_RATIO;

interface BoardProps {
  view: BalootView;
  /** Plays the selected card; undefined while none is selected. */
  onPlay?: () => void;
}

/** The felt with the other three seats, the face-up card or the trick, and what everyone says. */
export function Board({ view, onPlay }: BoardProps): ReactElement {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const { seats } = useTable().state.table;
  const [centerHeight, setCenterHeight] = useState(MAX_CARD_WIDTH * TRICK_HEIGHT_IN_CARD_WIDTHS);
  const maxCardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width / WINDOW_WIDTH_IN_CARD_WIDTHS);
  const cardWidth = Math.min(maxCardWidth, centerHeight / TRICK_HEIGHT_IN_CARD_WIDTHS);
  const slot = {
    width: cardWidth,
    height: cardWidth * CARD_ASPECT_RATIO,
    transform: [{ translateY: cardWidth * CARD_PLACEMENTS.bottom.y }],
  };
  return (
    <View style={styles.board}>
      <Felt style={styles.felt} />
      <ContractLabels view={view} />
      <View style={styles.center} onLayout={(event) => setCenterHeight(event.nativeEvent.layout.height)}>
        {isAuction(view) && (
          <PlayingCard card={view.faceUpCard} width={Math.min(92, centerHeight / 1.6)} isHighlighted />
        )}
        {view.legalCards.length > 0 && (
          <Touchable
            aria-label={t('playSelected')}
            disabled={!onPlay}
            onPress={onPlay}
            style={[styles.slot, slot]}
          >
            <TableText color="onHeroGold">{t(onPlay ? 'calls.play' : 'ownCard')}</TableText>
          </Touchable>
        )}
        <TrickCards view={view} cardWidth={cardWidth} />
      </View>
      <View style={styles.caption}>
        <Caption view={view} />
      </View>
      {seats.map(
        (seat) => seat.index !== view.seat && <BalootSeat key={seat.index} seat={seat} view={view} />,
      )}
      {view.phase === 'roundOver' && <RoundSummary view={view} />}
      {seats.map((seat) => (
        <SeatSpeech key={seat.index} seatIndex={seat.index} view={view} />
      ))}
    </View>
  );
}

function ContractLabels({ view }: { view: BalootView }): ReactElement | null {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const { contract } = view;
  if (!contract || (view.phase !== 'playing' && view.phase !== 'doubling')) {
    return null;
  }
  const raise = getRaiseLabel(t, contract);
  return (
    <View style={styles.corners}>
      <View style={styles.contract}>
        <TableLabel label={getContractLabel(t, contract)} style={styles.cornerLabel}>
          {contract.trumpSuit && <SuitBadge suit={contract.trumpSuit} />}
        </TableLabel>
        {raise !== null && <TableLabel label={raise} tone="gold" />}
      </View>
      {view.phase === 'playing' && (
        <TableLabel
          label={t('trickNumber', { number: countCompletedTricks(view) + 1, total: TRICK_COUNT })}
          style={styles.cornerLabel}
        />
      )}
    </View>
  );
}

function Caption({ view }: { view: BalootView }): ReactElement | null {
  const { t } = useTranslation(['baloot', 'games']);
  const getCardName = useCardName();
  const [ledCard] = view.trick.cards;
  if (isAuction(view)) {
    return <TableLabel label={t('faceUpCard', { card: getCardName(view.faceUpCard) })} />;
  }
  if (!ledCard) {
    return null;
  }
  const { suit } = parseCard(ledCard);
  return (
    <TableLabel label={t('ledSuit', { suit: t(`games:cards.suits.${suit}`) })}>
      <SuitBadge suit={suit} />
    </TableLabel>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  board: { flex: 1, marginHorizontal: spacing.xs, marginTop: spacing.md },
  felt: { position: 'absolute', top: 44, bottom: 0, left: spacing.lg, right: spacing.lg },
  center: {
    position: 'absolute',
    ...CENTER_INSETS,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {
    position: 'absolute',
    bottom: spacing.lg,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  contract: { alignItems: 'flex-start', gap: spacing.xs },
  cornerLabel: { minHeight: 30, paddingHorizontal: spacing.md, backgroundColor: colors.surfaceRaised },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.goldText,
  },
}));
