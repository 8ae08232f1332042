import { useState } from 'react';
import { useTable } from '../games/table/TableContext';
import { listCards, sumValues, type Group } from './arrangement';
import type { HandMove, HandView } from './types';
import type { Arrangement } from './useArrangement';

export interface TurnActions {
  canDraw: boolean;
  canTakeDiscard: boolean;
  canDiscard: boolean;
  /** True when the arranged groups reach the required value or leave only the final discard. */
  isEnough: boolean;
  canMeld: boolean;
  /** The positions to choose from when a card fits a meld in more than one. */
  layOffChoices: HandMove[];
  dismissLayOffChoices: () => void;
  listLayOffs: (card: string | undefined, meldIndex: number) => HandMove[];
  drawCard: () => void;
  layGroups: (groups: readonly Group[]) => void;
  layOffCard: (card: string, meldIndex: number) => void;
  discardCard: (card: string) => void;
}

export function useTurnActions(view: HandView, arrangement: Arrangement): TurnActions {
  const { state, canAct, playMove } = useTable();
  const [choice, setChoice] = useState<{ moveCount: number; moves: HandMove[] } | null>(null);
  const { groups, takenCard, maxCardCount } = arrangement;
  const phase = canAct && state.turn?.seat === view.seat ? view.phase : null;
  const groupedCards = listCards(groups);
  const isEnough =
    groups.length > 0 && (sumValues(groups) >= view.requiredValue || groupedCards.length === maxCardCount);
  const isTakenCardGrouped = phase === 'draw' && takenCard !== undefined && groupedCards.includes(takenCard);

  const listLayOffs: TurnActions['listLayOffs'] = (card, meldIndex) =>
    canAct ? view.legalLayOffs.filter((move) => move.card === card && move.meldIndex === meldIndex) : [];

  function sendMove(move: HandMove): void {
    arrangement.clearSelection();
    playMove(move);
  }

  return {
    canDraw: phase === 'draw',
    canTakeDiscard: phase === 'draw' && view.legalMelds.length > 0,
    canDiscard: phase === 'play' || phase === 'discard',
    isEnough,
    canMeld: isEnough && (phase === 'play' || isTakenCardGrouped),
    layOffChoices: choice?.moveCount === state.moveCount ? choice.moves : [],
    dismissLayOffChoices: () => setChoice(null),
    listLayOffs,
    drawCard: () => sendMove({ type: 'draw' }),
    layGroups: (laidGroups) => sendMove({ type: 'meld', melds: laidGroups.map((group) => group.meldCards) }),
    layOffCard: (card, meldIndex) => {
      const moves = listLayOffs(card, meldIndex);
      if (moves.length > 1) {
        setChoice({ moveCount: state.moveCount, moves });
      } else if (moves[0]) {
        sendMove(moves[0]);
      }
    },
    discardCard: (card) => sendMove({ type: 'discard', card }),
  };
}
