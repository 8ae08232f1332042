import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

function listBaseKeys(node: object): string[] {
  return [...new Set(listKeys(node).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('Arabic and English define the same keys', () => {
  expect(listBaseKeys(resources.en)).toEqual(listBaseKeys(resources.ar));
});

test.each([
  ['ar', ['zero', 'one', 'two', 'few', 'many', 'other']],
  ['en', ['one', 'other']],
] as const)('every plural key in %s has all forms of the language', (language, forms) => {
  // Keys under `errors` are the server's codes, which can end in `_other` without being plurals.
  const keys = listKeys(resources[language]).filter((key) => !key.includes('.errors.'));

  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !keys.includes(key));

  expect([...new Set(missingKeys)]).toEqual([]);
});
