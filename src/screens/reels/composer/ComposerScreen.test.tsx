import { screen, userEvent } from '@testing-library/react-native';
import { createFakeDraftFiles, SAMPLE_IMAGE, SAMPLE_VIDEO } from '../../../../dev/fakes/fakeFiles';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createPage } from '../../../../dev/testing/fakeServer';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import type { LocalMedia } from '../../../services/native/mediaPicker';
import { createDraft, useDraftStore, type Draft } from '../uploads/draftStore';
import { ComposerScreen } from './ComposerScreen';

const SAMRI = {
  id: 'samri',
  name: { ar: 'سامري نجد', en: 'Samri' },
  url: '/files/samri.m4a',
  durationSeconds: 24,
};

async function renderComposer(media: LocalMedia = SAMPLE_VIDEO): Promise<void> {
  const draftFiles = createFakeDraftFiles();
  const draft = await createDraft(draftFiles, media.kind === 'image' ? 'story' : 'reel', media);
  await renderScreen(ComposerScreen, {
    params: { draftId: draft.id },
    draftFiles,
    routes: { 'GET /sounds': createPage([SAMRI]) },
  });
  await screen.findByRole('button', { name: 'ملصق' });
}

function getDraft(): Draft | undefined {
  return useDraftStore.getState().drafts[0];
}

async function chooseOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function addText(content: string): Promise<void> {
  await pressButton('نص');
  await fillInput('اكتب هنا', content);
  await pressButton('تم');
}

beforeEach(() => useDraftStore.setState({ drafts: [] }));

test('stores the chosen filter', async () => {
  await renderComposer();

  await chooseOption('غروب');

  expect(getDraft()?.overlay.filter).toBe('sunset');
});

test('stores text with its font, colour and effect', async () => {
  await renderComposer();

  await addText('يا هلا');
  await chooseOption('كوفي');
  await pressButton('اختر اللون');
  await chooseOption('ذهبي');
  await pressButton('تأثير');

  expect(getDraft()?.overlay.layers).toMatchObject([
    { text: { content: 'يا هلا', font: 'kufi', color: 'gold', effect: 'label' } },
  ]);
});

test('adds no layer for blank text', async () => {
  await renderComposer();

  await addText('  ');

  expect(getDraft()?.overlay.layers).toEqual([]);
});

test('refuses text over 120 characters', async () => {
  await renderComposer();

  await addText('م'.repeat(121));

  expect(screen.getByText('الحد الأقصى 120 حرفًا')).toBeOnTheScreen();
  expect(getDraft()?.overlay.layers).toEqual([]);
});

test('removes the selected layer', async () => {
  await renderComposer();
  await addText('يا هلا');

  await pressButton('أزل العنصر');

  expect(getDraft()?.overlay.layers).toEqual([]);
});

test('mutes the video when a sound replaces its audio', async () => {
  await renderComposer();

  await pressButton('صوت');
  await pressButton(/سامري نجد/);
  await userEvent.press(await screen.findByRole('tab', { name: 'بدل صوت الفيديو' }));

  expect(screen.getByTestId('draft-video', { includeHiddenElements: true })).toHaveProp('muted', true);
});

test('lets the member choose the minute of a longer video', async () => {
  await renderComposer({ ...SAMPLE_VIDEO, durationSeconds: 90 });

  await pressButton('أخّر البداية ثانية');

  expect(getDraft()?.trimStartSeconds).toBe(1);
});

test('queues a reel with its caption', async () => {
  await renderComposer();

  await pressButton('انشر');
  await fillInput('الوصف', 'قهوة الصبح');
  await pressButton('انشر المقطع');

  expect(getDraft()).toMatchObject({ kind: 'reel', caption: 'قهوة الصبح', state: { status: 'queued' } });
});

test('offers a photo as a story only', async () => {
  await renderComposer(SAMPLE_IMAGE);

  expect(screen.getByRole('button', { name: 'انشر القصة' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'مقطع' })).toBeNull();
});
