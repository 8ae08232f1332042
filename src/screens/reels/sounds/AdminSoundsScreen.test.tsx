import { screen, waitFor } from '@testing-library/react-native';
import { createFakeFiles } from '../../../../dev/fakes/fakeFiles';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createPage, type Routes } from '../../../../dev/testing/fakeServer';
import { renderScreen, type RenderedScreen } from '../../../../dev/testing/renderScreen';
import { AdminSoundsScreen } from './AdminSoundsScreen';

const AUDIO_FILE = { uri: 'file:///hajini.mp3', name: 'hajini.mp3', mimeType: 'audio/mpeg', sizeBytes: 2048 };

async function openForm(routes: Routes = {}): Promise<RenderedScreen> {
  const rendered = await renderScreen(AdminSoundsScreen, {
    user: { role: 'admin' },
    files: createFakeFiles(AUDIO_FILE),
    routes: { 'GET /sounds': createPage([]), ...routes },
  });
  await pressButton('أضف صوتًا');
  await fillInput('الاسم بالعربية', 'هجيني');
  return rendered;
}

test('asks for a file before it saves', async () => {
  await openForm();

  await pressButton('حفظ');

  expect(await screen.findByText('اختر ملفًا صوتيًا')).toBeOnTheScreen();
});

test('uploads the chosen file with its name', async () => {
  const { server } = await openForm({ 'POST /admin/sounds': { id: 'sound-1' } });
  await pressButton('اختر ملفًا');
  await screen.findByText('hajini.mp3');

  await pressButton('حفظ');

  await waitFor(() => expect(server.getRequests('POST /admin/sounds')).toHaveLength(1));
  const form = server.getRequests('POST /admin/sounds')[0]?.body as FormData;
  expect([form.getAll('arabicName'), form.getAll('file')]).toEqual([['هجيني'], [AUDIO_FILE.uri]]);
});
