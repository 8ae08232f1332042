import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { i18n } from '../i18n/i18n';
import { formatGregorianDate, formatHijriDate, getLocalDate } from './dates';

const MAX_RELATIVE_DAYS = 7;

/** Formats a past `timestamp` as "قبل 20 دقيقة", and as a date after a week. */
export function formatTimeAgo(timestamp: string, now: Date = new Date()): string {
  const instant = new Date(timestamp);
  const minuteCount = differenceInMinutes(now, instant);
  const hourCount = differenceInHours(now, instant);
  const dayCount = differenceInCalendarDays(now, instant);
  // A device clock that runs behind the server's yields a negative count.
  if (minuteCount < 1) {
    return i18n.t('time.now');
  }
  if (hourCount < 1) {
    return i18n.t('time.minutesAgo', { count: minuteCount });
  }
  if (hourCount < 24) {
    return i18n.t('time.hoursAgo', { count: hourCount });
  }
  if (dayCount <= MAX_RELATIVE_DAYS) {
    return i18n.t('time.daysAgo', { count: dayCount });
  }
  const date = getLocalDate(instant);
  const hasYear = instant.getFullYear() !== now.getFullYear();
  return formatHijriDate(date) + i18n.t('listSeparator') + formatGregorianDate(date, { hasYear });
}

/** Formats a future `timestamp` as "بعد يومين". */
export function formatTimeUntil(timestamp: string, now: Date = new Date()): string {
  const instant = new Date(timestamp);
  const hourCount = differenceInHours(instant, now);
  if (hourCount < 1) {
    return i18n.t('time.inMinutes', { count: Math.max(1, differenceInMinutes(instant, now)) });
  }
  if (hourCount < 24) {
    return i18n.t('time.inHours', { count: hourCount });
  }
  return i18n.t('time.inDays', { count: differenceInCalendarDays(instant, now) });
}
