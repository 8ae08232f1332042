import type { Schemas } from '../../services/api/types';

export type BalootView = Schemas['BalootView'];
export type BalootMove = Schemas['BalootMove'];
export type Contract = Schemas['BalootContract'];
export type Trick = Schemas['BalootTrick'];
export type RoundResult = Schemas['BalootRoundResult'];
