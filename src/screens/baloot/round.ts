import type { BalootView, Trick } from './types';

export const SEAT_COUNT = 4;
export const TRICK_COUNT = 8;

/** Returns the viewer's and the opponents' entries of a list that is indexed by team. */
export function splitByTeam<Value>(values: readonly Value[], ownSeat: number): { us?: Value; them?: Value } {
  return { us: values[ownSeat % 2], them: values[(ownSeat + 1) % 2] };
}

/** True from the deal until the first card may be led. */
export function isAuction(view: BalootView): boolean {
  return view.phase !== 'playing' && view.phase !== 'roundOver';
}

export function countCompletedTricks(view: BalootView): number {
  return view.trickCounts.reduce((sum, count) => sum + count, 0);
}

/** Returns the index of the round on the table; the sheet gains its row before the next deal. */
export function getRoundIndex(view: BalootView): number {
  return view.phase === 'roundOver' ? view.sheet.length - 1 : view.sheet.length;
}

export function listPlays(trick: Trick): { card: string; seat: number }[] {
  return trick.cards.map((card, index) => ({ card, seat: (trick.leader + index) % SEAT_COUNT }));
}
