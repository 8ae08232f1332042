import { setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { publishNews, publishOccasion } from '../support/posts';
import { capture, captureVariants } from '../support/screenshots';

test.use({ freshServer: true });

test('the list and its settings', async ({ server, openApp }) => {
  const admin = await server.createMember({ displayName: 'خالد بن سعد', role: 'admin' });
  const member = await server.createMember();
  const page = await openApp(member, { path: 'notifications' });
  await expect(page.getByText('ما فيه إشعارات')).toBeVisible();
  await capture(page, 'empty');

  await publishOccasion(admin, { title: 'زواج نايف بن خالد آل راشد' });
  await page.getByRole('button', { name: 'تحديد الكل كمقروء' }).click();
  await expect.poll(() => member.api.request('get', '/notifications/unread-count')).toEqual({ count: 0 });
  await publishNews(admin, {
    type: 'news',
    title: 'افتتاح ديوانية بني سالم بعد اكتمال ترميمها',
    body: 'مساء الخميس',
  });
  await publishNews(admin, {
    type: 'condolence',
    title: 'عبدالله بن حمد آل مبارك في ذمة الله',
    body: 'الصلاة بعد العصر',
  });
  await expect(page.getByRole('button', { name: /^جديد/ })).toHaveCount(2);
  await setOffline(page, true);
  await capture(page, 'offline');
  await setOffline(page, false);
  await captureVariants(page, 'list');

  await page.getByRole('button', { name: 'إعدادات الإشعارات' }).click();
  await page.getByRole('switch', { name: 'الأخبار' }).click();
  await captureVariants(page, 'settings');
});

test('permission denied', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), {
    path: 'notifications',
    permissions: { notifications: 'denied' },
  });
  await expect(page.getByText('ما فيه إشعارات')).toBeVisible();
  await captureVariants(page, 'permission-denied');
});
