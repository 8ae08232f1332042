import { openLink } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { createSampleTree } from '../support/tree';

test.use({ freshServer: true });

test('profiles and followers', async ({ server, openApp }) => {
  const tree = await createSampleTree(server);
  const viewer = await tree.createRelative('فيصل بن ناصر', 'الناصر');
  const relative = await tree.createRelative('ماجد بن فهد', 'السعد');
  const params = { path: { id: relative.id } };
  await relative.api.request('patch', '/me', { body: { lineage: 'بن فهد بن سعد بن مبارك' } });
  await relative.api.request('put', '/users/{id}/follow', { params: { path: { id: viewer.id } } });
  for (const displayName of ['نورة بنت عبدالعزيز', 'تركي بن سعود']) {
    const follower = await server.createMember({ displayName, isPlus: true });
    await follower.api.request('put', '/users/{id}/follow', { params });
  }

  const page = await openApp(viewer, { path: `members/${relative.id}` });
  await expect(page.getByText('تلتقون في فرع آل راشد')).toBeVisible();
  await captureVariants(page, 'profile');
  await page.getByRole('button', { name: /المتابِعون/ }).click();
  await page.getByRole('button', { name: 'تابِع تركي بن سعود' }).click();
  await capture(page, 'followers');
  await openLink(page, `members/${viewer.id}`);
  await expect(page.getByText('الناصر', { exact: true })).toBeVisible();
  await capture(page, 'own-profile');
  await viewer.api.request('put', '/users/{id}/block', { params });
  await openLink(page, `members/${relative.id}`);
  await expect(page.getByRole('button', { name: 'إلغاء الحظر' })).toBeVisible();
  await capture(page, 'blocked');
});

test('search', async ({ server, openApp }) => {
  await server.runCommand('demo');
  const page = await openApp(await server.createMember(), { path: 'search' });
  await expect(page.getByText('وش تدوّر عليه؟')).toBeVisible();
  await capture(page, 'search-start');
  await page.getByRole('searchbox').fill('غانم');
  await expect(page.getByText('فرع آل غانم')).toBeVisible();
  await captureVariants(page, 'search');
  await page.getByRole('searchbox').fill('نورا');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'search-approximate');
  await page.getByRole('searchbox').fill('قحطان');
  await expect(page.getByText('ما لقينا نتائج')).toBeVisible();
  await capture(page, 'search-empty');
});
