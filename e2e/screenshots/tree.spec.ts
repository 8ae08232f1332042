import { openLink, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { createSampleTree, pickSpreadsheet, TREE_CSV } from '../support/tree';

const RELATIVE_NAMES = [
  'مطلق بن علي',
  'لطيفة بنت عمر',
  'عمر بن مطلق',
  'يوسف بن فهد',
  'هيا بنت محمد',
  'عبدالرحمن بن عبدالعزيز المطلق',
];

test.use({ freshServer: true });

test('a member browses, requests a link and proposes', async ({ server, openApp }) => {
  const tree = await createSampleTree(server);
  await Promise.all(RELATIVE_NAMES.map((name) => tree.createRelative(name, 'المطلق')));
  const page = await openApp(await tree.createRelative('فيصل بن ناصر', 'الناصر'), { path: 'tree' });
  await page.getByRole('button', { name: /عائلة الناصر/ }).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await capture(page, 'own-node');

  await page.getByRole('button', { name: /عائلة المطلق/ }).click();
  await expect(page.getByText('آخرون')).toBeVisible();
  await captureVariants(page, 'tree');
  await page.getByRole('button', { name: 'عرض كل الأعضاء' }).click();
  await captureVariants(page, 'members');
  await page.getByRole('button', { name: 'رجوع' }).click();

  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await page.getByRole('button', { name: 'اقترح تصحيحًا' }).click();
  await page.getByRole('button', { name: 'أرسل الاقتراح' }).click();
  await expect(page.getByText('غيّر الاسم أو مكانه في الشجرة.')).toBeVisible();
  await captureVariants(page, 'proposal');
  await page.getByRole('button', { name: 'فخذ آل حمدان' }).click();
  await page.getByRole('button', { name: /فرع آل غانم/ }).click();
  await page.getByRole('button', { name: /فخذ آل عايد/ }).click();
  await capture(page, 'picker');
  await page.getByRole('button', { name: 'اختر فخذ آل عايد' }).click();
  await page.getByRole('button', { name: 'أرسل الاقتراح' }).click();

  await page.getByRole('button', { name: 'اربطني هنا' }).click();
  await expect(page.getByText('طلب ربطك عند المشرفين')).toBeVisible();
  await capture(page, 'link-pending');
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByRole('button', { name: 'طلباتي' }).click();
  await expect(page.getByText('معتمد', { exact: true })).toBeVisible();
  await captureVariants(page, 'my-requests');
  await page.getByRole('button', { name: 'رجوع' }).click();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'افتح آل ثامر' }).click();
  await capture(page, 'tree-offline');
});

test('an admin imports, edits and reviews', async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  const page = await openApp(admin, { path: 'tree' });
  await expect(page.getByText('الشجرة ما انبنت للحين')).toBeVisible();
  await capture(page, 'tree-empty');
  await page.getByRole('button', { name: 'استيراد وتصدير' }).click();
  await captureVariants(page, 'import');
  await pickSpreadsheet(page, Buffer.from([0xe4, 0xcc, 0xcf]));
  await expect(page.getByText('تعذّر الاستيراد')).toBeVisible();
  await capture(page, 'import-encoding');
  await pickSpreadsheet(page, `${TREE_CSV}آل زايد,,العايض\nآل زايد,#REF!,الطامي\n`);
  await expect(page.getByText('في الملف خطآن')).toBeVisible();
  await capture(page, 'import-errors');
  await pickSpreadsheet(page, TREE_CSV);
  await expect(page.getByText('الملف سليم')).toBeVisible();
  await captureVariants(page, 'import-preview');

  const tree = await createSampleTree(server);
  const member = await server.createMember({ displayName: 'خالد بن سعد' });
  await member.api.request('patch', '/me', { body: { lineage: 'بن سعد بن مبارك بن راشد' } });
  await member.api.request('post', '/tree/link-requests', {
    body: { nodeId: await tree.getNodeId('السعد') },
  });
  const nodeId = await tree.getNodeId('آل مبارك');
  await member.api.request('post', '/tree/proposals', {
    body: { kind: 'addition', nodeId, name: 'الحمد', note: 'مذكورة في مشجّرة الجد مبارك.' },
  });
  await openLink(page, `tree?nodeId=${nodeId}`);
  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await expect(page.getByText('أضف عائلة')).toBeVisible();
  await capture(page, 'admin-menu');
  await page.getByRole('button', { name: 'إلغاء' }).click();
  await openLink(page, 'admin?queue=tree');
  await expect(page.getByText('عائلة الحمد')).toBeVisible();
  await captureVariants(page, 'queue');
});

test('a new member picks a branch', async ({ server, openApp }) => {
  await createSampleTree(server);
  const page = await openApp(await server.signIn('+966550123456'));
  await expect(page.getByText('اختر من الشجرة')).toBeVisible();
  await capture(page, 'setup');
});
