import { DEFAULT_TIME_ZONE, getDateInTimeZone, type IsoDate } from './dates';
import { useNow } from './useNow';

/** Returns today's date in the tribe's time zone. */
export function useToday(): IsoDate {
  return getDateInTimeZone(useNow(), DEFAULT_TIME_ZONE);
}
