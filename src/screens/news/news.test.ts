import { createCondolence, createNewsItem } from '../../../dev/testing/posts';
import { formatNewsShareText } from './news';

test('shares a condolence with an absolute date and only the facts that were given', () => {
  const text = formatNewsShareText(createCondolence(), 'https://links.ezwa.test/app/news/1');

  expect(text.split('\n')).toEqual([
    'إنا لله وإنا إليه راجعون',
    '',
    'انتقل إلى رحمة الله تعالى',
    'عبدالله بن حمد',
    '',
    'صلاة الجنازة: الاثنين 3 شعبان، 11 يناير، بعد العصر، جامع الرحمة',
    'عزاء الرجال: ديوانية آل مبارك',
    '',
    'https://links.ezwa.test/app/news/1',
  ]);
});

test('announces a woman in the feminine', () => {
  const item = createCondolence({ condolence: { deceasedName: 'نورة بنت سالم', deceasedGender: 'female' } });

  expect(formatNewsShareText(item, '')).toContain('انتقلت إلى رحمة الله تعالى');
});

test('shortens a long article and keeps its link', () => {
  const text = formatNewsShareText(createNewsItem({ body: 'م'.repeat(5000) }), 'ezwa://news/1');

  expect(text).toBe(`افتتاح الديوانية\n\n${'م'.repeat(599)}…\n\nezwa://news/1`);
});
