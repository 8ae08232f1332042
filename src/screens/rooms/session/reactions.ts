import { create } from 'zustand';

import type { IconName } from '../../../components/ui/Icon';
import type { Schemas } from '../../../services/api/types';
import type { ColorRole } from '../../../theme/colors';

export type ReactionName = Schemas['RoomReaction'];

export const reactions: Record<ReactionName, { icon: IconName; color: ColorRole }> = {
  heart: { icon: 'heart', color: 'error' },
  clap: { icon: 'hand-clap', color: 'goldText' },
  laugh: { icon: 'emoticon-lol', color: 'goldAccent' },
  fire: { icon: 'fire', color: 'warning' },
  coffee: { icon: 'coffee', color: 'text' },
  rose: { icon: 'flower-tulip', color: 'error' },
};

export const REACTION_NAMES = Object.keys(reactions) as ReactionName[];
export const REACTION_DURATION_MS = 2200;

const MAX_VISIBLE_COUNT = 16;

export interface VisibleReaction extends Readonly<Schemas['RoomReactionEvent']> {
  key: number;
}

export const useReactionStore = create<{ visible: readonly VisibleReaction[] }>(() => ({ visible: [] }));

let lastKey = 0;

/** Shows the reaction for its duration. It is dropped while the screen is full of others. */
export function showReaction(event: Schemas['RoomReactionEvent']): void {
  const { visible } = useReactionStore.getState();
  if (visible.length >= MAX_VISIBLE_COUNT) {
    return;
  }
  const reaction = { ...event, key: ++lastKey };
  useReactionStore.setState({ visible: [...visible, reaction] });
  setTimeout(
    () =>
      useReactionStore.setState((state) => ({
        visible: state.visible.filter((other) => other !== reaction),
      })),
    REACTION_DURATION_MS,
  );
}
