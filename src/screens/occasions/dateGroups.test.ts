import { getDateGroup } from './dateGroups';

const MONDAY = '2027-01-11';

test.each([
  ['2027-01-11', { title: 'اليوم الاثنين' }],
  ['2027-01-12', { title: 'غدًا الثلاثاء' }],
  ['2027-01-15', { title: 'الجمعة', subtitle: 'بعد 4 أيام' }],
  ['2027-01-17', { title: 'الأسبوع القادم' }],
  ['2027-03-09', { title: 'شوال 1448هـ' }],
])('groups %s under its heading', (date, expected) => {
  expect(getDateGroup(date, MONDAY)).toEqual(expected);
});
