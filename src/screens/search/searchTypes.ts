import type { IconName } from '../../components/ui/Icon';
import { i18n } from '../../i18n/i18n';
import type { Schemas } from '../../services/api/types';
import type { TintName } from '../../theme/colors';

export type SearchResult = Schemas['SearchResult'];

export interface SearchType {
  targetType: Schemas['TargetType'];
  icon: IconName;
  tint: TintName;
  getLabel: () => string;
}

/** The kinds of result, in the order of the filters and the sections. */
export const SEARCH_TYPES: readonly SearchType[] = [
  {
    targetType: 'user',
    icon: 'account-outline',
    tint: 'green',
    getLabel: () => i18n.t('types.user', { ns: 'search' }),
  },
  {
    targetType: 'treeNode',
    icon: 'family-tree',
    tint: 'green',
    getLabel: () => i18n.t('types.treeNode', { ns: 'search' }),
  },
  {
    targetType: 'news',
    icon: 'newspaper-variant-outline',
    tint: 'blue',
    getLabel: () => i18n.t('types.news', { ns: 'search' }),
  },
  {
    targetType: 'occasion',
    icon: 'calendar-star',
    tint: 'gold',
    getLabel: () => i18n.t('types.occasion', { ns: 'search' }),
  },
  {
    targetType: 'topic',
    icon: 'forum-outline',
    tint: 'plum',
    getLabel: () => i18n.t('topics', { ns: 'forum' }),
  },
];
