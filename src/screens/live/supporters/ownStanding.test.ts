import { createMember } from '../../../../dev/testing/accounts';
import { getNextGoal } from './ownStanding';

const topTen = Array.from({ length: 10 }, (_, index) => ({
  member: createMember(),
  coins: 1000 - index * 100,
}));

test.each([
  ['the leader has no goal', topTen, { coins: 1000, rank: 1 }, { name: 'leading' }],
  [
    'a listed supporter must pass the previous one',
    topTen,
    { coins: 800, rank: 3 },
    { name: 'toAdvance', coins: 101 },
  ],
  [
    'an unlisted supporter must pass the tenth',
    topTen,
    { coins: 40, rank: 12 },
    { name: 'toEnter', coins: 61 },
  ],
  ['any gift enters a list that is not full', topTen.slice(0, 9), { coins: 0 }, { name: 'anyGift' }],
])('%s', (_name, supporters, own, expected) => {
  expect(getNextGoal(supporters, own)).toEqual(expected);
});
