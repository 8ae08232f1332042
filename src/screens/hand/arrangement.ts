import { JOKER, parseCard } from '../games/cards/cardCodes';
import type { PossibleMeld } from './types';

export type SortKey = 'suit' | 'rank';

/** Adjacent cards of the hand that match one of the server's possible melds. */
export interface Group {
  /** As the player arranged them. */
  cards: string[];
  /** In the order that the server expects. */
  meldCards: string[];
  meld: PossibleMeld;
}

export interface GroupOptions {
  possibleMelds: readonly PossibleMeld[];
  /** Groups that use exactly this many cards beat all others. */
  maxCardCount: number;
  /** The card taken from the discard pile. Groups that use it are preferred. */
  takenCard?: string;
}

const SUIT_ORDER = ['S', 'H', 'C', 'D'];
const RANK_ORDER = ['2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'Q', 'K', 'A'];
const TAKEN_CARD_BONUS = 2000;
const GOING_OUT_BONUS = 1000;

/** Returns the face of a physical card: `10H` for `10H:1`. */
export function getFace(card: string): string {
  return card.slice(0, card.indexOf(':'));
}

function getSortIndex(card: string, sortKey: SortKey): number {
  if (getFace(card) === JOKER) {
    return SUIT_ORDER.length * RANK_ORDER.length;
  }
  const { rank, suit } = parseCard(getFace(card));
  const [suitIndex, rankIndex] = [SUIT_ORDER.indexOf(suit), RANK_ORDER.indexOf(rank)];
  return sortKey === 'suit'
    ? suitIndex * RANK_ORDER.length + rankIndex
    : rankIndex * SUIT_ORDER.length + suitIndex;
}

export function omitCards(cards: readonly string[], omittedCards: readonly string[]): string[] {
  return cards.filter((card) => !omittedCards.includes(card));
}

export function moveToFront(cards: readonly string[], movedCards: readonly string[]): string[] {
  return [...movedCards, ...omitCards(cards, movedCards)];
}

/** Returns the cards of `melds`, and then the other cards sorted by `sortKey`. */
export function sortCards(cards: readonly string[], melds: readonly string[][], sortKey: SortKey): string[] {
  const sortedCards = [...cards].sort((a, b) => getSortIndex(a, sortKey) - getSortIndex(b, sortKey));
  return moveToFront(sortedCards, melds.flat());
}

function hasSameFaces(cards: readonly string[], { faces }: PossibleMeld): boolean {
  return cards.length === faces.length && cards.map(getFace).sort().join() === [...faces].sort().join();
}

/** A run may be arranged in either direction, and a set in any order. */
function matchGroup(cards: string[], possibleMelds: readonly PossibleMeld[]): Group | null {
  for (const meldCards of [cards, [...cards].reverse()]) {
    const faces = meldCards.map(getFace).join();
    const meld = possibleMelds.find((candidate) =>
      candidate.kind === 'set' ? hasSameFaces(cards, candidate) : candidate.faces.join() === faces,
    );
    if (meld) {
      return { cards, meldCards, meld };
    }
  }
  return null;
}

/** Returns `cards` in the order of the highest meld that they form, unless their order already forms one. */
export function orderAsMeld(cards: string[], possibleMelds: readonly PossibleMeld[]): string[] {
  const [meld] = possibleMelds
    .filter((other) => hasSameFaces(cards, other))
    .sort((a, b) => b.value - a.value);
  if (!meld || matchGroup(cards, possibleMelds)) {
    return cards;
  }
  const unusedCards = [...cards];
  return meld.faces.flatMap((face) => unusedCards.splice(unusedCards.map(getFace).indexOf(face), 1));
}

export function sumValues(groups: readonly Group[]): number {
  return groups.reduce((total, group) => total + group.meld.value, 0);
}

export function listCards(groups: readonly Group[]): string[] {
  return groups.flatMap((group) => group.cards);
}

function scoreGroups(groups: readonly Group[], { maxCardCount, takenCard }: GroupOptions): number {
  const cards = listCards(groups);
  if (cards.length > maxCardCount) {
    return -1;
  }
  return (
    sumValues(groups) +
    (cards.length === maxCardCount ? GOING_OUT_BONUS : 0) +
    (takenCard && cards.includes(takenCard) ? TAKEN_CARD_BONUS : 0)
  );
}

/** Returns the most valuable way to read adjacent `cards` as melds. */
export function findGroups(cards: readonly string[], options: GroupOptions): Group[] {
  // readings[n] holds every way to read the first n cards.
  const readings: Group[][][] = [[[]]];
  for (let end = 1; end <= cards.length; end++) {
    const extendedReadings = readings.flatMap((prefixes, start) => {
      const group = matchGroup(cards.slice(start, end), options.possibleMelds);
      return group ? prefixes.map((prefix) => [...prefix, group]) : [];
    });
    readings.push([...(readings.at(-1) ?? []), ...extendedReadings]);
  }
  return (readings.at(-1) ?? []).reduce((best, groups) =>
    scoreGroups(groups, options) > scoreGroups(best, options) ? groups : best,
  );
}
