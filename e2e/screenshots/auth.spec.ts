import { setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';

const TRIBE = { name: 'قبيلة بني سالم', contactEmail: 'info@example.org', contactPhone: '+966500000000' };

test.use({ freshServer: { environment: { MEMBERSHIP_MODE: 'approval' } } });

test('from sign-in to the pending screen', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  await admin.api.request('put', '/admin/tribe', { body: TRIBE });
  const page = await openApp(null);
  await expect(page.getByText(TRIBE.name)).toBeVisible();
  await captureVariants(page, 'sign-in');

  await page.getByRole('button', { name: 'شروط الاستخدام' }).click();
  await captureVariants(page, 'terms');
  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'سياسة الخصوصية' }).click();
  await capture(page, 'privacy-policy');
  await page.getByRole('button', { name: 'رجوع' }).click();

  await page.getByLabel('رقم الجوال').fill('55 012');
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-invalid');
  await page.getByLabel('رقم الجوال').fill('55 012 3456');
  await setOffline(page, true);
  await capture(page, 'sign-in-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  const codeInput = page.getByRole('textbox', { name: 'رمز التحقق' });
  await codeInput.fill('4827');
  await captureVariants(page, 'otp');
  const code = await server.getOtp('+966550123456');
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'otp-wrong');

  await codeInput.fill(code);
  await page.getByRole('button', { name: 'ابدأ' }).click();
  await capture(page, 'profile-setup-invalid');
  await page.getByRole('textbox', { name: 'الاسم' }).fill('ماجد بن فهد');
  await page.getByRole('switch').click();
  await captureVariants(page, 'profile-setup');

  await page.getByRole('button', { name: 'ابدأ' }).click();
  await expect(page.getByText('طلبك عند المشرفين')).toBeVisible();
  await captureVariants(page, 'pending-approval');
});
