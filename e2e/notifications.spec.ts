import { completeProfile, signIn, signOut } from './support/accounts';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { publishNews, publishOccasion } from './support/posts';

const WEDDING_TITLE = 'زواج نايف بن خالد';

test.use({ freshServer: true });

async function createWedding(server: DevServer) {
  const member = await server.createMember();
  const admin = await server.createMember({ role: 'admin' });
  const occasion = await publishOccasion(admin, { title: WEDDING_TITLE });
  return { admin, member, target: { targetType: 'occasion', targetId: occasion.id } };
}

test('the bell counts a new notification, and opening it clears the count', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const page = await openApp(await server.createMember());
  await expect(page.getByRole('button', { name: 'الإشعارات', exact: true })).toBeVisible();

  await publishNews(admin, { type: 'news', title: 'افتتاح الديوانية', body: 'مساء الخميس' });
  await page.getByRole('button', { name: 'الإشعارات، 1' }).click();
  await page.getByRole('button', { name: /جديد.*افتتاح الديوانية/ }).click();

  await expect(page.getByRole('heading', { name: 'افتتاح الديوانية' })).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(page.getByRole('button', { name: 'الإشعارات', exact: true })).toBeVisible();
});

test('a phone without remote push shows a notification from the socket', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const page = await openApp(await server.createMember());
  await page.waitForFunction(() => globalThis.ezwaDevice.push.isRegistered);

  const news = await publishNews(admin, {
    type: 'condolence',
    title: 'في ذمة الله',
    body: 'الصلاة بعد العصر',
  });

  await expect
    .poll(() => page.evaluate(() => globalThis.ezwaDevice.push.shownNotifications))
    .toMatchObject([{ payload: { targetType: 'news', targetId: news.id } }]);
});

test('signing out unregisters the device', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember());
  await page.waitForFunction(() => globalThis.ezwaDevice.push.isRegistered);

  await signOut(page);

  await expect.poll(() => page.evaluate(() => globalThis.ezwaDevice.push.isRegistered)).toBe(false);
});

test('F21: a tap that launches the app opens its target once, above Home', async ({ server, openApp }) => {
  const { member, target } = await createWedding(server);

  const page = await openApp(member, { pushPayload: target, keychainDelayMs: 2000 });

  await expect(page.getByRole('heading', { name: WEDDING_TITLE })).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(page.getByRole('tab', { name: 'الرئيسية', selected: true })).toBeVisible();
});

test('F21: the next normal launch opens Home', async ({ server, openApp }) => {
  const { member, target } = await createWedding(server);
  const page = await openApp(member, { pushPayload: target });
  await expect(page.getByRole('heading', { name: WEDDING_TITLE })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: new RegExp(WEDDING_TITLE) })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'الرئيسية', selected: true })).toBeVisible();
});

test('a shared link opens its target after sign-in and profile setup', async ({ server, openApp }) => {
  const { target } = await createWedding(server);
  const page = await openApp(null, { initialUrl: `${server.url}/app/occasions/${target.targetId}` });

  await signIn(page, server, '+966501234567');
  await completeProfile(page, 'ماجد بن فهد');

  await expect(page.getByRole('heading', { name: WEDDING_TITLE })).toBeVisible();
});

test('a deleted target says that it is no longer available', async ({ server, openApp }) => {
  const { admin, member, target } = await createWedding(server);
  await admin.api.request('delete', '/occasions/{id}', { params: { path: { id: target.targetId } } });

  const page = await openApp(member, { pushPayload: target });

  await expect(page.getByRole('heading', { name: 'المحتوى غير متاح' })).toBeVisible();
});
