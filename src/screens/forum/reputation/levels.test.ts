import { getLevel, getNextLevel } from './levels';

test.each([
  [-5, 'newcomer'],
  [19, 'newcomer'],
  [20, 'companion'],
  [5000, 'elder'],
])('%d points are the level %s', (points, expected) => {
  expect(getLevel(points).name).toBe(expected);
});

test('no level follows the highest', () => {
  expect(getNextLevel(3000)).toBeUndefined();
});
