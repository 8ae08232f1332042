import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation } from '../../../../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../../../../dev/fakes/fakeNetwork';
import { createFakePermissions } from '../../../../dev/fakes/fakePermissions';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createProblem } from '../../../../dev/testing/fakeServer';
import { createOccasion } from '../../../../dev/testing/posts';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { OccasionCreateScreen } from './OccasionCreateScreen';

async function fillWedding(date: string): Promise<void> {
  await fillInput('العنوان', ' زواج سلطان ');
  await fillInput('الداعي', 'ماجد بن فهد');
  await fillInput('المدينة', 'الرياض');
  await pressButton(/^التاريخ/);
  await fireEvent.changeText(await screen.findByTestId('date-picker'), date);
  await pressButton('تم');
  await waitFor(() => expect(screen.queryByTestId('date-picker')).toBeNull());
}

test('submits cleaned text and the date as picked', async () => {
  const { server } = await renderScreen(OccasionCreateScreen, {
    routes: { 'POST /occasions': createOccasion() },
  });
  await fillWedding('2050-03-09');

  await pressButton('أرسل للاعتماد');

  await waitFor(() =>
    expect(server.getRequests('POST /occasions')[0]?.body).toMatchObject({
      type: 'wedding',
      title: 'زواج سلطان',
      date: '2050-03-09',
    }),
  );
});

test('rejects a past date without a request', async () => {
  const { server } = await renderScreen(OccasionCreateScreen);
  await fillWedding('2020-01-01');

  await pressButton('أرسل للاعتماد');

  expect(await screen.findByText('التاريخ لازم يكون اليوم أو بعده')).toBeOnTheScreen();
  expect(server.getRequests('POST /occasions')).toEqual([]);
});

test("shows the server's refusal and keeps what was typed", async () => {
  await renderScreen(OccasionCreateScreen, {
    routes: { 'POST /occasions': createProblem(422, 'blocked_word', { field: 'hosts' }) },
  });
  await fillWedding('2050-03-09');

  await pressButton('أرسل للاعتماد');

  expect(await screen.findByRole('alert')).toHaveTextContent(/كلمة غير مسموحة/);
  expect(screen.getByLabelText('الداعي')).toHaveDisplayValue('ماجد بن فهد');
});

test('fills in the nearest city', async () => {
  await renderScreen(OccasionCreateScreen, {
    location: createFakeLocation({ latitude: 27.5, longitude: 41.7 }),
  });

  await pressButton('أقرب مدينة');

  expect(await screen.findByDisplayValue('حائل')).toBeOnTheScreen();
});

test('links to the settings when location is denied', async () => {
  const permissions = createFakePermissions({ location: 'denied' });
  await renderScreen(OccasionCreateScreen, { permissions });

  await pressButton('أقرب مدينة');
  await pressButton('افتح الإعدادات');

  expect(permissions.settingsOpenCount).toBe(1);
});

test('disables submission while offline', async () => {
  await renderScreen(OccasionCreateScreen, { network: createFakeNetwork({ isOnline: false }) });

  expect(await screen.findByRole('button', { name: 'أرسل للاعتماد' })).toBeDisabled();
});
