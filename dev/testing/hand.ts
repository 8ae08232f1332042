import type { Schemas } from '../../src/services/api/types';

/** Seat 0 has drawn and has not opened. Its groups are a run of 40 and a set of 27, against a threshold of 64. */
export function createHandView(overrides: Partial<Schemas['HandView']> = {}): Schemas['HandView'] {
  const bestMelds = [
    ['10H:0', 'JH:0', 'QH:0', 'KH:0'],
    ['9S:0', '9C:0', '9D:0'],
  ];
  return {
    game: 'hand',
    seat: 0,
    phase: 'play',
    roundNumber: 1,
    roundCount: 5,
    hand: ['2S:0', '5D:0', ...bestMelds.flat()],
    players: [0, 63, 0, 0].map((openingValue) => ({ cardCount: 9, openingValue, totalScore: 0 })),
    melds: [{ seat: 1, kind: 'run', cards: ['3S:1', '4S:1', '5S:1'] }],
    stockCount: 31,
    topDiscard: '4D:0',
    requiredValue: 64,
    sheet: [],
    possibleMelds: [
      { kind: 'run', faces: ['10H', 'JH', 'QH'], value: 30 },
      { kind: 'run', faces: ['JH', 'QH', 'KH'], value: 30 },
      { kind: 'run', faces: ['10H', 'JH', 'QH', 'KH'], value: 40 },
      { kind: 'set', faces: ['9S', '9C', '9D'], value: 27 },
    ],
    bestMelds,
    legalMelds: bestMelds,
    legalLayOffs: [],
    ...overrides,
  };
}
