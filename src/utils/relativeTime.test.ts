import { formatTimeAgo, formatTimeUntil } from './relativeTime';

const NOW = new Date(2027, 0, 20, 12);

function getTimestamp(offsetMinutes: number): string {
  return new Date(NOW.getTime() + offsetMinutes * 60_000).toISOString();
}

test.each([
  [5, 'الآن'],
  [-20, 'قبل 20 دقيقة'],
  [-120, 'قبل ساعتين'],
  [-1440, 'أمس'],
  [-9 * 1440, '3 شعبان، 11 يناير'],
])('formats an offset of %d minutes as elapsed time', (offsetMinutes, expected) => {
  expect(formatTimeAgo(getTimestamp(offsetMinutes), NOW)).toBe(expected);
});

test('formats the time until a deadline', () => {
  expect(formatTimeUntil(getTimestamp(2 * 1440), NOW)).toBe('بعد يومين');
});
