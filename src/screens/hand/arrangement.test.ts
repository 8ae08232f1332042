import { findGroups, orderAsMeld, sortCards } from './arrangement';
import { getOrderAfterDrop, layOutRack } from './rackLayout';
import type { PossibleMeld } from './types';

const possibleMelds: PossibleMeld[] = [
  { kind: 'run', faces: ['JK', '5D', '6D'], value: 15 },
  { kind: 'run', faces: ['5D', '6D', 'JK'], value: 18 },
  { kind: 'set', faces: ['KS', 'KH', 'JK'], value: 30 },
];
const options = { possibleMelds, maxCardCount: 14 };
const size = { width: 296, cardWidth: 40 };

function parseCards(faces: string): string[] {
  return faces.split(' ').map((face) => `${face}:0`);
}

test('the position of a joker decides the value of a run', () => {
  expect(findGroups(parseCards('JK 5D 6D'), options)[0]?.meld.value).toBe(15);
});

test('a descending run is sent in ascending order', () => {
  expect(findGroups(parseCards('JK 6D 5D'), options)[0]?.meldCards).toEqual(parseCards('5D 6D JK'));
});

test('cards that are not adjacent form no group', () => {
  expect(findGroups(parseCards('5D 2S 6D JK'), options)).toEqual([]);
});

test('a joker between two groups joins the more valuable one', () => {
  expect(findGroups(parseCards('5D 6D JK KH KS'), options)[0]?.meld.value).toBe(30);
});

test('the group that uses the taken discard is preferred', () => {
  const groups = findGroups(parseCards('5D 6D JK KH KS'), { ...options, takenCard: '5D:0' });

  expect(groups[0]?.meld.value).toBe(18);
});

test('groups leave a card to discard', () => {
  expect(findGroups(parseCards('5D 6D JK'), { ...options, maxCardCount: 2 })).toEqual([]);
});

test('gathered cards take the order of their highest meld', () => {
  expect(orderAsMeld(parseCards('6D JK 5D'), possibleMelds)).toEqual(parseCards('5D 6D JK'));
});

test('sorting puts melds first and jokers last', () => {
  const sortedCards = sortCards(parseCards('JK 2H KS 7C 8C 9C'), [parseCards('7C 8C 9C')], 'rank');

  expect(sortedCards).toEqual(parseCards('7C 8C 9C 2H KS JK'));
});

test('a group is never divided between the rows', () => {
  const cards = parseCards('2S 3H 4C 5D 6D JK 9C JS QH');

  const slots = layOutRack(cards, findGroups(cards, options), size);

  expect(new Set(slots.slice(3, 6).map((slot) => slot.y)).size).toBe(1);
});

test('a card dropped at the end of the lower row becomes the last', () => {
  const slots = layOutRack(parseCards('2S 3H 4C 5S 6H 7C 8S 9C KD'), [], size);

  const order = getOrderAfterDrop(slots, { card: '2S:0', x: size.width, y: 110 }, size.cardWidth);

  expect(order).toEqual(parseCards('3H 4C 5S 6H 7C 8S 9C KD 2S'));
});
