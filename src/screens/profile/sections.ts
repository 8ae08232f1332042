import type { ComponentType, ReactElement } from 'react';
import { GameRecords } from '../games/GameRecords';
import { i18n } from '../../i18n/i18n';
import { MemberReels } from '../reels/MemberReels';
import { MemberTopics } from '../forum/MemberTopics';
import { ReputationLink } from '../forum/reputation/ReputationLink';
import type { Profile } from './queries';

export interface ProfileTabProps {
  userId: string;
  /** The top of the profile. Pass it, with `onRefresh`, to an inline `PagedList`. */
  header: ReactElement;
  /** Refetches every query that the screen shows. */
  onRefresh: () => Promise<unknown>;
}

export interface ProfileTab {
  getLabel: () => string;
  getCount?: (profile: Profile) => number;
  /** Owns the screen's scrolling, so that its list is virtualised. */
  Content: ComponentType<ProfileTabProps>;
}

/** The lists of a member's content, in order. */
export const PROFILE_TABS: readonly ProfileTab[] = [
  { getLabel: () => i18n.t('title', { ns: 'reels' }), Content: MemberReels },
  { getLabel: () => i18n.t('topics', { ns: 'forum' }), Content: MemberTopics },
];

/** Shown between the profile's buttons and its tabs. One may render nothing. */
export const PROFILE_SECTIONS: readonly ComponentType<{ userId: string }>[] = [ReputationLink, GameRecords];
