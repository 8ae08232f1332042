import type { Page } from '@playwright/test';

import type { DevServer } from './DevServer';

/** Signs in from the sign-in screen. `typedPhone` is what the member types for the E.164 `phone`. */
export async function signIn(
  page: Page,
  server: DevServer,
  phone: string,
  typedPhone = phone,
): Promise<void> {
  await page.getByLabel('رقم الجوال').fill(typedPhone);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  const codeInput = page.getByRole('textbox', { name: 'رمز التحقق' });
  await codeInput.waitFor();
  await codeInput.fill(await server.getOtp(phone));
}

export async function completeProfile(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'الاسم' }).fill(displayName);
  await page.getByRole('switch', { name: /أوافق/ }).click();
  await page.getByRole('button', { name: 'ابدأ' }).click();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'المزيد' }).click();
  await page.getByRole('button', { name: 'تسجيل الخروج' }).click();
  await confirmDialog(page, 'تسجيل الخروج');
}

export async function confirmDialog(page: Page, confirmLabel: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: confirmLabel, exact: true }).click();
}
