import type { Schemas } from '../../services/api/types';

export type HandView = Schemas['HandView'];
export type HandMove = Schemas['HandMove'];
export type PossibleMeld = Schemas['HandPossibleMeld'];
export type RoundResult = Schemas['HandRoundResult'];

export interface Point {
  x: number;
  y: number;
}
