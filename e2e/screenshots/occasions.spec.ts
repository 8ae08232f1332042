import { openLink, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getTribeDate, pickDate } from '../support/posts';
import { capture, captureVariants } from '../support/screenshots';
import { seedPosts } from './seedPosts';

test.use({ freshServer: true });

test('lists and invitations', async ({ server, browser, openApp }) => {
  const { member, wedding, condolenceOccasion, pendingOccasion, rejectedOccasion } = await seedPosts(
    server,
    browser,
  );
  const page = await openApp(member, { path: 'occasions' });
  await expect(page.getByRole('button', { name: 'مِلكة تركي' })).toBeVisible();
  await captureVariants(page, 'list');
  await page.getByRole('button', { name: 'حفل', exact: true }).click();
  await expect(page.getByText('ما فيه مناسبات من هذا النوع')).toBeVisible();
  await capture(page, 'list-empty');

  await page.getByRole('button', { name: 'مناسباتي' }).click();
  await expect(page.getByText('مرفوضة')).toBeVisible();
  await captureVariants(page, 'mine');

  await openLink(page, `occasions/${wedding.id}`);
  await expect(page.getByText('منك المال ومنها العيال')).toBeVisible();
  await captureVariants(page, 'wedding');

  for (const [name, { id, title }] of Object.entries({
    condolence: condolenceOccasion,
    pending: pendingOccasion,
    rejected: rejectedOccasion,
  })) {
    await openLink(page, `occasions/${id}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(page, name);
  }
});

test('the form', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), {
    path: 'new-occasion',
    permissions: { location: 'denied' },
  });
  await page.getByLabel('العنوان').fill('زواج سلطان بن ماجد');
  await pickDate(page, 'التاريخ', getTribeDate(10));
  await captureVariants(page, 'form');

  await pickDate(page, 'التاريخ', getTribeDate(-1));
  await page.getByRole('button', { name: 'أقرب مدينة' }).click();
  await page.getByRole('button', { name: 'أرسل للاعتماد' }).click();
  await expect(page.getByText('التاريخ لازم يكون اليوم أو بعده')).toBeVisible();
  await capture(page, 'form-invalid');
  await setOffline(page, true);
  await capture(page, 'form-offline');
});

test('the admin panel', async ({ server, browser, openApp }) => {
  const { admin } = await seedPosts(server, browser);
  const page = await openApp(admin, { path: 'admin' });
  await expect(page.getByText('إفطار آل ثامر السنوي')).toBeVisible();
  await captureVariants(page, 'admin-queue');

  await page.getByRole('button', { name: 'رفض', exact: true }).first().click();
  await captureVariants(page, 'admin-reject');
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByRole('button', { name: 'أدوات الإشراف' }).click();
  await captureVariants(page, 'admin-tools');
});
