import { screen, waitFor } from '@testing-library/react-native';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { createPage, failNetwork } from '../../../dev/testing/fakeServer';
import { createThreadMessage } from '../../../dev/testing/posts';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import { MessageThread } from './MessageThread';

const MESSAGES_ROUTE = 'GET /occasions/{id}/congratulations';
const SEND_ROUTE = 'POST /occasions/{id}/congratulations';
const COMPOSER_LABEL = 'اكتب تهنئتك';

function renderThread(options: RenderOptions = {}) {
  return renderScreen(
    <MessageThread subject={{ kind: 'occasion', id: 'occasion-1' }} tone="celebration" messageCount={0}>
      {null}
    </MessageThread>,
    {
      ...options,
      routes: { [MESSAGES_ROUTE]: createPage([]), [SEND_ROUTE]: createThreadMessage(), ...options.routes },
    },
  );
}

test('appends a phrase to the typed text', async () => {
  await renderThread();
  await fillInput(COMPOSER_LABEL, 'يا سلطان');

  await pressButton('ألف مبروك');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('يا سلطان، ألف مبروك');
});

test('clears the composer after sending', async () => {
  await renderThread();
  await pressButton('ألف مبروك');

  await pressButton('إرسال');

  await waitFor(() => expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(''));
});

test('keeps the text when sending fails', async () => {
  await renderThread({ routes: { [SEND_ROUTE]: failNetwork } });
  await pressButton('ألف مبروك');

  await pressButton('إرسال');

  expect(await screen.findByText(/ما قدرنا نتصل/)).toBeOnTheScreen();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('ألف مبروك');
});

test('refuses a message over 500 characters', async () => {
  await renderThread();

  await fillInput(COMPOSER_LABEL, 'م'.repeat(501));

  expect(screen.getByText('الحد الأقصى 500 حرف')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'إرسال' })).toBeDisabled();
});

test('restores a draft that was typed offline', async () => {
  const storage = createFakeStorage();
  const { unmount } = await renderThread({ storage, network: createFakeNetwork({ isOnline: false }) });
  await fillInput(COMPOSER_LABEL, 'مبروك يا سلطان');
  await unmount();

  await renderThread({ storage });

  expect(await screen.findByDisplayValue('مبروك يا سلطان')).toBeOnTheScreen();
});

test("offers no deletion of another member's message", async () => {
  await renderThread({ routes: { [MESSAGES_ROUTE]: createPage([createThreadMessage()]) } });

  await pressButton('خيارات رسالة ماجد بن فهد');

  await screen.findByText('عرض الملف الشخصي');
  expect(screen.queryByText('حذف الرسالة')).toBeNull();
});
