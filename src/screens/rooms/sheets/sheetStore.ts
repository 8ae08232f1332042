import { create } from 'zustand';

import type { Schemas } from '../../../services/api/types';

export type RoomSheetRoute =
  | { name: 'member'; member: Schemas['Member']; messageId?: string }
  | { name: 'emptySeat'; index: number }
  /** With `seatIndex`, choosing a listener invites them to that seat. */
  | { name: 'listeners'; seatIndex?: number }
  | { name: 'options' | 'requests' | 'sounds' | 'background' | 'mode' | 'subject' | 'turn' | 'contest' };

interface SheetState {
  /** Stays set during the closing animation. */
  route: RoomSheetRoute | null;
  isVisible: boolean;
  onHidden?: () => void;
}

export const useSheetStore = create<SheetState>(() => ({ route: null, isVisible: false }));

/** `onHidden` runs after the closing animation, because iOS presents one modal at a time. */
export function closeSheet(onHidden?: () => void): void {
  useSheetStore.setState({ isVisible: false, onHidden });
}

export function openSheet(route: RoomSheetRoute): void {
  if (useSheetStore.getState().route === null) {
    useSheetStore.setState({ route, isVisible: true });
  } else {
    closeSheet(() => openSheet(route));
  }
}

export function removeSheet(): void {
  const { onHidden } = useSheetStore.getState();
  useSheetStore.setState({ route: null, isVisible: false, onHidden: undefined });
  onHidden?.();
}
