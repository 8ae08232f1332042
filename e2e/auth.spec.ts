import { completeProfile, confirmDialog, signIn, signOut } from './support/accounts';
import { openLink, restartOffline, waitUntilCached } from './support/app';
import { expect, test } from './support/fixtures';
import { submitOccasion } from './support/posts';

const PHONE = '+966501234567';

test.use({ freshServer: true });

test('acceptance 1: a fresh install signs in, sets up a profile and shows an empty Home', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);

  await signIn(page, server, PHONE, '0501234567');
  await completeProfile(page, 'فيصل بن ناصر');

  await expect(page.getByRole('heading', { name: /فيصل/ })).toBeVisible();
  await expect(page.getByText('لا توجد منشورات بعد')).toBeVisible();
  await expect(page.getByText('ما فيه مناسبات قريبة')).toBeVisible();
});

test('F5: a number typed in Arabic digits signs in to the same account', async ({ server, openApp }) => {
  const member = await server.signIn(PHONE);
  await member.api.request('patch', '/me', { body: { displayName: 'ماجد بن فهد', acceptTerms: true } });
  await server.advanceClock(120);
  const page = await openApp(null);

  await signIn(page, server, PHONE, '٠٥٠١٢٣٤٥٦٧');

  await expect(page.getByRole('heading', { name: /ماجد/ })).toBeVisible();
});

test("Apple sign-in starts the profile with Apple's name", async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('button', { name: /Apple/ }).click();

  await expect(page.getByRole('textbox', { name: 'الاسم' })).toHaveValue('سعود بن ناصر');
});

test('a session survives a restart', async ({ server, openApp }) => {
  const page = await openApp(null);
  await signIn(page, server, PHONE);
  await completeProfile(page, 'فيصل بن ناصر');
  await expect(page.getByRole('tablist')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: /فيصل/ })).toBeVisible();
});

test('signing out revokes the session on the server', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member);

  await signOut(page);

  await expect.poll(() => member.api.request('get', '/me').catch((error) => error.status)).toBe(401);
});

test('F22: after a change of member and an offline restart, nothing of the first remains', async ({
  server,
  openApp,
}) => {
  const firstMember = await server.createMember({ displayName: 'تركي الأول' });
  await submitOccasion(firstMember, { title: 'حفل تركي الخاص' });
  const page = await openApp(firstMember, { path: 'my-occasions' });
  await waitUntilCached(page, 'حفل تركي الخاص');
  await openLink(page, 'new-occasion');
  await page.getByRole('textbox').first().fill('مسودة تركي');
  await openLink(page, 'more');

  await signOut(page);
  await signIn(page, server, PHONE);
  await completeProfile(page, 'ماجد الثاني');
  await waitUntilCached(page, '/home');
  await restartOffline(page);

  await expect(page.getByRole('heading', { name: /ماجد/ })).toBeVisible();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toContain('تركي');
  expect(storedData).not.toContain(firstMember.id);
});

test('deleting the account returns to sign-in', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'settings/privacy' });

  await page.getByRole('button', { name: /حذف الحساب/ }).click();
  await confirmDialog(page, 'احذف حسابي');

  await expect(page.getByLabel('رقم الجوال')).toBeVisible();
  await expect(member.api.request('get', '/me')).rejects.toMatchObject({ status: 401 });
});
