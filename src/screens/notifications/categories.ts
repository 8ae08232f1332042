import type { IconName } from '../../components/ui/Icon';
import type { Schemas } from '../../services/api/types';
import type { TintName } from '../../theme/colors';

export type Category = Schemas['NotificationCategory'];

interface CategoryAppearance {
  icon: IconName;
  tint: TintName;
}

const APPEARANCES: Partial<Record<Category, CategoryAppearance>> = {
  condolences: { icon: 'mosque-outline', tint: 'slate' },
  news: { icon: 'newspaper-variant-outline', tint: 'blue' },
  occasions: { icon: 'calendar-star-outline', tint: 'gold' },
  reminders: { icon: 'alarm', tint: 'clay' },
  requests: { icon: 'clipboard-check-outline', tint: 'green' },
  follows: { icon: 'account-plus-outline', tint: 'blue' },
  replies: { icon: 'message-reply-text-outline', tint: 'clay' },
  live: { icon: 'access-point', tint: 'clay' },
  reels: { icon: 'play-box-multiple-outline', tint: 'plum' },
};

/** The categories of the settings screen, in order. */
export const CATEGORIES = Object.keys(APPEARANCES) as Category[];

/** A newer server can send a category that this version does not know. */
export function getCategoryAppearance(category: Category): CategoryAppearance {
  return APPEARANCES[category] ?? { icon: 'bell-outline', tint: 'green' };
}
