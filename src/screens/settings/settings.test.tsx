import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLinks } from '../../../dev/fakes/fakeLinks';
import { TRIBE } from '../../../dev/testing/accounts';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { createProblem, failNetwork } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSessionStore } from '../../store/session';
import { ContactScreen } from './ContactScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';

test('a refused profile shows the reason and keeps the text', async () => {
  await renderScreen(EditProfileScreen, {
    routes: { 'PATCH /me': createProblem(422, 'blocked_word', { field: 'lineage' }) },
  });

  await fillInput('النسب', 'بن ناصر');
  await pressButton('حفظ');

  expect(await screen.findByRole('alert')).toHaveTextContent(/كلمة غير مسموحة/);
  expect(screen.getByLabelText('النسب')).toHaveDisplayValue('بن ناصر');
});

test('tree visibility returns to off when saving fails', async () => {
  await renderScreen(PrivacyScreen, { routes: { 'PATCH /me': failNetwork } });

  await fireEvent(screen.getByRole('switch'), 'valueChange', true);

  await screen.findByText(/ما قدرنا نتصل/);
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

test('the last admin keeps their session when deletion is refused', async () => {
  await renderScreen(PrivacyScreen, { routes: { 'DELETE /me': createProblem(409, 'last_admin') } });

  await pressButton(/حذف الحساب/);
  await pressButton('احذف حسابي');

  await screen.findByText(/لازم يبقى مشرف واحد/);
  expect(useSessionStore.getState().session).not.toBeNull();
});

test("the contact screen calls the tribe's number", async () => {
  const links = createFakeLinks();
  await renderScreen(ContactScreen, { links });

  await pressButton(/اتصل بالمشرفين/);

  expect(links.openedUrls).toEqual([`tel:${TRIBE.contactPhone}`]);
});

test('the contact screen says when the tribe has no contact details', async () => {
  await renderScreen(ContactScreen, {
    routes: { 'GET /tribe': { ...TRIBE, contactEmail: '', contactPhone: '' } },
  });

  expect(await screen.findByText('ما فيه وسيلة تواصل بعد')).toBeOnTheScreen();
});
