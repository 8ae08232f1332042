import { getFileExtension, toFilePath, toFileUri } from './filePaths';

test('percent-encodes each segment of a path', () => {
  expect(toFileUri('/cache/my tree#1.xlsx')).toBe('file:///cache/my%20tree%231.xlsx');
});

test('restores an Arabic path from its URI', () => {
  const path = '/cache/شجرة 100%.xlsx';

  expect(toFilePath(toFileUri(path))).toBe(path);
});

test('leaves a content URI unchanged', () => {
  expect(toFilePath('content://media/video%3A1')).toBe('content://media/video%3A1');
});

test.each([
  ['clip.final.MOV', '.MOV'],
  ['clip', ''],
  ['clip./../other', ''],
])('reads the extension of %s as "%s"', (fileName, expectedExtension) => {
  expect(getFileExtension(fileName)).toBe(expectedExtension);
});
