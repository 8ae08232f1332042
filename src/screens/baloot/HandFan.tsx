import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { CARD_ASPECT_RATIO } from '../games/cards/cardCodes';
import { HandCard, SELECTED_LIFT } from './HandCard';

const MAX_FAN_WIDTH = 420;

interface HandFanProps {
  cards: readonly string[];
  /** Empty when it is not the viewer's turn to play. */
  legalCards: readonly string[];
  selectedCard: string | null;
  onPressCard: (card: string) => void;
  /** Called when a legal card is dragged up onto the table. */
  onThrowCard: (card: string) => void;
}

/** The viewer's hand, from left to right in every language. */
export function HandFan({
  cards,
  legalCards,
  selectedCard,
  onPressCard,
  onThrowCard,
}: HandFanProps): ReactElement {
  const { t } = useTranslation('baloot');
  const window = useWindowDimensions();
  const cardWidth = Math.min(78, Math.round(window.height * 0.093));
  const maxSpan = Math.min(window.width, MAX_FAN_WIDTH) - 2 * spacing.xxl - cardWidth;
  const step = Math.min(cardWidth * 0.68, maxSpan / Math.max(1, cards.length - 1));
  return (
    <View
      role="group"
      aria-label={t('hand')}
      style={{ height: cardWidth * CARD_ASPECT_RATIO + SELECTED_LIFT + spacing.sm }}
    >
      {cards.map((card, index) => (
        <HandCard
          key={card}
          card={card}
          width={cardWidth}
          offset={index - (cards.length - 1) / 2}
          step={step}
          isLegal={legalCards.includes(card)}
          isDimmed={legalCards.length > 0 && !legalCards.includes(card)}
          isSelected={card === selectedCard}
          onPress={() => onPressCard(card)}
          onThrow={() => onThrowCard(card)}
        />
      ))}
    </View>
  );
}
