import type { ThreadTone } from '../../components/thread/tones';
import { i18n } from '../../i18n/i18n';
import type { Schemas } from '../../services/api/types';
import type { TintName } from '../../theme/colors';
import { formatClockTime, formatFullDate } from '../../utils/dates';
import { joinParagraphs } from '../../utils/text';

export type Occasion = Schemas['Occasion'];
export type OccasionType = Schemas['OccasionType'];

export const OCCASION_TYPES = [
  'wedding',
  'engagement',
  'condolence',
  'party',
  'gathering',
] as const satisfies OccasionType[];

export const OCCASION_TINTS: Record<OccasionType, TintName> = {
  wedding: 'gold',
  engagement: 'plum',
  condolence: 'slate',
  party: 'clay',
  gathering: 'green',
};

export const OCCASION_THREAD_TONES: Record<OccasionType, ThreadTone> = {
  wedding: 'celebration',
  engagement: 'celebration',
  condolence: 'condolence',
  party: 'celebration',
  gathering: 'gathering',
};

export function getOccasionPath(occasionId: string): string {
  return `occasions/${occasionId}`;
}

/** Returns the prayer that the occasion follows and its clock time, whichever were given. */
export function listTimeLabels({ afterPrayer, time }: Occasion): string[] {
  return [afterPrayer ? i18n.t(`afterPrayer.${afterPrayer}`) : '', time && formatClockTime(time)].filter(
    Boolean,
  );
}

export function formatHosts({ type, hosts }: Occasion): string {
  return i18n.t(type === 'condolence' ? 'share.condolenceHosts' : 'share.hosts', { ns: 'occasions', hosts });
}

/** Formats an invitation for messaging apps. */
export function formatOccasionShareText(occasion: Occasion, link: string): string {
  const t = i18n.getFixedT(null, 'occasions');
  const separator = i18n.t('listSeparator');
  const time = listTimeLabels(occasion).join(separator);
  const details = [
    formatHosts(occasion),
    t('share.date', { date: formatFullDate(occasion.date, { hasYear: true }) }),
    time && t('share.time', { time }),
    t('share.location', { location: [occasion.venue, occasion.city].filter(Boolean).join(separator) }),
  ];
  return joinParagraphs([
    [t(`invitation.openings.${occasion.type}`)],
    [occasion.title],
    details,
    [occasion.note],
    [link],
  ]);
}
