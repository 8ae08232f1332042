import type { Schemas } from '../../../services/api/types';
import type { Supporter } from './describeSupporter';

const TOP_SUPPORTER_COUNT = 10;

export type NextGoal = { name: 'leading' | 'anyGift' } | { name: 'toEnter' | 'toAdvance'; coins: number };

/** Returns the member's next step in the ranking. A tie keeps the earlier supporter ahead, so it takes one more coin. */
export function getNextGoal(supporters: readonly Supporter[], own: Schemas['OwnLiveSupport']): NextGoal {
  if (own.rank === 1) {
    return { name: 'leading' };
  }
  const ownRank = Math.min(own.rank ?? Infinity, TOP_SUPPORTER_COUNT + 1);
  const rival = supporters[ownRank - 2];
  if (!rival) {
    return { name: 'anyGift' };
  }
  return {
    name: ownRank > TOP_SUPPORTER_COUNT ? 'toEnter' : 'toAdvance',
    coins: Math.max(rival.coins - own.coins, 0) + 1,
  };
}
