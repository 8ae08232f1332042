import { cleanText, createTextSchema, getInitials } from './text';

const nameSchema = createTextSchema({ minLength: 2, maxLength: 30 });
const LONGEST_NAME = `${'م'.repeat(29)}👨‍👩‍👧‍👦`;

test('F9: accepts 30 graphemes that end in an emoji sequence intact', () => {
  expect(nameSchema.parse(LONGEST_NAME)).toBe(LONGEST_NAME);
});

test('F9: rejects one grapheme over the limit', () => {
  expect(nameSchema.safeParse(`م${LONGEST_NAME}`).error?.issues[0]?.message).toBe('الحد الأقصى 30 حرفًا');
});

test('treats blank text as missing', () => {
  expect(nameSchema.safeParse('  ').error?.issues[0]?.message).toBe('هذا الحقل مطلوب');
});

test('F10: cleaning removes bidi overrides', () => {
  expect(cleanText(' زائر\u202Eabc ')).toBe('زائرabc');
});

test.each([
  ['فيصل بن ناصر', ['ف', 'ن']],
  ['نورة بنت سالم العتيبي', ['ن', 'ع']],
  ['سعود', ['س']],
  ['', []],
])('derives the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toEqual(expected);
});
