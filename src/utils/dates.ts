import {
  fromDate,
  getDayOfWeek,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
  toCalendarDate,
} from '@internationalized/date';
import { i18n } from '../i18n/i18n';
import { padTwoDigits } from './numbers';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and never passes through `Date`. */
export type IsoDate = string;

export interface DateParts {
  day: number;
  monthName: string;
  year: number;
}

export const DEFAULT_TIME_ZONE = 'Asia/Riyadh';

const hijriCalendar = new IslamicUmalquraCalendar();

export function getDateInTimeZone(instant: Date, timeZone: string): IsoDate {
  return toCalendarDate(fromDate(instant, timeZone)).toString();
}

/** Returns the date of `instant` on the device's clock, for grouping timestamps by day. */
export function getLocalDate(instant: Date): IsoDate {
  return `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseDate(date).add({ days: dayCount }).toString();
}

/** Returns the number of days from `start` to `end`, negative when `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return parseDate(end).compare(parseDate(start));
}

/** Returns 0 for Sunday, on which the Saudi week starts. */
export function getWeekdayIndex(date: IsoDate): number {
  return getDayOfWeek(parseDate(date), 'en-US', 'sun');
}

function getCalendarName(list: 'weekdays' | 'hijriMonths' | 'gregorianMonths', index: number): string {
  return i18n.t(`calendar.${list}`, { returnObjects: true })[index] ?? '';
}

export function getHijriParts(date: IsoDate): DateParts {
  const { day, month, year } = toCalendar(parseDate(date), hijriCalendar);
  return { day, monthName: getCalendarName('hijriMonths', month - 1), year };
}

export function getGregorianParts(date: IsoDate): DateParts {
  const { day, month, year } = parseDate(date);
  return { day, monthName: getCalendarName('gregorianMonths', month - 1), year };
}

export function formatWeekday(date: IsoDate): string {
  return getCalendarName('weekdays', getWeekdayIndex(date));
}

/** Formats as "3 شعبان", or "3 شعبان 1448هـ" with the year. */
export function formatHijriDate(date: IsoDate, { hasYear = false } = {}): string {
  const { day, monthName, year } = getHijriParts(date);
  return hasYear ? `${day} ${monthName} ${i18n.t('time.hijriYear', { year })}` : `${day} ${monthName}`;
}

/** Formats as "شعبان 1448هـ". */
export function formatHijriMonth(date: IsoDate): string {
  const { monthName, year } = getHijriParts(date);
  return `${monthName} ${i18n.t('time.hijriYear', { year })}`;
}

/** Formats as "11 يناير", or "11 يناير 2027" with the year. */
export function formatGregorianDate(date: IsoDate, { hasYear = false } = {}): string {
  const { day, monthName, year } = getGregorianParts(date);
  return hasYear ? `${day} ${monthName} ${year}` : `${day} ${monthName}`;
}

/** Formats the weekday with both calendars: "الاثنين 3 شعبان، 11 يناير". */
export function formatFullDate(date: IsoDate, { hasYear = false } = {}): string {
  const hijriDate = formatHijriDate(date, { hasYear });
  const gregorianDate = formatGregorianDate(date, { hasYear });
  return `${formatWeekday(date)} ${hijriDate}${i18n.t('listSeparator')}${gregorianDate}`;
}

/** Formats as today, tomorrow or yesterday where that applies, and as the full date otherwise. */
export function formatDayLabel(date: IsoDate, today: IsoDate): string {
  switch (countDaysBetween(today, date)) {
    case 0:
      return i18n.t('time.today');
    case 1:
      return i18n.t('time.tomorrow');
    case -1:
      return i18n.t('time.yesterday');
    default:
      return formatFullDate(date);
  }
}

/** Formats a wall-clock `HH:mm` as "8:30 م". */
export function formatClockTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${i18n.t(hour < 12 ? 'time.am' : 'time.pm')}`;
}

/** Formats the time of an RFC 3339 `timestamp` on the device's clock. */
export function formatTimeOfDay(timestamp: string): string {
  const instant = new Date(timestamp);
  return formatClockTime(`${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`);
}
