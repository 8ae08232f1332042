import type { Locator, Page } from '@playwright/test';
import { openLink, restartOffline, waitUntilCached } from './support/app';
import { expect, test } from './support/fixtures';
import { createReply, createTopic, fillThread } from './support/forum';

const POLL = { kind: 'poll' as const, title: 'وين الاجتماع؟', options: ['الديوانية', 'المخيم'] };

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getReply(page: Page, body: string): Locator {
  return page.getByRole('article').filter({ has: page.getByText(new RegExp(`${body}$`)) });
}

async function sendReply(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox').fill(body);
  await getButton(page, 'إرسال').click();
}

test.describe('on a server of its own', () => {
  test.use({ freshServer: true });

  test('acceptance 8: a closed poll rejects a vote and shows its results', async ({ server, openApp }) => {
    const author = await server.createMember();
    const poll = await createTopic(author, POLL);
    await author.api.request('post', '/topics/{id}/votes', {
      params: { path: { id: poll.id } },
      body: { optionId: poll.options[0].id },
    });
    const page = await openApp(await server.createMember(), { path: `topics/${poll.id}` });
    await expect(page.getByText('ما فيه ردود بعد')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await server.advanceClock(4 * 24 * 60 * 60);

    await page.getByRole('radio', { name: 'المخيم' }).click();

    await expect(page.getByText('أُغلق الاستطلاع وما عاد يقبل أصوات.')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'الديوانية، 100%' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'المخيم، 0%' })).not.toBeChecked();
  });

  test('a member publishes a poll from the empty Home, and another votes in it', async ({
    server,
    openApp,
  }) => {
    const authorPage = await openApp(await server.createMember());
    const voterPage = await openApp(await server.createMember(), { path: 'topics' });
    await getButton(authorPage, 'اكتب أول موضوع').click();
    await getButton(authorPage, 'استطلاع').click();
    await authorPage.getByLabel('سؤال الاستطلاع').fill(POLL.title);
    await authorPage.getByLabel('الخيار 1').fill(POLL.options[0]);
    await authorPage.getByLabel('الخيار 2').fill(POLL.options[1]);
    await getButton(authorPage, 'انشر').click();

    await voterPage.getByRole('radio', { name: 'المخيم', exact: true }).click();

    await expect(voterPage.getByRole('radio', { name: 'المخيم، 100%' })).toBeChecked();
    await expect(authorPage.getByRole('radio', { name: 'المخيم، 100%' })).toBeVisible();
  });

  test('F2: a title that starts with a Latin word still reads from the right', async ({
    server,
    openApp,
  }) => {
    const member = await server.createMember();
    await createTopic(member, { title: 'iPhone جديد للبيع' });
    await createTopic(member, { title: 'مجلس الجمعة' });
    const page = await openApp(member, { path: 'topics' });

    const getRightEdge = (word: string): Promise<number> =>
      page.getByRole('heading', { name: word }).evaluate((heading, text) => {
        const range = document.createRange();
        const start = (heading.textContent ?? '').indexOf(text);
        range.setStart(heading.firstChild as Node, start);
        range.setEnd(heading.firstChild as Node, start + text.length);
        return Math.round(range.getBoundingClientRect().right);
      }, word);

    await expect.poll(async () => (await getRightEdge('iPhone')) - (await getRightEdge('مجلس'))).toBe(0);
    expect(await getRightEdge('iPhone')).toBeGreaterThan(await getRightEdge('جديد'));
  });
});

test('acceptance 10: the push of a reply opens the closed app at that reply', async ({ server, openApp }) => {
  const author = await server.createMember();
  const topic = await createTopic(author);
  await fillThread(server, topic, 30);
  await author.api.request('put', '/me/push-token', { body: { token: author.id, platform: 'ios' } });
  const reply = await createReply(await server.createMember(), topic, 'موعدنا بعد العشاء');
  const findPush = async () => {
    const pushes: { items: { targetType: string; targetId: string; itemId: string }[] | null } = await (
      await fetch(`${server.url}/dev/pushes`)
    ).json();
    return pushes.items?.find((push) => push.itemId === reply.id);
  };
  await expect.poll(findPush).toBeDefined();

  const page = await openApp(author, { pushPayload: await findPush() });

  await expect(getReply(page, 'موعدنا بعد العشاء')).toBeInViewport({ ratio: 1 });
});

test('F21: a topic opens once after a slow session restore, and only on that launch', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const topic = await createTopic(member);
  const homeTab = { name: 'الرئيسية', selected: true };

  const page = await openApp(member, {
    pushPayload: { targetType: 'topic', targetId: topic.id },
    keychainDelayMs: 2000,
  });

  await expect(page.getByRole('heading', { name: topic.title })).toBeVisible();
  await getButton(page, 'رجوع').click();
  await expect(page.getByRole('tab', homeTab)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', homeTab)).toBeVisible();
});

test('F10: a name with a bidi override is isolated in the notification of its reply', async ({
  server,
  openApp,
}) => {
  const [author, replier] = await Promise.all([server.createMember(), server.createMember()]);
  await replier.api.request('patch', '/me', { body: { displayName: 'زائر\u202Eabc' } });
  await createReply(replier, await createTopic(author), 'تم');

  const page = await openApp(author, { path: 'notifications' });

  await expect(page.getByText('ردّ جديد من \u2068زائرabc\u2069 على موضوعك')).toBeVisible();
});

