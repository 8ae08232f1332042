import { i18n } from '../../i18n/i18n';
import type { Schemas } from '../../services/api/types';
import { formatDayLabel, formatFullDate, type IsoDate } from '../../utils/dates';
import { joinParagraphs, truncateText } from '../../utils/text';

export type NewsItem = Schemas['NewsItem'];
export type NewsType = Schemas['NewsType'];
export type NewsImage = Schemas['Image'];
type CondolenceDetails = Schemas['CondolenceDetails'];

export const NEWS_TYPES = ['news', 'condolence'] as const satisfies NewsType[];

const MAX_SHARED_BODY_LENGTH = 600;

export interface CondolenceFact {
  name: 'prayer' | 'cemetery' | 'menVenue' | 'womenVenue' | 'days';
  value: string;
}

export function getNewsPath(newsId: string): string {
  return `news/${newsId}`;
}

/** Formats the funeral prayer's day, time and mosque. Without `today` the day is absolute, as shared text needs. */
export function formatFuneralPrayer(
  { prayerDate, afterPrayer, mosque }: CondolenceDetails,
  today?: IsoDate,
): string {
  const day = prayerDate && (today ? formatDayLabel(prayerDate, today) : formatFullDate(prayerDate));
  return [day, afterPrayer && i18n.t(`afterPrayer.${afterPrayer}`), mosque]
    .filter(Boolean)
    .join(i18n.t('listSeparator'));
}

/** Returns the facts that the family announced, in the customary order. */
export function listCondolenceFacts(details: CondolenceDetails, today?: IsoDate): CondolenceFact[] {
  const facts: CondolenceFact[] = [
    { name: 'prayer', value: formatFuneralPrayer(details, today) },
    { name: 'cemetery', value: details.cemetery ?? '' },
    { name: 'menVenue', value: details.menVenue ?? '' },
    { name: 'womenVenue', value: details.womenVenue ?? '' },
    { name: 'days', value: details.days ?? '' },
  ];
  return facts.filter((fact) => fact.value !== '');
}

/** Formats a notice for messaging apps. */
export function formatNewsShareText(item: NewsItem, link: string): string {
  const body = truncateText(item.body, MAX_SHARED_BODY_LENGTH);
  if (item.type === 'news') {
    return joinParagraphs([[item.title], [body], [link]]);
  }
  const t = i18n.getFixedT(null, 'news');
  const details = item.condolence ?? {};
  const announcement = details.deceasedName
    ? [t(`condolence.passed.${details.deceasedGender ?? 'male'}`), details.deceasedName]
    : [item.title];
  const facts = listCondolenceFacts(details).map(({ name, value }) => `${t(`condolence.${name}`)}: ${value}`);
  return joinParagraphs([
    [t('condolence.verse')],
    [...announcement, details.relatives],
    facts,
    [body],
    [link],
  ]);
}
