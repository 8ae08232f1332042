import { applyBaseDirection } from './bidi';

test('F2: gives an Arabic title that starts in Latin a right-to-left base direction', () => {
  expect(applyBaseDirection('iPhone جديد للبيع', 'rtl')).toBe('\u200FiPhone جديد للبيع');
});

test('F2: leaves a title in one script unchanged', () => {
  expect(applyBaseDirection('مجلس الجمعة', 'rtl')).toBe('مجلس الجمعة');
});
