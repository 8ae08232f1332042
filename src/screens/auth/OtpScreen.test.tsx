import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../dev/testing/accounts';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { createProblem, failNetwork } from '../../../dev/testing/fakeServer';
import type { Routes } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { OtpScreen } from './OtpScreen';

const PHONE = '+966501234567';
const CODE_LABEL = 'رمز التحقق';

function renderOtpScreen(routes: Routes, resendAfterSeconds = 60) {
  return renderScreen(OtpScreen, { user: null, params: { phone: PHONE, resendAfterSeconds }, routes });
}

test('the sixth digit signs in and puts the token in the keychain', async () => {
  const { adapters } = await renderOtpScreen({
    'POST /auth/otp/verify': { token: 'token', user: createUser() },
    'GET /me': createUser(),
  });

  await fillInput(CODE_LABEL, '٤٨٢٧١٩');

  await waitFor(async () => expect(await adapters.keychain.getToken()).toBe('token'));
});

test('a wrong code empties the boxes', async () => {
  await renderOtpScreen({ 'POST /auth/otp/verify': createProblem(401, 'invalid_otp') });

  await fillInput(CODE_LABEL, '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/الرمز غير صحيح/);
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('a network failure keeps the code', async () => {
  await renderOtpScreen({ 'POST /auth/otp/verify': failNetwork });

  await fillInput(CODE_LABEL, '482719');

  await screen.findByRole('alert');
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('482719');
});

test('resending restarts the countdown', async () => {
  await renderOtpScreen({ 'POST /auth/otp': { phone: PHONE, resendAfterSeconds: 60 } }, 0);

  await pressButton('أعد إرسال الرمز');

  expect(await screen.findByText(/أعد الإرسال بعد/)).toBeOnTheScreen();
});
