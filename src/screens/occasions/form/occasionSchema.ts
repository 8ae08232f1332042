import { z } from 'zod';
import { PRAYERS } from '../../../components/form/PrayerField';
import { i18n } from '../../../i18n/i18n';
import type { Schemas } from '../../../services/api/types';
import type { IsoDate } from '../../../utils/dates';
import { createTextSchema } from '../../../utils/text';
import { OCCASION_TYPES, type Occasion, type OccasionType } from '../occasion';

export const OCCASION_LIMITS = { title: 120, hosts: 200, city: 60, venue: 120, note: 500 };

export interface OccasionValues {
  type: OccasionType;
  title: string;
  hosts: string;
  date: IsoDate;
  afterPrayer: Schemas['Prayer'] | null;
  time: string;
  city: string;
  venue: string;
  note: string;
}

export const EMPTY_OCCASION: OccasionValues = {
  type: 'wedding',
  title: '',
  hosts: '',
  date: '',
  afterPrayer: null,
  time: '',
  city: '',
  venue: '',
  note: '',
};

/** `today` is the date in the tribe's time zone, which can differ from the device's. */
export function createOccasionSchema(today: IsoDate): z.ZodType<OccasionValues, OccasionValues> {
  return z.object({
    type: z.enum(OCCASION_TYPES),
    title: createTextSchema({ maxLength: OCCASION_LIMITS.title }),
    hosts: createTextSchema({ maxLength: OCCASION_LIMITS.hosts }),
    date: z
      .string()
      .min(1, i18n.t('validation.required'))
      .refine((date) => date >= today, i18n.t('errors.date_in_past', { ns: 'occasions' })),
    afterPrayer: z.enum(PRAYERS).nullable(),
    time: z.string(),
    city: createTextSchema({ maxLength: OCCASION_LIMITS.city }),
    venue: createTextSchema({ minLength: 0, maxLength: OCCASION_LIMITS.venue }),
    note: createTextSchema({ minLength: 0, maxLength: OCCASION_LIMITS.note }),
  });
}

export function getOccasionValues({
  type,
  title,
  hosts,
  date,
  afterPrayer,
  time,
  city,
  venue,
  note,
}: Occasion): OccasionValues {
  return { type, title, hosts, date, afterPrayer: afterPrayer ?? null, time, city, venue, note };
}

export function buildOccasionInput(values: OccasionValues): Schemas['OccasionInput'] {
  return { ...values, afterPrayer: values.afterPrayer ?? undefined };
}
