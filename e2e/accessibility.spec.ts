import type { Locator, Page } from '@playwright/test';

import { findViolations } from './support/accessibility';
import { openLink } from './support/app';
import { expect, test } from './support/fixtures';
import { publishNews, publishOccasion, submitOccasion } from './support/posts';

const DEMO_MEMBER_PHONE = '+966500000002';

test.describe.configure({ timeout: 300_000 });

test.use({ freshServer: true });

function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).first();
}

/** Waits until `content` shows and no query is loading. A violation fails the test without ending it. */
async function expectAccessible(page: Page, screenName: string, content: Locator): Promise<void> {
  await expect(content).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'جارٍ التحميل' })).toHaveCount(0);
  expect.soft(await findViolations(page), screenName).toEqual([]);
}

async function expectAccessibleLink(page: Page, path: string, text: string | RegExp): Promise<void> {
  await openLink(page, path);
  await expectAccessible(page, path, getText(page, text));
}

test('the sign-in screens meet WCAG AA', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'أرسل الرمز').click();
  await expectAccessible(page, 'sign-in', page.getByRole('alert'));

  await page.getByLabel('رقم الجوال').fill('55 012 3456');
  await getButton(page, 'أرسل الرمز').click();
  await expectAccessible(page, 'code', page.getByRole('textbox', { name: 'رمز التحقق' }));
});

test("a member's screens meet WCAG AA", async ({ server, openApp }) => {
  test.slow();
  await server.runCommand('demo');
  const member = await server.signIn(DEMO_MEMBER_PHONE);
  const page = await openApp(member);
  await expectAccessible(page, 'home', getText(page, 'زواج سلطان'));

  await expectAccessibleLink(page, 'news', 'المخيم الشتوي');
  await getText(page, 'في ذمة الله').click();
  await expectAccessible(page, 'condolence', page.getByRole('textbox'));
  await expectAccessibleLink(page, 'occasions', 'زواج سلطان');
  await getText(page, 'زواج سلطان').click();
  await expectAccessible(page, 'occasion', getText(page, 'قاعة السدرة'));
  await expectAccessibleLink(page, 'new-occasion', 'المدينة');
  await expectAccessibleLink(page, 'tree', 'آل راشد');
  await expectAccessibleLink(page, `members/${member.id}`, 'فيصل');
  await expectAccessibleLink(page, 'topics', 'مساجلة الشتاء');
  await getText(page, 'من يعرف').click();
  await expectAccessible(page, 'topic', page.getByRole('article').first());
  await expectAccessibleLink(page, 'reputation', /نقطة|نقاط/);
  await expectAccessibleLink(page, 'wallet', 'المحفظة');
  await expectAccessibleLink(page, 'plus', 'بلس');
  await expectAccessibleLink(page, 'games', 'بلوت');
  await expectAccessibleLink(page, 'notifications', 'الإشعارات');
  await expectAccessibleLink(page, 'settings', 'الإعدادات');
  await expectAccessibleLink(page, 'more', 'فيصل');
  await expectAccessibleLink(page, 'reels', 'بن');
  await expectAccessibleLink(page, 'new-room', 'مجلس');
  await expectAccessibleLink(page, 'rooms', 'ليلة القصيد');
  await getButton(page, /ليلة القصيد/).click();
  await expectAccessible(page, 'room', getButton(page, /^المقعد 1،/));
});

test("an admin's screens meet WCAG AA in the dark theme", async ({ server, openApp }) => {
  const admin = await server.createMember({ role: 'admin' });
  await publishNews(admin);
  await publishOccasion(admin);
  await submitOccasion(await server.createMember(), { type: 'party', title: 'حفل تخرّج عمر' });
  const page = await openApp(admin);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, 'home', getText(page, 'زواج سلطان'));

  await expectAccessibleLink(page, 'admin', 'حفل تخرّج');
  await getButton(page, /رفض/).click();
  await expectAccessible(page, 'rejection sheet', page.getByRole('dialog'));
});
