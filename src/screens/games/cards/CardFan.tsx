import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_ASPECT_RATIO } from './cardCodes';
import { PlayingCard } from './PlayingCard';

interface CardFanProps {
  /** From left to right; null is a card's back. */
  cards: readonly (string | null)[];
  cardWidth: number;
  /** The distance between neighbouring cards, as a fraction of `cardWidth`. */
  spacing?: number;
  /** The angle between neighbouring cards. 0 lays them in a row. */
  stepDegrees?: number;
  style?: StyleProp<ViewStyle>;
}

/** Overlapping cards that cannot be pressed. */
export function CardFan({
  cards,
  cardWidth,
  spacing = 0.5,
  stepDegrees = 14,
  style,
}: CardFanProps): ReactElement {
  const step = cardWidth * spacing;
  const size = { width: cardWidth + step * (cards.length - 1), height: cardWidth * CARD_ASPECT_RATIO };
  return (
    <View style={[size, style]}>
      {cards.map((card, index) => {
        const offset = index - (cards.length - 1) / 2;
        const drop = (offset ** 2 * step * Math.sin((stepDegrees * Math.PI) / 180)) / 2;
        const placement = {
          left: index * step,
          top: drop,
          transform: [{ rotate: `${offset * stepDegrees}deg` }],
        };
        return <PlayingCard key={index} card={card} width={cardWidth} style={[styles.card, placement]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute' },
});
