import { openLink, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';

test.use({ freshServer: true });

test('More and its screens', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin', isPlus: true });
  const other = await server.createMember({ displayName: 'عبدالرحمن بن عبدالعزيز الحمدان' });
  await admin.api.request('patch', '/me', { body: { lineage: 'بن ناصر بن عبدالله آل حمدان' } });
  await admin.api.request('put', '/admin/tribe', {
    body: { name: 'قبيلة بني سالم', contactEmail: 'info@example.org', contactPhone: '+966500000000' },
  });
  await other.api.request('post', '/reports', {
    body: { targetType: 'user', targetId: admin.id, reason: 'other' },
  });
  const page = await openApp(admin, { path: 'more' });
  await expect(page.getByText('بن ناصر بن عبدالله آل حمدان')).toBeVisible();
  await captureVariants(page, 'more');

  await page.getByRole('button', { name: 'تسجيل الخروج' }).click();
  await capture(page, 'sign-out');
  await page.getByRole('button', { name: 'إلغاء' }).click();

  await openLink(page, 'settings');
  await captureVariants(page, 'settings');
  await openLink(page, 'settings/profile');
  await captureVariants(page, 'edit-profile');
  await openLink(page, 'settings/contact');
  await captureVariants(page, 'contact');

  await openLink(page, 'settings/blocked');
  await expect(page.getByText('ما حظرت أحد')).toBeVisible();
  await capture(page, 'blocked-members-empty');
  await admin.api.request('put', '/users/{id}/block', { params: { path: { id: other.id } } });
  await openLink(page, 'more');
  await openLink(page, 'settings/blocked');
  await expect(page.getByRole('button', { name: 'إلغاء الحظر' })).toBeVisible();
  await captureVariants(page, 'blocked-members');

  await openLink(page, 'no-such-screen');
  await capture(page, 'link-unavailable');

  await openLink(page, 'settings/privacy');
  await captureVariants(page, 'privacy');
  await page.getByRole('button', { name: /حذف الحساب/ }).click();
  await capture(page, 'delete-account');
  await page.getByRole('button', { name: 'إلغاء', exact: true }).click();
  await setOffline(page, true);
  await capture(page, 'privacy-offline');
});
