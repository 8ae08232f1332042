import { useTribe } from '../services/api/useTribe';
import { DEFAULT_TIME_ZONE, getDateInTimeZone, type IsoDate } from './dates';
import { useNow } from './useNow';

/** Returns today's date in the tribe's time zone. */
export function useToday(): IsoDate {
  const timeZone = useTribe().data?.timeZone ?? DEFAULT_TIME_ZONE;
  return getDateInTimeZone(useNow(), timeZone);
}
