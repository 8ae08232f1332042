import type { IconName } from '../../components/ui/Icon';
import type { Schemas } from '../../services/api/types';
import type { TintName } from '../../theme/colors';

export type RoomMode = Schemas['RoomMode'];

export const modes: Record<RoomMode, { icon: IconName; tint: TintName }> = {
  chat: { icon: 'coffee-outline', tint: 'green' },
  discussion: { icon: 'forum-outline', tint: 'clay' },
  contest: { icon: 'trophy-outline', tint: 'plum' },
};

export const MODE_NAMES = Object.keys(modes) as RoomMode[];
