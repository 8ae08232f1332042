import type { Page } from '@playwright/test';

import { completeProfile, confirmDialog, signIn } from './support/accounts';
import { openLink } from './support/app';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { publishOccasion } from './support/posts';

const MESSAGE_TEXT = 'عرض خاص، تواصلوا معي';

test.use({ freshServer: true });

async function createThread(server: DevServer) {
  const admin = await server.createMember({ displayName: 'خالد بن سعد', role: 'admin' });
  const author = await server.createMember({ displayName: 'تركي بن سعود' });
  const reader = await server.createMember();
  const { id } = await publishOccasion(admin, { title: 'زواج نايف بن خالد' });
  const message = await author.api.request('post', '/occasions/{id}/congratulations', {
    params: { path: { id } },
    body: { text: MESSAGE_TEXT },
  });
  return { admin, author, reader, message, path: `occasions/${id}` };
}

async function chooseMessageAction(page: Page, label: string) {
  await page
    .getByRole('button', { name: /تركي بن سعود/ })
    .last()
    .click();
  await page.getByRole('button', { name: label, exact: true }).click();
}

async function chooseMemberAction(page: Page, searchText: string, label: string) {
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill(searchText);
  const menuButtons = page.getByRole('button', { name: 'خيارات أخرى' });
  await expect(menuButtons).toHaveCount(1);
  await menuButtons.click();
  await page.getByRole('button', { name: label }).click();
}

test('an upheld report removes the message from an open thread', async ({ server, openApp }) => {
  const { admin, reader, path } = await createThread(server);
  const adminPage = await openApp(admin, { path: 'admin?queue=reports' });
  const readerPage = await openApp(reader, { path });

  await chooseMessageAction(readerPage, 'إبلاغ');
  await readerPage.getByText('إزعاج أو إعلان').click();
  await readerPage.getByRole('button', { name: 'أرسل البلاغ' }).click();
  await expect(adminPage.getByText(MESSAGE_TEXT)).toBeVisible();
  await adminPage.getByRole('button', { name: 'اقبل البلاغ' }).click();
  await confirmDialog(adminPage, 'اقبل البلاغ');

  await expect(adminPage.getByText('ما فيه بلاغات')).toBeVisible();
  await expect(readerPage.getByText(MESSAGE_TEXT)).toBeHidden();
});

test('a dismissed report leaves the queue and enters the audit log', async ({ server, openApp }) => {
  const { admin, reader, message } = await createThread(server);
  await reader.api.request('post', '/reports', {
    body: { targetType: 'threadMessage', targetId: message.id, reason: 'spam' },
  });
  const page = await openApp(admin, { path: 'admin?queue=reports' });

  await page.getByRole('button', { name: 'تجاهل' }).click();

  await expect(page.getByText('ما فيه بلاغات')).toBeVisible();
  await openLink(page, 'admin/audit-log');
  await expect(page.getByText('تجاهل بلاغ', { exact: true })).toBeVisible();
});

test("a block hides the member's message until it is undone", async ({ server, openApp }) => {
  const { reader, path } = await createThread(server);
  const page = await openApp(reader, { path });

  await chooseMessageAction(page, 'حظر العضو');
  await confirmDialog(page, 'احظر');
  await expect(page.getByText(MESSAGE_TEXT)).toBeHidden();

  await openLink(page, 'settings/blocked');
  await page.getByRole('button', { name: 'إلغاء الحظر' }).click();
  await expect(page.getByText('ما حظرت أحد')).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(page.getByText(MESSAGE_TEXT)).toBeVisible();
});

test("a ban closes the member's open app, and lifting it restores access", async ({ server, openApp }) => {
  const { admin, author } = await createThread(server);
  const memberPage = await openApp(author);
  await memberPage.waitForFunction(() => globalThis.ezwaDevice.push.isRegistered);
  const adminPage = await openApp(admin, { path: 'admin/members' });

  await chooseMemberAction(adminPage, 'تركي', 'إيقاف الحساب');
  await confirmDialog(adminPage, 'إيقاف الحساب');
  await expect(memberPage.getByText('حسابك موقوف')).toBeVisible();

  await expect(adminPage.getByText('موقوف', { exact: true })).toBeVisible();
  await chooseMemberAction(adminPage, 'تركي', 'رفع الإيقاف');
  await expect(memberPage.getByRole('tab', { name: 'الرئيسية' })).toBeVisible();
});

test('an appointed admin gets the admin panel at once', async ({ server, openApp }) => {
  const { admin, author } = await createThread(server);
  const memberPage = await openApp(author, { path: 'more' });
  const adminPage = await openApp(admin, { path: 'admin/members' });

  await chooseMemberAction(adminPage, 'تركي', 'تعيين مشرفًا');
  await confirmDialog(adminPage, 'تعيين مشرفًا');

  await expect(memberPage.getByRole('button', { name: /لوحة الإشراف/ })).toBeVisible();
});

test('a blocked word is refused until an admin removes it', async ({ server, openApp }) => {
  const { admin, author } = await createThread(server);
  const page = await openApp(admin, { path: 'admin/blocked-words' });
  const saveLineage = () => author.api.request('patch', '/me', { body: { lineage: 'بن قرض' } });

  await page.getByRole('textbox').fill('قرض');
  await page.getByRole('button', { name: 'أضف' }).click();
  await expect(page.getByRole('button', { name: 'احذف قرض' })).toBeVisible();
  await expect(saveLineage()).rejects.toMatchObject({ code: 'blocked_word' });

  await page.getByRole('button', { name: 'احذف قرض' }).click();
  await confirmDialog(page, 'اسمح بها');
  await expect(saveLineage).toPass();
});

test("the tribe's name shows on the sign-in screen", async ({ server, openApp }) => {
  const adminPage = await openApp(await server.createMember({ role: 'admin' }), { path: 'admin/tribe' });

  await adminPage.getByRole('textbox', { name: 'اسم القبيلة' }).fill('قبيلة بني سالم');
  await adminPage.getByRole('button', { name: 'حفظ' }).click();
  await expect(adminPage.getByText('تم حفظ بيانات القبيلة')).toBeVisible();

  await expect((await openApp(null)).getByText('قبيلة بني سالم')).toBeVisible();
});

test.describe('with approval of members', () => {
  test.use({ freshServer: { environment: { MEMBERSHIP_MODE: 'approval' } } });

  test('a new member waits until an admin admits them', async ({ server, openApp }) => {
    const adminPage = await openApp(await server.createMember({ role: 'admin' }), { path: 'admin' });
    const memberPage = await openApp(null);
    await signIn(memberPage, server, '+966501234567');
    await completeProfile(memberPage, 'ماجد بن فهد');
    await expect(memberPage.getByText('طلبك عند المشرفين')).toBeVisible();

    await adminPage.getByText('الانضمام').click();
    await adminPage.getByRole('button', { name: 'قبول', exact: true }).click();

    await expect(memberPage.getByRole('heading', { name: /ماجد/ })).toBeVisible();
  });
});
