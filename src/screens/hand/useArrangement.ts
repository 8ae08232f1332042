import { useState } from 'react';
import { useTable } from '../games/table/TableContext';
import {
  findGroups,
  moveToFront,
  omitCards,
  orderAsMeld,
  sortCards,
  type Group,
  type SortKey,
} from './arrangement';
import type { HandView } from './types';

interface ArrangementState {
  dealKey: string;
  order: string[];
  selectedCards: string[];
  sortKey: SortKey;
  /** The turn in which the player picked up the top discard. The server learns of it only with the melds. */
  takenTurnNumber?: number;
}

export interface Arrangement {
  dealKey: string;
  cards: string[];
  groups: Group[];
  selectedCards: string[];
  takenCard?: string;
  /** The most cards that can be melded now, which leaves the discard. */
  maxCardCount: number;
  setOrder: (cards: string[]) => void;
  toggleCard: (card: string) => void;
  clearSelection: () => void;
  gatherSelection: () => void;
  /** Puts the best melds first, and alternates between sorting the rest by suit and by rank. */
  sortHand: () => void;
  takeDiscard: () => void;
  returnDiscard: () => void;
}

function createState(dealKey: string, view: HandView): ArrangementState {
  return { dealKey, order: sortCards(view.hand, view.bestMelds, 'suit'), selectedCards: [], sortKey: 'suit' };
}

/** The order and selection of the player's cards, which only this device knows. A new card goes last. */
export function useArrangement(view: HandView): Arrangement {
  const { matchIndex, turn } = useTable().state;
  const dealKey = `${matchIndex}:${view.roundNumber}`;
  const [state, setState] = useState(() => createState(dealKey, view));
  if (state.dealKey !== dealKey) {
    setState(createState(dealKey, view));
  }
  const update = (changes: Partial<ArrangementState>): void =>
    setState((current) => ({ ...current, ...changes }));

  const isOwnTurn = turn?.seat === view.seat;
  const hasTakenDiscard = isOwnTurn && view.phase === 'draw' && state.takenTurnNumber === turn.number;
  const takenCard = hasTakenDiscard ? view.topDiscard : undefined;
  const heldCards = takenCard ? [...view.hand, takenCard] : view.hand;
  const isHeld = (card: string): boolean => heldCards.includes(card);
  const cards = moveToFront(heldCards, state.order.filter(isHeld));
  const selectedCards = state.selectedCards.filter(isHeld);
  const maxCardCount = view.hand.length - (isOwnTurn && view.phase !== 'draw' ? 1 : 0);
  const groups = findGroups(cards, { possibleMelds: view.possibleMelds, maxCardCount, takenCard });

  return {
    dealKey,
    cards,
    groups,
    selectedCards,
    takenCard,
    maxCardCount,
    setOrder: (order) => update({ order }),
    toggleCard: (card) =>
      update({
        selectedCards: selectedCards.includes(card)
          ? omitCards(selectedCards, [card])
          : [...selectedCards, card],
      }),
    clearSelection: () => update({ selectedCards: [] }),
    gatherSelection: () =>
      update({
        order: moveToFront(cards, orderAsMeld(selectedCards, view.possibleMelds)),
        selectedCards: [],
      }),
    sortHand: () => {
      const sortKey = state.sortKey === 'suit' ? 'rank' : 'suit';
      const order = sortCards(cards, takenCard ? view.legalMelds : view.bestMelds, sortKey);
      update({ order, sortKey, selectedCards: [] });
    },
    takeDiscard: () =>
      update({
        order: moveToFront(cards, view.legalMelds.flat()),
        takenTurnNumber: turn?.number,
        selectedCards: [],
      }),
    returnDiscard: () => update({ takenTurnNumber: undefined }),
  };
}
