import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../services/api/types';

export type Suit = Schemas['PlayingCardSuit'];

export const JOKER = 'JK';
export const CARD_ASPECT_RATIO = 1.4;

const NAMED_RANKS = ['A', 'K', 'Q', 'J'] as const;

/** Splits a card code such as `10H`. The joker has no rank or suit. */
export function parseCard(card: string): { rank: string; suit: Suit } {
  return { rank: card.slice(0, -1), suit: card.slice(-1) as Suit };
}

/** Returns a function that names a card as players do, such as "ولد الهاص". */
export function useCardName(): (card: string) => string {
  const { t } = useTranslation('games');
  return (card) => {
    if (card === JOKER) {
      return t('cards.joker');
    }
    const { rank, suit } = parseCard(card);
    const namedRank = NAMED_RANKS.find((candidate) => candidate === rank);
    return t('cards.name', {
      rank: namedRank ? t(`cards.ranks.${namedRank}`) : rank,
      suit: t(`cards.suits.${suit}`),
    });
  };
}
