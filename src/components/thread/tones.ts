import type { TintName } from '../../theme/colors';

/** Selects a thread's wording, phrases and colours. */
export type ThreadTone = 'celebration' | 'gathering' | 'condolence';

export const THREAD_TINTS: Record<ThreadTone, TintName> = {
  celebration: 'gold',
  gathering: 'green',
  condolence: 'slate',
};
