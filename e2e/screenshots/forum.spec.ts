import type { Page } from '@playwright/test';
import { openLink, setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createReply, createTopic, fillThread } from '../support/forum';
import { capture, captureVariants } from '../support/screenshots';

const DEMO_MEMBER_PHONE = '+966500000002';

test.use({ freshServer: true });

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function openThread(page: Page, title: string): Promise<void> {
  await page.getByRole('heading', { name: title }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
}

test('the list and a thread of each kind', async ({ server, openApp }) => {
  await server.runCommand('demo');
  const page = await openApp(await server.signIn(DEMO_MEMBER_PHONE));
  await page.getByRole('button', { name: /مساجلة الشتاء/ }).scrollIntoViewIfNeeded();
  await capture(page, 'home-section');
  await openLink(page, 'topics');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'list-before-vote');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'أيّد، 8');
  await captureVariants(page, 'list');

  await openThread(page, 'وين نسوي');
  await capture(page, 'poll');
  await pressButton(page, 'رجوع');
  await openThread(page, 'له أسنان');
  await pressButton(page, 'جاوب');
  await page.getByLabel('جوابك', { exact: true }).fill('المنشار');
  await pressButton(page, 'أرسل الجواب');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'riddle-wrong-guess');
  await page.getByLabel('جوابك', { exact: true }).fill('مشط');
  await pressButton(page, 'أرسل الجواب');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'riddle-solved');
  await pressButton(page, 'رجوع');
  await openThread(page, 'من يعرف');
  await captureVariants(page, 'question');
  await pressButton(page, 'رجوع');
  await openThread(page, 'مساجلة الشتاء');
  await captureVariants(page, 'poetry');
  await pressButton(page, 'رجوع');
  await capture(page, 'list-end');
  await openThread(page, 'مقترح');
  await capture(page, 'discussion');
  await pressButton(page, 'اقتبس');
  await page.getByRole('textbox').fill('وأنا معك، نبدأ من هالشهر');
  await capture(page, 'quoting');
  await pressButton(page, 'إرسال');
  await expect(page.getByRole('article').last()).toContainText('وأنا معك');
  await expect(page.getByRole('article').last()).toBeInViewport({ ratio: 1 });
  await capture(page, 'reply-sent');
  await page.getByRole('button', { name: 'خيارات الرد' }).last().click();
  await capture(page, 'reply-menu');
  await pressButton(page, 'تعديل الرد');
  await expect(page.getByLabel('نص الرد')).toBeVisible();
  await capture(page, 'reply-edit');
});

test('the empty list, the form and the reputation', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'topics' });
  await expect(page.getByRole('button', { name: 'لغز' })).toBeVisible();
  await capture(page, 'list-empty');
  await pressButton(page, 'موضوع جديد');
  await capture(page, 'form-discussion');
  await pressButton(page, 'استطلاع');
  await pressButton(page, 'أضف خيارًا');
  await captureVariants(page, 'form-poll');
  await pressButton(page, 'لغز');
  await pressButton(page, 'انشر');
  await capture(page, 'form-riddle-invalid');

  await openLink(page, 'reputation');
  await expect(page.getByText('ما جمعت نقاطًا بعد')).toBeVisible();
  await capture(page, 'reputation-empty');
  const topic = await createTopic(member, { title: 'مقترح: صندوق لدعم المتزوجين' });
  await createTopic(member, { title: 'من يعرف قصة بئر الجد راشد؟' });
  const reply = await createReply(member, topic, 'نبدأ من هالشهر');
  await member.api.request('delete', '/replies/{id}', { params: { path: { id: reply.id } } });
  await expect(page.getByText('انحذفت مشاركة')).toBeVisible();
  await captureVariants(page, 'reputation');
  await pressButton(page, 'كيف تُحسب السمعة؟');
  await capture(page, 'reputation-rules');
  await pressButton(page, 'إغلاق');
  await openLink(page, `members/${member.id}`);
  await expect(page.getByRole('button', { name: /^سمعتي/ })).toBeVisible();
  await capture(page, 'profile');
});

test('a long, pinned and locked thread', async ({ server, openApp }) => {
  const admin = await server.createMember({
    role: 'admin',
    displayName: 'عبدالرحمن بن عبدالعزيز الناصر',
    isPlus: true,
  });
  const topic = await createTopic(admin, {
    title: 'iPhone جديد للبيع، '.repeat(4),
    body: 'التفاصيل عند اللجنة. '.repeat(6),
  });
  const replies = await fillThread(server, topic, 30);
  const page = await openApp(admin, { path: `topics/${topic.id}?replyId=${replies[10].id}` });
  await expect(page.getByText('رد رقم 11')).toBeInViewport();
  await capture(page, 'thread-at-reply');

  await admin.api.request('patch', '/admin/topics/{id}', {
    params: { path: { id: topic.id } },
    body: { isPinned: true, isLocked: true },
  });
  await page.getByRole('heading', { name: 'iPhone' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('مثبّت')).toBeVisible();
  await capture(page, 'thread-locked');
  await setOffline(page, true);
  await pressButton(page, 'خيارات أخرى');
  await capture(page, 'admin-menu-offline');
});
