import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createUser } from '../../../dev/testing/accounts';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const NEW_USER = { status: 'incomplete', displayName: '', hasAcceptedTerms: false } as const;
const LONGEST_NAME = `${'م'.repeat(29)}👨‍👩‍👧‍👦`;

async function submitProfile(displayName: string, hasAcceptedTerms = true) {
  const { server } = await renderScreen(ProfileSetupScreen, {
    user: NEW_USER,
    routes: { 'PATCH /me': createUser({ displayName }) },
  });
  await fillInput('الاسم', displayName);
  await fireEvent(screen.getByRole('switch'), 'valueChange', hasAcceptedTerms);
  await pressButton('ابدأ');
  return server;
}

test('F9: a name of 30 graphemes is sent intact', async () => {
  const server = await submitProfile(LONGEST_NAME);

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0]?.body).toEqual({
      displayName: LONGEST_NAME,
      acceptTerms: true,
    }),
  );
});

test('F9: one more letter is a length error', async () => {
  await submitProfile(`م${LONGEST_NAME}`);

  expect(await screen.findByRole('alert')).toHaveTextContent('الحد الأقصى 30 حرفًا');
});

test('a name needs two characters', async () => {
  await submitProfile(' م ');

  expect(await screen.findByRole('alert')).toHaveTextContent('اكتب حرفين على الأقل');
});

test('the terms must be accepted', async () => {
  await submitProfile('فيصل', false);

  expect(await screen.findByRole('alert')).toHaveTextContent(/لازم توافق على الشروط/);
});

test('uploads a picked photo', async () => {
  await renderScreen(ProfileSetupScreen, {
    user: NEW_USER,
    routes: { 'PUT /me/avatar': createUser({ ...NEW_USER, avatarUrl: '/files/avatar.jpg' }) },
  });

  await pressButton('أضف صورة');

  expect(await screen.findByRole('button', { name: 'غيّر الصورة' })).toBeOnTheScreen();
});

test('a denied photo permission links to the settings', async () => {
  const permissions = createFakePermissions({ photos: 'denied' });
  await renderScreen(ProfileSetupScreen, { user: NEW_USER, permissions });

  await pressButton('أضف صورة');
  await pressButton('افتح الإعدادات');

  expect(permissions.settingsOpenCount).toBe(1);
});
