import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/services/api/types';
import type { DevServer, Member } from './DevServer';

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

/** Submits a wedding as `member`, and returns it approved. */
export async function publishWedding(
  admin: Member,
  member: Member,
  title: string,
): Promise<Schemas['Occasion']> {
  const occasion = await member.api.request('post', '/occasions', {
    body: {
      type: 'wedding',
      title,
      date: `${new Date().getFullYear() + 1}-03-05`,
      city: 'الرياض',
      hosts: 'خالد بن سعد',
    },
  });
  await admin.api.request('post', '/admin/occasions/{id}/approve', { params: { path: { id: occasion.id } } });
  return occasion;
}
