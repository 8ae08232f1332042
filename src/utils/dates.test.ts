import {
  countDaysBetween,
  formatClockTime,
  formatDayLabel,
  formatFullDate,
  formatHijriDate,
  getDateInTimeZone,
} from './dates';

test('F7: converts with the Umm al-Qura calendar', () => {
  expect(formatHijriDate('2027-03-09', { hasYear: true })).toBe('1 شوال 1448هـ');
});

test('F8: half past midnight in Riyadh is already the next date', () => {
  expect(getDateInTimeZone(new Date('2027-03-04T21:30:00Z'), 'Asia/Riyadh')).toBe('2027-03-05');
});

test('shows the Gregorian date beside the Hijri date', () => {
  expect(formatFullDate('2027-01-11')).toBe('الاثنين 3 شعبان، 11 يناير');
});

test('counts days across a month boundary', () => {
  expect(countDaysBetween('2027-02-27', '2027-03-02')).toBe(3);
});

test('labels the next date as tomorrow', () => {
  expect(formatDayLabel('2027-01-12', '2027-01-11')).toBe('غدًا');
});

test.each([
  ['00:05', '12:05 ص'],
  ['12:00', '12:00 م'],
  ['20:30', '8:30 م'],
])('formats %s on the 12-hour clock', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});
