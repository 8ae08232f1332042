import { parseDate, today } from '@internationalized/date';
import { expect, type Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import type { Member } from './DevServer';

export const TRIBE_TIME_ZONE = 'Asia/Riyadh';

/** Returns the tribe's date `dayCount` days from today, as YYYY-MM-DD. */
export function getTribeDate(dayCount: number): string {
  return today(TRIBE_TIME_ZONE).add({ days: dayCount }).toString();
}

export function getDayOfMonth(date: string): number {
  return parseDate(date).day;
}

export function publishNews(
  admin: Member,
  fields: Partial<Schemas['NewsInput']> = {},
): Promise<Schemas['NewsItem']> {
  return admin.api.request('post', '/news', {
    body: {
      type: 'news',
      title: 'افتتاح ديوانية بني سالم',
      body: 'تفتح الديوانية أبوابها يوم الخميس.',
      ...fields,
    },
  });
}

export function submitOccasion(
  member: Member,
  fields: Partial<Schemas['OccasionInput']> = {},
): Promise<Schemas['Occasion']> {
  return member.api.request('post', '/occasions', {
    body: {
      type: 'wedding',
      title: 'زواج سلطان بن ماجد',
      date: getTribeDate(10),
      city: 'الرياض',
      hosts: 'ماجد بن فهد آل غانم',
      ...fields,
    },
  });
}

export async function publishOccasion(
  admin: Member,
  fields: Partial<Schemas['OccasionInput']> = {},
): Promise<Schemas['Occasion']> {
  const { id } = await submitOccasion(admin, fields);
  return admin.api.request('post', '/admin/occasions/{id}/approve', { params: { path: { id } } });
}

/** Picks `date` in the date field that is labelled `label`. */
export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await page.getByTestId('date-picker').fill(date);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(تم|Done)$/ })
    .click();
  await expect(page.getByTestId('date-picker')).toBeHidden();
}
