import { extractDigits, formatDuration } from './numbers';

test.each(['٠٥٠ ١٢٣٤٥٦٧', '۰۵۰۱۲۳۴۵۶۷', '050-1234567'])('F5: reads %s as Western digits', (text) => {
  expect(extractDigits(text)).toBe('0501234567');
});

test.each([
  [-3, '0:00'],
  [42, '0:42'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
