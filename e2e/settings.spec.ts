import { expect, test } from './support/fixtures';

test('a new name shows on the More tab', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'more' });
  await page.getByRole('button', { name: /^الإعدادات/ }).click();
  await page.getByRole('button', { name: /تعديل الملف الشخصي/ }).click();

  await page.getByRole('textbox', { name: 'الاسم' }).fill('أبو مشعل');
  await page.getByRole('button', { name: 'حفظ' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();

  await expect(page.getByRole('button', { name: 'ملفي الشخصي' })).toContainText('أبو مشعل');
});

test('a picked photo becomes the avatar', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'settings/profile' });
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'أضف صورة' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'avatar.png', mimeType: 'image/png', buffer: await page.screenshot() });

  await expect(page.getByRole('button', { name: 'غيّر الصورة' })).toBeVisible();
  expect((await member.api.request('get', '/me')).avatarUrl).not.toBeNull();
});

test('the language applies at once, survives a restart and reaches the account', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'settings' });

  await page.getByText('English').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect.poll(async () => (await member.api.request('get', '/me')).language).toBe('en');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a member chooses to appear in the tree', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'settings/privacy' });

  await page.getByRole('switch').click();

  await expect.poll(async () => (await member.api.request('get', '/me')).showInTree).toBe(true);
});
