import { CARD_ASPECT_RATIO } from '../games/cards/cardCodes';
import type { Group } from './arrangement';
import type { Point } from './types';

/** The strip above each row that holds the groups' labels. */
export const LABEL_HEIGHT = 24;
const GROUP_GAP = 8;
const MAX_SINGLE_ROW_LENGTH = 8;
/** The most of a card that its neighbour leaves uncovered. */
const MAX_STEP_RATIO = 0.86;

export interface Slot extends Point {
  card: string;
}

export interface RackSize {
  width: number;
  cardWidth: number;
}

export function getRowHeight(cardWidth: number): number {
  return LABEL_HEIGHT + cardWidth * CARD_ASPECT_RATIO;
}

/** A short hand takes one row, which leaves more of the screen to the melds. */
export function getRowCount(cardCount: number): number {
  return cardCount > MAX_SINGLE_ROW_LENGTH ? 2 : 1;
}

/** Splits `cards` as evenly as it can without dividing a group. */
function splitRows(cards: readonly string[], groups: readonly Group[]): string[][] {
  if (getRowCount(cards.length) === 1) {
    return [[...cards]];
  }
  const innerCards = groups.flatMap((group) => group.cards.slice(1));
  const getImbalance = (index: number): number => Math.abs(index - cards.length / 2);
  const splitIndex = cards.reduce(
    (best, card, index) =>
      !innerCards.includes(card) && getImbalance(index) < getImbalance(best) ? index : best,
    0,
  );
  return [cards.slice(0, splitIndex), cards.slice(splitIndex)];
}

/** Returns the top left corner of each card. Rows are centred, and groups stand apart from their neighbours. */
export function layOutRack(cards: readonly string[], groups: readonly Group[], size: RackSize): Slot[] {
  const { width, cardWidth } = size;
  const getGroup = (card?: string): Group | undefined =>
    groups.find((group) => group.cards.some((groupCard) => groupCard === card));
  return splitRows(cards, groups).flatMap((row, rowIndex) => {
    const hasGaps = row.slice(1).map((card, index) => getGroup(card) !== getGroup(row[index]));
    const gapCount = hasGaps.filter(Boolean).length;
    const overlapCount = hasGaps.length - gapCount;
    const freeWidth = width - cardWidth - gapCount * (cardWidth + GROUP_GAP);
    const step = Math.min(cardWidth * MAX_STEP_RATIO, freeWidth / Math.max(1, overlapCount));
    let x = (freeWidth - step * overlapCount) / 2;
    return row.map((card, index) => {
      const slot = { card, x, y: rowIndex * getRowHeight(cardWidth) + LABEL_HEIGHT };
      x += hasGaps[index] ? cardWidth + GROUP_GAP : step;
      return slot;
    });
  });
}

/** Returns the order of the cards after one is dropped with its top left corner at `dropped`. */
export function getOrderAfterDrop(slots: readonly Slot[], dropped: Slot, cardWidth: number): string[] {
  const rowHeight = getRowHeight(cardWidth);
  const isInLowerRow = getRowCount(slots.length) > 1 && dropped.y > LABEL_HEIGHT + rowHeight / 2;
  const y = LABEL_HEIGHT + (isInLowerRow ? rowHeight : 0);
  return slots
    .map((slot) => (slot.card === dropped.card ? { ...dropped, y } : slot))
    .sort((a, b) => a.y - b.y || a.x - b.x)
    .map((slot) => slot.card);
}
