import { useSettingsStore } from '../store/settings';
import { i18n } from './i18n';

afterEach(() => useSettingsStore.getState().setLanguage('ar'));

test('F6: uses all six Arabic plural forms on an engine without Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  let labels: string[] = [];

  jest.isolateModules(() => {
    const reloaded = jest.requireActual<{ i18n: typeof i18n }>('./i18n');
    labels = [0, 1, 2, 3, 11, 100, 103].map((count) => reloaded.i18n.t('counts.comments', { count }));
  });

  expect(labels).toEqual([
    'لا تعليقات',
    'تعليق واحد',
    'تعليقان',
    '3 تعليقات',
    '11 تعليقًا',
    '100 تعليق',
    '103 تعليقات',
  ]);
});

test.each(['زائر\u202Dabc', 'زائر\u202Eabc'])(
  'F10: isolates an interpolated name and drops its override (%#)',
  (label) => {
    expect(i18n.t('labelWithCount', { label, total: 3 })).toBe('\u2068زائرabc\u2069، 3');
  },
);

test('leaves an interpolated URL bare', () => {
  expect(i18n.t('labelWithCount', { label: 'https://ezwa.example/a', total: 3 })).toBe(
    'https://ezwa.example/a، 3',
  );
});

test('formats counts with Western digits and separators', () => {
  expect(i18n.t('counts.members', { count: 4820 })).toBe('4,820 عضوًا');
});

test('follows the language setting', () => {
  useSettingsStore.getState().setLanguage('en');

  expect(i18n.t('appName')).toBe('Ezwa');
});
