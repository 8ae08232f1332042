import { restartOffline, setOffline, waitUntilCached } from './support/app';
import { expect, test } from './support/fixtures';
import { publishNews } from './support/posts';

const OFFLINE_TITLE = 'لا يوجد اتصال بالإنترنت';

test('a condolence that an admin publishes appears on an open Home', async ({ server, openApp }) => {
  const home = await openApp(await server.createMember());
  await expect(home.getByRole('heading', { name: 'مناسبات قادمة' })).toBeVisible();
  const admin = await openApp(await server.createMember({ role: 'admin' }), { path: 'admin' });

  await admin.getByRole('button', { name: 'أعلن وفاة' }).click();
  await admin.getByLabel('اسم المتوفى').fill('عبدالله بن حمد آل مبارك');
  await admin.getByRole('button', { name: 'بعد العصر' }).click();
  await admin.getByLabel('الجامع').fill('جامع الرحمة');
  await admin.getByRole('button', { name: 'انشر', exact: true }).click();

  await expect(home.getByText('عبدالله بن حمد آل مبارك في ذمة الله')).toBeVisible();
  await expect(home.getByText('الصلاة بعد العصر، جامع الرحمة')).toBeVisible();
});

test('a correction reaches an open condolence', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const { id } = await publishNews(admin, {
    type: 'condolence',
    condolence: { deceasedName: 'حمد بن سالم', cemetery: 'مقبرة الروضة' },
  });
  const reader = await openApp(await server.createMember(), { path: `news/${id}` });
  await expect(reader.getByText('مقبرة الروضة')).toBeVisible();
  const editor = await openApp(admin, { path: `news/${id}` });

  await editor.getByRole('button', { name: 'خيارات أخرى' }).click();
  await editor.getByRole('button', { name: 'تعديل الخبر' }).click();
  await editor.getByLabel('المقبرة').fill('مقبرة النسيم');
  await editor.getByRole('button', { name: 'حفظ' }).click();

  await expect(reader.getByText('مقبرة النسيم')).toBeVisible();
  await expect(editor.getByRole('heading', { name: 'خبر وفاة' })).toBeVisible();
});

test('leaving an unsaved correction asks first', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const page = await openApp(admin, { path: `news/${(await publishNews(admin)).id}` });
  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await page.getByRole('button', { name: 'تعديل الخبر' }).click();
  await page.getByLabel('العنوان').fill('عنوان جديد');

  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'كمّل التعديل' }).click();

  await expect(page.getByLabel('العنوان')).toHaveValue('عنوان جديد');
});

test('an open article becomes unavailable when it is deleted', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const { id, title } = await publishNews(admin);
  const page = await openApp(await server.createMember(), { path: `news/${id}` });
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await admin.api.request('delete', '/news/{id}', { params: { path: { id } } });

  await expect(page.getByText('المحتوى غير متاح')).toBeVisible();
});

test('acceptance 12: airplane mode on Home shows the cached news under an offline banner', async ({
  server,
  openApp,
}) => {
  const { title } = await publishNews(await server.createMember({ role: 'admin' }), {
    title: 'موعد المخيم الشتوي',
  });
  const page = await openApp(await server.createMember());
  await expect(page.getByText(title)).toBeVisible();

  await setOffline(page, true);

  await expect(page.getByRole('alert')).toContainText(OFFLINE_TITLE);
  await expect(page.getByText(title)).toBeVisible();
});

test('acceptance 12: a cold start in airplane mode shows the cached Home and opens its news', async ({
  server,
  openApp,
}) => {
  const { title, body } = await publishNews(await server.createMember({ role: 'admin' }), {
    title: 'جائزة التفوق العلمي',
  });
  const page = await openApp(await server.createMember());
  await waitUntilCached(page, title);

  await restartOffline(page);

  await expect(page.getByRole('alert')).toContainText(OFFLINE_TITLE);
  await page.getByText(title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText(body).filter({ visible: true })).toBeVisible();
});
