import type { ComponentType } from 'react';
import type { IconName } from '../../components/ui/Icon';
import { i18n } from '../../i18n/i18n';
import type { ScreenName, ScreenParams } from '../../navigation/types';
import type { TintName } from '../../theme/colors';
import { MODERATION_TOOLS, REPORT_QUEUE } from '../moderation/adminSections';
import { OccasionQueue } from '../occasions/review/OccasionQueue';
import { TreeQueue } from '../tree/requests/TreeQueue';
import { WALLET_TOOLS } from '../wallet/admin/adminTools';

export interface AdminQueue {
  /** The queue's key in the response of `GET /admin/queues`. */
  name: string;
  getLabel: () => string;
  Queue: ComponentType;
}

export interface AdminTool {
  icon: IconName;
  tint: TintName;
  getTitle: () => string;
  getSubtitle: () => string;
  screen: ScreenWithoutParams;
}

type ScreenWithoutParams = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

/** The segments of the admin panel, in order. */
export const ADMIN_QUEUES: readonly AdminQueue[] = [
  { name: 'occasions', getLabel: () => i18n.t('title', { ns: 'occasions' }), Queue: OccasionQueue },
  { name: 'tree', getLabel: () => i18n.t('review.queue', { ns: 'tree' }), Queue: TreeQueue },
  REPORT_QUEUE,
];

/** The rows of the admin tools screen, in order. */
export const ADMIN_TOOLS: readonly AdminTool[] = [
  {
    icon: 'newspaper-variant-outline',
    tint: 'blue',
    getTitle: () => i18n.t('manageNews.title', { ns: 'admin' }),
    getSubtitle: () => i18n.t('manageNews.subtitle', { ns: 'admin' }),
    screen: 'NewsList',
  },
  {
    icon: 'family-tree',
    tint: 'green',
    getTitle: () => i18n.t('import.toolTitle', { ns: 'tree' }),
    getSubtitle: () => i18n.t('import.toolSubtitle', { ns: 'tree' }),
    screen: 'TreeImport',
  },
  ...WALLET_TOOLS,
  {
    icon: 'music-note',
    tint: 'plum',
    getTitle: () => i18n.t('sounds.title', { ns: 'reels' }),
    getSubtitle: () => i18n.t('sounds.subtitle', { ns: 'reels' }),
    screen: 'AdminSounds',
  },
  ...MODERATION_TOOLS,
];
