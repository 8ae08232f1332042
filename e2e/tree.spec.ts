import { expect, test } from './support/fixtures';
import { createSampleTree, pickSpreadsheet, TREE_CSV } from './support/tree';

test.use({ freshServer: true });

test('an admin previews a spreadsheet and imports it', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember({ role: 'admin' }), { path: 'tree' });
  await page.getByRole('button', { name: 'استيراد وتصدير' }).click();

  await pickSpreadsheet(page, TREE_CSV);
  await page.getByRole('button', { name: 'أضف إلى الشجرة' }).click();
  await page.getByRole('button', { name: 'افتح الشجرة' }).click();

  await expect(page.getByRole('button', { name: /فرع آل غانم/ })).toBeVisible();
});

test('an approved link shows on the open tree', async ({ server, openApp }) => {
  const tree = await createSampleTree(server);
  const page = await openApp(await server.createMember(), {
    path: `tree?nodeId=${await tree.getNodeId('الفهد')}`,
  });
  const adminPage = await openApp(tree.admin, { path: 'admin?queue=tree' });

  await page.getByRole('button', { name: 'اربطني هنا' }).click();
  await adminPage.getByRole('button', { name: 'اعتماد' }).click();

  await expect(page.getByRole('button', { name: 'عائلة الفهد، عضو واحد، أنت هنا' })).toBeVisible();
});

test('the branch picked in profile setup reaches the admin queue', async ({ server, openApp }) => {
  const { admin } = await createSampleTree(server);
  const page = await openApp(await server.signIn('+966550123456'));

  await page.getByRole('textbox', { name: 'الاسم' }).fill('ماجد بن فهد');
  await page.getByRole('button', { name: 'اختر من الشجرة' }).click();
  await page.getByRole('button', { name: /فرع آل غانم/ }).click();
  await page.getByRole('button', { name: 'اختر فرع آل غانم' }).click();
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'ابدأ' }).click();

  await expect(page.getByText('وصل طلب الربط للمشرفين')).toBeVisible();
  const { items } = await admin.api.request('get', '/admin/tree/requests');
  expect(items.map((request) => request.path.at(-1)?.name)).toEqual(['آل غانم']);
});

test('an admin moves a family to another sub-clan', async ({ server, openApp }) => {
  const tree = await createSampleTree(server);
  const page = await openApp(tree.admin, { path: `tree?nodeId=${await tree.getNodeId('المطلق')}` });

  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await page.getByRole('button', { name: 'تعديل أو نقل' }).click();
  await expect(page.getByRole('textbox', { name: 'الاسم' })).toHaveValue('المطلق');
  await page.getByRole('button', { name: 'فخذ آل حمدان' }).click();
  await page.getByRole('button', { name: /فرع آل غانم/ }).click();
  await page.getByRole('button', { name: /فخذ آل عايد/ }).click();
  await page.getByRole('button', { name: 'اختر فخذ آل عايد' }).click();
  await page.getByRole('button', { name: 'حفظ' }).click();

  await expect(page.getByText('بني سالم › آل غانم › آل عايد')).toBeVisible();
});

test('a tree of 20,000 nodes opens on a distant family and renders few rows', async ({ server, openApp }) => {
  test.slow();
  const rows = Array.from({ length: 20_000 }, (_, index) => `ب${index % 5},ف${index % 40},ع${index}`);
  const tree = await createSampleTree(server, ['الفرع,الفخذ,العائلة', ...rows].join('\n'));

  const page = await openApp(tree.admin, { path: `tree?nodeId=${await tree.getNodeId('ع9999')}` });

  await expect(page.getByRole('button', { name: /عائلة ع9999/ })).toBeInViewport();
  expect(await page.getByRole('button', { name: /^عائلة/ }).count()).toBeLessThan(60);
});

test('a member finds a relative from Home and follows them', async ({ server, openApp }) => {
  const tree = await createSampleTree(server);
  await tree.createRelative('إبراهيم بن مطلق', 'المطلق');
  const page = await openApp(await tree.createRelative('فيصل بن ناصر', 'الناصر'));

  await page.getByRole('button', { name: 'بحث' }).click();
  await page.getByRole('searchbox').fill('ابراهيم');
  await page.getByRole('button', { name: /إبراهيم بن مطلق/ }).click();
  await page.getByRole('button', { name: 'تابِع إبراهيم بن مطلق' }).click();

  await expect(page.getByText('تلتقون في فخذ آل حمدان')).toBeVisible();
  await expect(page.getByRole('button', { name: 'المتابِعون، 1' })).toBeVisible();
});
