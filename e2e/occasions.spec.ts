import type { Page } from '@playwright/test';
import { openLink } from './support/app';
import { expect, test } from './support/fixtures';
import { getDayOfMonth, getTribeDate, pickDate, publishOccasion } from './support/posts';

const WEDDING_TITLE = 'Wedding of Sultan';

async function submitWedding(page: Page, date: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill(WEDDING_TITLE);
  await page.getByRole('textbox', { name: 'Hosts' }).fill('Majid bin Fahd');
  await page.getByRole('textbox', { name: 'City' }).fill('Riyadh');
  await pickDate(page, 'Date', date);
  await page.getByRole('button', { name: 'Submit for approval' }).click();
}

test.describe('on an empty server', () => {
  test.use({ freshServer: true });

  test('acceptance 2: a past wedding is refused, and a future one is pending until an admin approves it', async ({
    server,
    openApp,
  }) => {
    const guest = await openApp(await server.createMember(), { path: 'occasions' });
    const submitter = await openApp(await server.createMember(), { path: 'new-occasion', language: 'en' });

    await submitWedding(submitter, getTribeDate(-1));
    await expect(submitter.getByText('Date must be today or later')).toBeVisible();

    await submitWedding(submitter, getTribeDate(10));
    await expect(submitter.getByRole('alert')).toContainText('Pending');
    await expect(guest.getByRole('heading', { name: 'ما فيه مناسبات قريبة' })).toBeVisible();

    const admin = await openApp(await server.createMember({ role: 'admin' }), { path: 'admin' });
    await admin.getByRole('button', { name: 'اعتماد', exact: true }).click();
    await expect(guest.getByRole('button', { name: WEDDING_TITLE })).toBeVisible();
    await expect(submitter.getByRole('button', { name: 'I will attend' })).toBeVisible();
  });

  test("F8: just after midnight in Riyadh, a phone in New York follows the tribe's date", async ({
    server,
    openApp,
  }) => {
    const [yesterday, today] = [getTribeDate(1), getTribeDate(2)];
    const halfPastMidnight = new Date(`${today}T00:30:00+03:00`);
    await server.advanceClock(Math.round((halfPastMidnight.getTime() - Date.now()) / 1000));
    const member = await server.createMember();
    const page = await openApp(member, { language: 'en', timeZone: 'America/New_York' });
    await page.clock.setSystemTime(halfPastMidnight);
    await openLink(page, 'new-occasion');

    await submitWedding(page, yesterday);
    await expect(page.getByText('Date must be today or later')).toBeVisible();

    await submitWedding(page, today);
    await expect(page.getByText(new RegExp(`^\\w+day ${getDayOfMonth(today)} \\w{3}$`))).toBeVisible();
    expect((await member.api.request('get', '/me/occasions')).items).toMatchObject([{ date: today }]);
  });
});

test('a congratulation and an attendance reach an open invitation', async ({ server, openApp }) => {
  const host = await server.createMember({ role: 'admin' });
  const path = `occasions/${(await publishOccasion(host)).id}`;
  const hostPage = await openApp(host, { path });
  await expect(hostPage.getByText('ما فيه تهاني بعد')).toBeVisible();
  const guestPage = await openApp(await server.createMember(), { path });

  await guestPage.getByRole('button', { name: 'بحضر إن شاء الله' }).click();
  await guestPage.getByLabel('اكتب تهنئتك').fill('منك المال ومنها العيال');
  await guestPage.getByRole('button', { name: 'إرسال' }).click();

  await expect(hostPage.getByText('منك المال ومنها العيال')).toBeVisible();
  await expect(hostPage.getByText('واحد أكّد الحضور')).toBeVisible();
});

test('an unsent occasion survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'new-occasion' });
  await page.getByLabel('العنوان').fill('حفل تخرّج عمر');

  await page.reload();
  await openLink(page, 'new-occasion');

  await expect(page.getByLabel('العنوان')).toHaveValue('حفل تخرّج عمر');
});
