import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../../theme/tokens';
import { CARD_ASPECT_RATIO } from '../games/cards/cardCodes';
import { PlayingCard } from '../games/cards/PlayingCard';
import { getSeatPosition, type SeatPosition } from '../games/table/seats';
import { listPlays } from './round';
import type { BalootView } from './types';

/** How long a completed trick stays on the table. */
export const TRICK_DISPLAY_MS = 900;
const FLIGHT_DISTANCE = 150;

/** Where each seat's card lies, in card widths from the centre of the table. */
export const CARD_PLACEMENTS: Record<SeatPosition, { x: number; y: number; degrees: number }> = {
  bottom: { x: 0, y: 0.82, degrees: 0 },
  right: { x: 1.1, y: 0, degrees: 8 },
  top: { x: 0, y: -0.82, degrees: -2 },
  left: { x: -1.1, y: 0, degrees: -8 },
};

/** The cards on the felt. A card keeps its key when its trick completes, so it then slides to the winner. */
export function TrickCards({ view, cardWidth }: { view: BalootView; cardWidth: number }): ReactElement {
  const tricks = view.lastTrick ? [view.lastTrick, view.trick] : [view.trick];
  return (
    <>
      {tricks.flatMap((trick) =>
        listPlays(trick).map(({ card, seat }) => (
          <TrickCard
            key={card}
            card={card}
            width={cardWidth}
            position={getSeatPosition(seat, view.seat)}
            winnerPosition={trick === view.lastTrick ? getSeatPosition(trick.winner, view.seat) : null}
          />
        )),
      )}
    </>
  );
}

interface TrickCardProps {
  card: string;
  width: number;
  position: SeatPosition;
  /** Null while the trick is in progress. */
  winnerPosition: SeatPosition | null;
}

function TrickCard({ card, width, position, winnerPosition }: TrickCardProps): ReactElement {
  const placement = CARD_PLACEMENTS[position];
  const destination = CARD_PLACEMENTS[winnerPosition ?? position];
  const playProgress = useSharedValue(0);
  const collectProgress = useSharedValue(0);

  useEffect(() => {
    playProgress.set(withTiming(1, { duration: durations.normal }));
  }, [playProgress]);

  useEffect(() => {
    if (winnerPosition !== null) {
      // The delay lets players read the fourth card, so reduce-motion must not skip it.
      collectProgress.set(
        withDelay(TRICK_DISPLAY_MS, withTiming(1, { duration: durations.slow }), ReduceMotion.Never),
      );
    }
  }, [collectProgress, winnerPosition]);

  const animatedStyle = useAnimatedStyle(() => {
    const collected = collectProgress.get();
    const distance = (width + FLIGHT_DISTANCE * (1 - playProgress.get())) * (1 - collected);
    return {
      opacity: Math.min(1, playProgress.get() * 3) * (1 - collected ** 2),
      transform: [
        { translateX: placement.x * distance + destination.x * FLIGHT_DISTANCE * collected },
        { translateY: placement.y * distance + destination.y * FLIGHT_DISTANCE * collected },
        { rotate: `${placement.degrees}deg` },
        { scale: 1 - collected / 2 },
      ],
    };
  });

  const centering = { marginLeft: -width / 2, marginTop: (-width * CARD_ASPECT_RATIO) / 2 };
  return (
    <Animated.View aria-hidden={winnerPosition !== null} style={[styles.card, centering, animatedStyle]}>
      <PlayingCard card={card} width={width} isHighlighted={winnerPosition === position} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
