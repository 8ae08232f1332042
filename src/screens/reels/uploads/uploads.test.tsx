import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDraftFiles, SAMPLE_VIDEO } from '../../../../dev/fakes/fakeFiles';
import { createFakeNetwork } from '../../../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../../../dev/fakes/fakeStorage';
import { pressButton } from '../../../../dev/testing/actions';
import { createProblem, failNetwork, type Routes } from '../../../../dev/testing/fakeServer';
import { renderScreen, type RenderedScreen, type RenderOptions } from '../../../../dev/testing/renderScreen';
import { DraftsScreen } from './DraftsScreen';
import { createDraft, updateDraft, useDraftStore, type Draft } from './draftStore';
import { UploadWorker } from './UploadWorker';

const PROCESSING = { id: 'media-1', status: 'processing' };
const NO_RESPONSE = (): Promise<null> => new Promise(() => undefined);

beforeEach(() => useDraftStore.setState({ drafts: [], activeUpload: null }));

function renderUploads(options: RenderOptions): Promise<RenderedScreen> {
  return renderScreen(
    <>
      <UploadWorker />
      <DraftsScreen />
    </>,
    options,
  );
}

async function postReel(
  routes: Routes,
  options: RenderOptions = {},
): Promise<RenderedScreen & { draft: Draft }> {
  const rendered = await renderUploads({ ...options, routes: { 'GET /media/{id}': PROCESSING, ...routes } });
  const draft = await act(() => createDraft(rendered.adapters.draftFiles, 'reel', SAMPLE_VIDEO));
  await act(() => updateDraft(draft.id, { state: { status: 'queued' } }));
  return { ...rendered, draft };
}

function listIdempotencyKeys({ server }: RenderedScreen): (string | null)[] {
  return server.getRequests('POST /media').map(({ headers }) => headers.get('Idempotency-Key'));
}

test('shows the progress of an upload', async () => {
  await postReel({ 'POST /media': NO_RESPONSE });

  expect(await screen.findByText('اكتمل 50٪')).toBeOnTheScreen();
});

test('keeps a cancelled upload as a draft', async () => {
  await postReel({ 'POST /media': NO_RESPONSE });

  await pressButton('ألغِ الرفع');

  expect(await screen.findByText('مسودة مقطع')).toBeOnTheScreen();
});

test('retries a failed upload with the same idempotency key', async () => {
  const rendered = await postReel({ 'POST /media': failNetwork });
  await screen.findByText('تعذّر نشر مقطعك');
  rendered.server.setRoutes({ 'POST /media': PROCESSING });

  await pressButton('أعد المحاولة');

  await screen.findByText('نجهّز مقطعك');
  expect(listIdempotencyKeys(rendered)).toEqual([
    rendered.draft.idempotencyKey,
    rendered.draft.idempotencyKey,
  ]);
});

test('explains a damaged file and keeps the draft', async () => {
  const { adapters, draft } = await postReel({ 'POST /media': createProblem(422, 'damaged_video') });

  expect(await screen.findByText(/الفيديو تالف/)).toBeOnTheScreen();
  expect(await adapters.draftFiles.getFileUri(draft.fileKey)).not.toBeNull();
});

test('retries with a new idempotency key after processing has failed', async () => {
  const failure = { ...PROCESSING, status: 'failed', errorCode: 'video_processing_failed' };
  const rendered = await postReel({ 'POST /media': PROCESSING, 'GET /media/{id}': failure });
  await screen.findByText(/ما قدرنا نجهّز الفيديو/);

  await pressButton('أعد المحاولة');

  await waitFor(() => expect(new Set(listIdempotencyKeys(rendered)).size).toBe(2));
});

test('deletes the draft and its file once the reel is ready', async () => {
  const { adapters, draft } = await postReel({
    'POST /media': PROCESSING,
    'GET /media/{id}': { ...PROCESSING, status: 'ready' },
  });

  await screen.findByText('ما عندك مسودات');

  expect(await adapters.draftFiles.getFileUri(draft.fileKey)).toBeNull();
});

test('waits for the network, then uploads', async () => {
  const network = createFakeNetwork({ isOnline: false });
  await postReel({ 'POST /media': PROCESSING }, { network });
  await screen.findByText('يبدأ الرفع أول ما يرجع الاتصال');

  await act(() => network.setOnline(true));

  expect(await screen.findByText('نجهّز مقطعك')).toBeOnTheScreen();
});

test('resumes an interrupted upload after a restart', async () => {
  const phone = { storage: createFakeStorage(), draftFiles: createFakeDraftFiles() };
  const { draft, unmount } = await postReel({ 'POST /media': NO_RESPONSE }, phone);
  await screen.findByText('اكتمل 50٪');
  await unmount();
  useDraftStore.setState({ drafts: [] });

  const restarted = await renderUploads({
    ...phone,
    routes: { 'POST /media': PROCESSING, 'GET /media/{id}': PROCESSING },
  });

  await screen.findByText('نجهّز مقطعك');
  expect(listIdempotencyKeys(restarted)).toEqual([draft.idempotencyKey]);
});
