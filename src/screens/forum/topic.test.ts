import { createTopic } from '../../../dev/testing/forum';
import { formatClosing, getPercentages } from './topic';

test.each([
  { votes: [0, 0], expected: [0, 0] },
  { votes: [1, 1, 1], expected: [34, 33, 33] },
  { votes: [6, 3, 2], expected: [55, 27, 18] },
  { votes: [0, 1, 2], expected: [0, 33, 67] },
])('rounds the votes $votes to $expected', ({ votes, expected }) => {
  expect(getPercentages(votes)).toEqual(expected);
});

test('calls a cached poll closed once its time has passed', () => {
  const poll = createTopic({
    kind: 'poll',
    closesAt: '2027-01-02T09:00:00Z',
    poll: { voteCount: 2, areResultsVisible: false },
  });

  expect(formatClosing(poll, new Date('2027-01-02T09:00:00Z'))).toBe('صوتان · انتهى التصويت');
});
