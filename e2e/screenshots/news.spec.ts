import { openLink, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { seedPosts } from './seedPosts';

test.use({ freshServer: true });

test('the states of the list', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'news' });
  await expect(page.getByRole('heading', { name: 'ما فيه أخبار بعد' })).toBeVisible();
  await capture(page, 'list-empty');

  await server.stop();
  await page.getByRole('tab', { name: 'الوفيات' }).click();
  await capture(page, 'list-loading');
  await expect(page.getByText('تعذّر التحميل')).toBeVisible();
  await capture(page, 'list-error');
  await setOffline(page, true);
  await capture(page, 'list-offline');
});

test('reading news and a condolence', async ({ server, browser, openApp }) => {
  const { member, article, condolence } = await seedPosts(server, browser);
  const page = await openApp(member, { path: 'news' });
  await expect(page.getByRole('button', { name: 'المخيم الشتوي' })).toBeVisible();
  await captureVariants(page, 'list');

  await page.getByRole('button', { name: article.title }).click();
  await captureVariants(page, 'article');
  await page.getByRole('button', { name: 'افتح الصورة 1 من 2' }).click();
  await capture(page, 'image-viewer');
  await page.getByRole('button', { name: 'إغلاق' }).click();

  await openLink(page, `news/${condolence.id}`);
  await expect(page.getByText('أحسن الله عزاءكم وجبر مصابكم')).toBeVisible();
  await captureVariants(page, 'condolence');
  await setOffline(page, true);
  await capture(page, 'condolence-offline');
});

test('composing and deleting', async ({ server, browser, openApp }) => {
  const { admin, article } = await seedPosts(server, browser);
  const page = await openApp(admin, { path: 'admin', permissions: { photos: 'denied' } });
  await page.getByRole('button', { name: 'أعلن وفاة' }).click();
  await captureVariants(page, 'compose-condolence');
  await page.getByRole('tab', { name: 'خبر', exact: true }).click();
  await page.getByRole('button', { name: 'أضف صورًا' }).click();
  await page.getByRole('button', { name: 'انشر', exact: true }).click();
  await expect(page.getByText('الصور غير مسموحة')).toBeVisible();
  await capture(page, 'compose-invalid');

  await openLink(page, `news/${article.id}`);
  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await capture(page, 'admin-menu');
  await page.getByRole('button', { name: 'حذف الخبر' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'delete-dialog');
  await page.getByRole('button', { name: 'إلغاء' }).click();
  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await page.getByRole('button', { name: 'تعديل الخبر' }).click();
  await expect(page.getByRole('button', { name: 'احذف الصورة 1' })).toBeVisible();
  await captureVariants(page, 'edit');
});
