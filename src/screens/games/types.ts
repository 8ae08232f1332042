import type { ComponentType } from 'react';
import type { Schemas } from '../../services/api/types';
import type { GradientName } from '../../theme/colors';

export type TableGame = Schemas['TableGame'];
export type GameTable = Schemas['GameTable'];
export type TableState = Schemas['GameTableState'];
export type Seat = Schemas['GameSeat'];

/** A game's texts are in the translation namespace of its name: `title`, `tagline`, `goal` and `rules`. */
export interface TableGameDefinition {
  /** Returns the component that draws a match. It calls `useTable` and renders a `TableFrame`. */
  getTable: () => ComponentType;
  /** True when opposite seats form a team. */
  hasPartners: boolean;
  /** A card game gets a hero card in the hub, and shows these cards in its lobby. */
  showcase?: { gradient: GradientName; cards: readonly string[] };
}
