import { openLink } from '../support/app';
import { expect, test } from '../support/fixtures';
import { publishOccasion } from '../support/posts';
import { capture, captureVariants } from '../support/screenshots';

test.use({ freshServer: { environment: { MEMBERSHIP_MODE: 'approval' } } });

test('reporting, the queues and the admin tools', async ({ server, openApp }) => {
  const admin = await server.createMember({ displayName: 'خالد بن سعد', role: 'admin' });
  const author = await server.createMember({ displayName: 'تركي بن سعود' });
  const applicant = await server.signIn('+966501234567');
  await applicant.api.request('patch', '/me', {
    body: { displayName: 'ماجد بن فهد', lineage: 'بن فهد بن غانم آل عايد', acceptTerms: true },
  });
  const { id } = await publishOccasion(admin, { title: 'زواج نايف بن خالد آل راشد' });
  await author.api.request('post', '/occasions/{id}/congratulations', {
    params: { path: { id } },
    body: { text: 'قروض فورية بدون كفيل، تواصلوا معي على الخاص' },
  });
  const authorPage = await openApp(author);
  const page = await openApp(admin, { path: `occasions/${id}` });

  await page
    .getByRole('button', { name: /تركي بن سعود/ })
    .last()
    .click();
  await capture(page, 'message-menu');
  await page.getByRole('button', { name: 'إبلاغ' }).click();
  await page.getByText('إزعاج أو إعلان').click();
  await page.getByRole('textbox', { name: /تفاصيل/ }).fill('ينشر نفس الإعلان في كل مناسبة');
  await captureVariants(page, 'report-sheet');
  await page.getByRole('button', { name: 'أرسل البلاغ' }).click();
  await expect(page.getByText('وصل بلاغك للمشرفين')).toBeVisible();
  await expect(page.getByText('وصل بلاغك للمشرفين')).toBeHidden();

  await openLink(page, 'admin?queue=reports');
  await expect(page.getByRole('button', { name: 'اقبل البلاغ' })).toBeVisible();
  await captureVariants(page, 'reports');
  await page.getByText('الانضمام').click();
  await expect(page.getByRole('button', { name: 'قبول', exact: true })).toBeVisible();
  await captureVariants(page, 'admission');

  await admin.api.request('put', '/admin/members/{id}/ban', { params: { path: { id: author.id } } });
  await expect(authorPage.getByText('حسابك موقوف')).toBeVisible();
  await capture(authorPage, 'banned');
  await openLink(page, 'admin/members');
  await expect(page.getByText('موقوف', { exact: true })).toBeVisible();
  await captureVariants(page, 'members');

  for (const word of ['قروض فورية', 'بدون كفيل']) {
    await admin.api.request('post', '/admin/blocked-words', { body: { word } });
  }
  await openLink(page, 'admin/blocked-words');
  await expect(page.getByRole('button', { name: 'احذف بدون كفيل' })).toBeVisible();
  await captureVariants(page, 'blocked-words');

  await openLink(page, 'admin/audit-log');
  await expect(page.getByText('اعتماد مناسبة')).toBeVisible();
  await captureVariants(page, 'audit-log');
  await openLink(page, 'admin/tribe');
  await captureVariants(page, 'tribe');
});