test('a reply with a quote reaches an open thread', async ({ server, openApp }) => {
  const [author, replier] = await Promise.all([server.createMember(), server.createMember()]);
  const topic = await createTopic(author);
  await createReply(author, topic, 'الجمعة أنسب');
  const [authorPage, replierPage] = await Promise.all(
    [author, replier].map((member) => openApp(member, { path: `topics/${topic.id}` })),
  );
  await expect(getReply(authorPage, 'الجمعة أنسب')).toBeVisible();

  await getButton(replierPage, 'اقتبس').click();
  await sendReply(replierPage, 'صدقت');

  await expect(getReply(authorPage, 'صدقت')).toContainText('الجمعة أنسب');
});

test('a reply draft and its quote survive a restart offline', async ({ server, openApp }) => {
  const member = await server.createMember();
  const topic = await createTopic(member, { title: 'موضوع المسودة' });
  await createReply(member, topic, 'الجمعة أنسب');
  const page = await openApp(member, { path: `topics/${topic.id}` });
  await getButton(page, 'اقتبس').click();
  await page.getByRole('textbox').fill('أنا معكم');
  await waitUntilCached(page, 'الجمعة أنسب');

  await restartOffline(page);
  await openLink(page, `topics/${topic.id}`);

  await expect(page.getByRole('textbox')).toHaveValue('أنا معكم');
  await expect(getButton(page, 'إرسال')).toBeDisabled();
  await expect(getButton(page, 'أزل الاقتباس')).toBeVisible();
});

test('a topic draft survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'topics' });
  await getButton(page, 'موضوع جديد').click();
  await getButton(page, 'لغز').click();
  await page.getByLabel('الحل', { exact: true }).fill('المشط');

  await page.reload();
  await openLink(page, 'topics');
  await getButton(page, 'موضوع جديد').click();

  await expect(page.getByLabel('الحل', { exact: true })).toHaveValue('المشط');
});

test('a long thread jumps to its latest reply', async ({ server, openApp }) => {
  const member = await server.createMember();
  const topic = await createTopic(member);
  await fillThread(server, topic, 45);
  const page = await openApp(member, { path: `topics/${topic.id}` });

  await getButton(page, 'الأحدث').click();

  await expect(getReply(page, 'رد رقم 45')).toBeInViewport();
});

test("a member's reply to a long thread is shown to them", async ({ server, openApp }) => {
  const member = await server.createMember();
  const topic = await createTopic(member);
  await fillThread(server, topic, 45);
  const page = await openApp(member, { path: `topics/${topic.id}` });
  await expect(getReply(page, 'رد رقم 1')).toBeVisible();

  await sendReply(page, 'آخر كلام');

  await expect(getReply(page, 'آخر كلام')).toBeInViewport();
});

test('the first member to solve a riddle is named', async ({ server, openApp }) => {
  const riddle = await createTopic(await server.createMember(), { kind: 'riddle', answer: 'الإبرة' });
  const page = await openApp(await server.createMember({ displayName: 'هيا' }), {
    path: `topics/${riddle.id}`,
  });

  await getButton(page, 'جاوب').click();
  await page.getByLabel('جوابك', { exact: true }).fill('ابره');
  await getButton(page, 'أرسل الجواب').click();

  await expect(page.getByText('أول من حلّه: هيا')).toBeVisible();
});

test('a poetry chain takes only a verse that starts with its letter', async ({ server, openApp }) => {
  const chain = await createTopic(await server.createMember(), { kind: 'poetry', body: 'تأتي العزائم' });
  const page = await openApp(await server.createMember(), { path: `topics/${chain.id}` });

  await sendReply(page, 'سلام يا أهل الدار');
  await expect(page.getByRole('alert')).toContainText('بيتك لازم يبدأ بالحرف المطلوب');
  await sendReply(page, 'من جدّ وجد');

  await expect(page.getByLabel('البيت التالي يبدأ بحرف د').last()).toBeVisible();
});

test('an admin locks a topic, and its composer closes for a reader', async ({ server, openApp }) => {
  const member = await server.createMember();
  const path = `topics/${(await createTopic(member)).id}`;
  const readerPage = await openApp(member, { path });
  const adminPage = await openApp(await server.createMember({ role: 'admin' }), { path });

  await getButton(adminPage, 'خيارات أخرى').click();
  await getButton(adminPage, 'اقفل الردود').click();

  await expect(readerPage.getByText('المشرف قفل الردود على هذا الموضوع.')).toBeVisible();
  await expect(readerPage.getByRole('textbox')).toBeHidden();
});

test('an upvote appears in the history of its author', async ({ server, openApp }) => {
  const author = await server.createMember();
  const topic = await createTopic(author);
  const authorPage = await openApp(author, { path: 'reputation' });
  const readerPage = await openApp(await server.createMember(), { path: `topics/${topic.id}` });

  await getButton(readerPage, 'أيّد، 0').click();

  await expect(authorPage.getByRole('button', { name: /وصلك تأييد/ })).toBeVisible();
  await expect(authorPage.getByText(/باقي 17 نقطة/)).toBeVisible();
});
