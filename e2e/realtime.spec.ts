import { setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { publishNews } from './support/posts';

test.use({ freshServer: true });

test('F20: news published while the phone was offline appears after it reconnects', async ({
  server,
  openApp,
}) => {
  const admin = await server.createMember({ role: 'admin' });
  const page = await openApp(await server.createMember(), { path: 'news' });
  await expect(page.getByRole('heading', { name: 'ما فيه أخبار بعد' })).toBeVisible();

  await setOffline(page, true);
  await publishNews(admin, { title: 'خبر أثناء الانقطاع' });
  await setOffline(page, false);

  await expect(page.getByRole('button', { name: /خبر أثناء الانقطاع/ })).toHaveCount(1);
});

test('an open screen stays live after the server crashes and restarts', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const page = await openApp(await server.createMember(), { path: 'news' });
  await expect(page.getByRole('heading', { name: 'ما فيه أخبار بعد' })).toBeVisible();

  await server.stop('SIGKILL');
  await server.start();
  await publishNews(admin, { title: 'خبر بعد إعادة التشغيل' });

  await expect(page.getByRole('button', { name: /خبر بعد إعادة التشغيل/ })).toHaveCount(1);
});
