import { screen, waitFor } from '@testing-library/react-native';
import { createFakeFiles } from '../../../../dev/fakes/fakeFiles';
import { pressButton } from '../../../../dev/testing/actions';
import { createProblem } from '../../../../dev/testing/fakeServer';
import { renderScreen, TEST_TOKEN } from '../../../../dev/testing/renderScreen';
import type { TreeImportResult } from '../types';
import { TreeImportScreen } from './TreeImportScreen';

const ROUTE = 'POST /admin/tree/imports';
const FILE = { uri: 'file:///tree.csv', name: 'tree.csv', mimeType: 'text/csv', sizeBytes: 100 };
const RESULT: TreeImportResult = {
  createdCount: 1,
  branchCount: 1,
  subclanCount: 0,
  familyCount: 0,
  rowCount: 1,
  errorCount: 0,
  errors: [],
  preview: [['آل راشد']],
};

async function pickFile(reply: object, file = FILE) {
  const { server } = await renderScreen(TreeImportScreen, {
    routes: { [ROUTE]: reply },
    user: { role: 'admin' },
    files: createFakeFiles(file),
  });
  await pressButton('اختر ملفًا');
  return server;
}

test('previews with a dry run, and imports after confirmation', async () => {
  const server = await pickFile(RESULT);

  await pressButton('أضف إلى الشجرة');

  await screen.findByText('تمت الإضافة إلى الشجرة');
  expect(server.getRequests(ROUTE).map(({ query }) => query.dryRun)).toEqual(['true', 'false']);
});

test('lists row errors and offers no import', async () => {
  const errors = [{ sheet: '', row: 7, level: 'subclan', code: 'missing_name', value: '' }];

  await pickFile({ ...RESULT, createdCount: 0, errorCount: 1, errors });

  expect(await screen.findByText('الصف 7 · الفخذ')).toBeOnTheScreen();
  expect(screen.queryByText('أضف إلى الشجرة')).toBeNull();
});

test('F15 names the encoding as the cause', async () => {
  await pickFile(createProblem(422, 'import_invalid_encoding'));

  expect(await screen.findByText(/ترميز الملف ليس UTF-8/)).toBeOnTheScreen();
});

test('refuses a file over 10 MB without uploading it', async () => {
  const server = await pickFile(RESULT, { ...FILE, sizeBytes: 11 * 1024 * 1024 });

  await screen.findByText(/الملف أكبر من 10 ميجابايت/);
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test("downloads the export with the admin's session", async () => {
  const files = createFakeFiles();
  await renderScreen(TreeImportScreen, { user: { role: 'admin' }, files });

  await pressButton(/صدّر الشجرة بصيغة CSV/);

  await waitFor(() =>
    expect(files.downloads).toMatchObject([
      { fileName: 'tree.csv', headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]),
  );
});
