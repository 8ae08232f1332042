import { z } from 'zod';
import { PRAYERS } from '../../../components/form/PrayerField';
import { i18n } from '../../../i18n/i18n';
import type { Schemas } from '../../../services/api/types';
import { cleanText, createTextSchema, truncateText } from '../../../utils/text';
import { NEWS_TYPES, type NewsItem } from '../news';

export const NEWS_LIMITS = { title: 120, body: 5000, name: 120, detail: 200, imageCount: 10 };

function createOptionalTextSchema(maxLength: number): z.ZodString {
  return createTextSchema({ minLength: 0, maxLength });
}

/** The condolence fields lie beside the others, so that switching the type loses nothing that was typed. */
export const newsSchema = z
  .object({
    type: z.enum(NEWS_TYPES),
    title: createOptionalTextSchema(NEWS_LIMITS.title),
    body: createOptionalTextSchema(NEWS_LIMITS.body),
    images: z.array(z.object({ id: z.string(), thumbUrl: z.string() })),
    deceasedName: createOptionalTextSchema(NEWS_LIMITS.name),
    deceasedGender: z.enum(['male', 'female']),
    relatives: createOptionalTextSchema(NEWS_LIMITS.detail),
    prayerDate: z.string(),
    afterPrayer: z.enum(PRAYERS).nullable(),
    mosque: createOptionalTextSchema(NEWS_LIMITS.name),
    cemetery: createOptionalTextSchema(NEWS_LIMITS.name),
    menVenue: createOptionalTextSchema(NEWS_LIMITS.detail),
    womenVenue: createOptionalTextSchema(NEWS_LIMITS.detail),
    days: createOptionalTextSchema(NEWS_LIMITS.detail),
  })
  .superRefine((values, context) => {
    const condolenceFields = values.title === '' ? (['deceasedName'] as const) : [];
    const requiredFields = values.type === 'news' ? (['title', 'body'] as const) : condolenceFields;
    requiredFields
      .filter((field) => values[field] === '')
      .forEach((field) =>
        context.addIssue({ code: 'custom', path: [field], message: i18n.t('validation.required') }),
      );
  });

export type NewsValues = z.infer<typeof newsSchema>;

export const EMPTY_NEWS: NewsValues = {
  type: 'news',
  title: '',
  body: '',
  images: [],
  deceasedName: '',
  deceasedGender: 'male',
  relatives: '',
  prayerDate: '',
  afterPrayer: null,
  mosque: '',
  cemetery: '',
  menVenue: '',
  womenVenue: '',
  days: '',
};

function formatDefaultTitle(deceasedName: string): string {
  return truncateText(
    cleanText(i18n.t('form.defaultCondolenceTitle', { ns: 'news', name: deceasedName })),
    NEWS_LIMITS.title,
  );
}

export function getNewsValues({ type, title, body, images, condolence }: NewsItem): NewsValues {
  // A title that was written from the name stays empty, so that it follows a correction of the name.
  const hasDefaultTitle = !!condolence?.deceasedName && title === formatDefaultTitle(condolence.deceasedName);
  return {
    ...EMPTY_NEWS,
    ...condolence,
    type,
    title: hasDefaultTitle ? '' : title,
    body,
    images: images.map(({ id, thumbUrl }) => ({ id, thumbUrl })),
  };
}

export function buildNewsInput({ type, title, body, images, ...details }: NewsValues): Schemas['NewsInput'] {
  const imageIds = images.map((image) => image.id);
  if (type === 'news') {
    return { type, title, body, imageIds };
  }
  const condolence = {
    ...details,
    prayerDate: details.prayerDate || undefined,
    afterPrayer: details.afterPrayer ?? undefined,
  };
  return { type, title: title || formatDefaultTitle(details.deceasedName), body, imageIds, condolence };
}
