import { useState } from 'react';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useTable } from '../games/table/TableContext';
import type { BalootView } from './types';

interface Choices {
  /** The state that the choices were made in; a later one discards them. */
  moveCount: number;
  card?: string;
  skipsProjects?: boolean;
  skipsEkka?: boolean;
}

export interface CardSelection {
  selectedCard: string | null;
  declaresProjects: boolean;
  /** Null when the selected card is not an Ekka. */
  callsEkka: boolean | null;
  /** Selects a card, or plays it if it is already selected. */
  pressCard: (card: string) => void;
  playCard: (card: string) => void;
  toggleProjects: () => void;
  toggleEkka: () => void;
}

/** The viewer's next card and what goes with it. Projects and Ekka are announced unless they opt out. */
export function useCardSelection(view: BalootView): CardSelection {
  const { haptics } = useAdapters();
  const { state, canAct, playMove } = useTable();
  const { moveCount } = state;
  const [storedChoices, setChoices] = useState<Choices>({ moveCount });
  const choices = storedChoices.moveCount === moveCount ? storedChoices : { moveCount };
  const onlyLegalCard = view.legalCards.length === 1 ? view.legalCards[0] : undefined;
  const selectedCard = choices.card ?? onlyLegalCard ?? null;
  const callsEkka =
    selectedCard !== null && view.ekkaCards.includes(selectedCard) ? !choices.skipsEkka : null;

  function playCard(card: string): void {
    if (canAct) {
      haptics.playEffect('light');
      const isEkka = view.ekkaCards.includes(card) && !choices.skipsEkka;
      playMove({ type: 'play', card, isEkka, skipsProjects: choices.skipsProjects });
    }
  }

  function selectCard(card: string): void {
    haptics.playEffect('selection');
    setChoices({ ...choices, card });
  }

  return {
    selectedCard,
    declaresProjects: !choices.skipsProjects,
    callsEkka,
    pressCard: (card) => (card === selectedCard ? playCard(card) : selectCard(card)),
    playCard,
    toggleProjects: () => setChoices({ ...choices, skipsProjects: !choices.skipsProjects }),
    toggleEkka: () => setChoices({ ...choices, skipsEkka: !choices.skipsEkka }),
  };
}
