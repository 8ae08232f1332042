import { i18n } from '../../i18n/i18n';
import {
  countDaysBetween,
  formatDayLabel,
  formatHijriMonth,
  formatWeekday,
  getWeekdayIndex,
  type IsoDate,
} from '../../utils/dates';

export interface DateGroup {
  title: string;
  subtitle?: string;
}

const DAYS_PER_WEEK = 7;

/** Returns the heading of `date` in the upcoming list: a day of this week, next week, or a Hijri month. */
export function getDateGroup(date: IsoDate, today: IsoDate): DateGroup {
  const dayCount = countDaysBetween(today, date);
  const weekCount = Math.floor((getWeekdayIndex(today) + dayCount) / DAYS_PER_WEEK);
  if (dayCount < 0) {
    return { title: formatDayLabel(date, today) };
  }
  if (dayCount <= 1) {
    return { title: `${formatDayLabel(date, today)} ${formatWeekday(date)}` };
  }
  if (weekCount === 0) {
    return { title: formatWeekday(date), subtitle: i18n.t('time.inDays', { count: dayCount }) };
  }
  if (weekCount === 1) {
    return { title: i18n.t('nextWeek', { ns: 'occasions' }) };
  }
  return { title: formatHijriMonth(date) };
}
