import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAppleSignIn } from '../../../dev/fakes/fakeAppleSignIn';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createUser } from '../../../dev/testing/accounts';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { createProblem } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSessionStore } from '../../store/session';
import { SignInScreen } from './SignInScreen';

const CHALLENGE = { phone: '+966501234567', resendAfterSeconds: 60 };
const APPLE_BUTTON = 'تسجيل الدخول باستخدام Apple';

async function submitPhone(phone: string, reply: object) {
  const rendered = await renderScreen(SignInScreen, { user: null, routes: { 'POST /auth/otp': reply } });
  await fillInput('رقم الجوال', phone);
  await pressButton('أرسل الرمز');
  return rendered;
}

test('opens the code screen after sending a code', async () => {
  const { navigationActions } = await submitPhone('0501234567', CHALLENGE);

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ payload: { name: 'Otp', params: CHALLENGE } }]),
  );
});

test('refuses an incomplete number without a request', async () => {
  const { server } = await submitPhone('05012', CHALLENGE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/اكتب رقم جوال صحيح/);
  expect(server.getRequests('POST /auth/otp')).toEqual([]);
});

test("shows the server's refusal beside the field", async () => {
  await submitPhone('0501234567', createProblem(429, 'otp_send_limit'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/طلبت رموزًا كثيرة/);
});

test.each(['أرسل الرمز', APPLE_BUTTON])('disables %s while offline', async (name) => {
  await renderScreen(SignInScreen, { user: null, network: createFakeNetwork({ isOnline: false }) });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test("signs in with Apple's token for the server's nonce", async () => {
  const tokens = { identityToken: 'identity', authorizationCode: 'code' };
  const { server } = await renderScreen(SignInScreen, {
    user: null,
    appleSignIn: createFakeAppleSignIn({ ...tokens, fullName: null }),
    routes: {
      'POST /auth/apple/nonce': { nonce: 'nonce' },
      'POST /auth/apple': { token: 'token', user: createUser() },
      'GET /me': createUser(),
    },
  });

  await pressButton(APPLE_BUTTON);

  await waitFor(() => expect(useSessionStore.getState().session?.token).toBe('token'));
  expect(server.getRequests('POST /auth/apple')[0].body).toEqual({ ...tokens, nonce: 'nonce' });
});

test('hides the Apple button where the phone does not offer it', async () => {
  await renderScreen(SignInScreen, {
    user: null,
    appleSignIn: { ...createFakeAppleSignIn(), isAvailable: false },
  });

  expect(screen.queryByRole('button', { name: APPLE_BUTTON })).toBeNull();
});
