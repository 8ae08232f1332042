import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeMediaPicker, SAMPLE_VIDEO } from '../../../../dev/fakes/fakeFiles';
import { createFakePermissions } from '../../../../dev/fakes/fakePermissions';
import { pressButton } from '../../../../dev/testing/actions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { useOverlayStore } from '../../../components/ui/overlays';
import { useDraftStore } from '../uploads/draftStore';
import { CaptureScreen } from './CaptureScreen';

const params = { kind: 'reel' };

beforeEach(() => useDraftStore.setState({ drafts: [] }));

test('opens a recording in the composer', async () => {
  const { navigationActions } = await renderScreen(CaptureScreen, { params });
  await screen.findByTestId('back-camera');

  await pressButton('ابدأ التصوير');
  await pressButton('أنهِ التصوير');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: { name: 'ClipComposer' } }]),
  );
});

test('takes a photo for a story', async () => {
  await renderScreen(CaptureScreen, { params: { kind: 'story' } });
  await screen.findByTestId('back-camera');

  await userEvent.press(screen.getByRole('tab', { name: 'صورة' }));
  await pressButton('التقط صورة');

  await waitFor(() =>
    expect(useDraftStore.getState().drafts).toMatchObject([{ kind: 'story', media: { kind: 'image' } }]),
  );
});

test.each([
  ['camera', 'نحتاج إذن الكاميرا'],
  ['microphone', 'نحتاج إذن المايك'],
])('explains a denied %s permission and links to settings', async (name, title) => {
  const permissions = createFakePermissions({ [name]: 'denied' });
  await renderScreen(CaptureScreen, { params, permissions });
  await screen.findByText(title);

  await pressButton('افتح الإعدادات');

  expect(permissions.settingsOpenCount).toBe(1);
});

test('explains a denied photo permission', async () => {
  await renderScreen(CaptureScreen, { params, permissions: createFakePermissions({ photos: 'denied' }) });

  await pressButton('اختر من المعرض');

  expect(await screen.findByText('نحتاج إذن الصور')).toBeOnTheScreen();
});

test('picks from the library while the camera is denied', async () => {
  await renderScreen(CaptureScreen, { params, permissions: createFakePermissions({ camera: 'denied' }) });

  await pressButton('اختر من المعرض');

  await waitFor(() => expect(useDraftStore.getState().drafts).toHaveLength(1));
});

test('refuses a video over 500 MB before copying it', async () => {
  const mediaPicker = createFakeMediaPicker([{ ...SAMPLE_VIDEO, sizeBytes: 500_000_001 }]);
  await renderScreen(CaptureScreen, { params, mediaPicker });

  await pressButton('اختر من المعرض');

  await waitFor(() => expect(useOverlayStore.getState().toast?.text).toMatch('أكبر من 500'));
  expect(useDraftStore.getState().drafts).toEqual([]);
});
