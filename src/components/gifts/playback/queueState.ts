import type { GiftSend } from '../gift';

/** Basic gifts fly side by side; premium and VIP gifts take the stage one at a time. */
export type Lane = 'flight' | 'stage';

/** One animation. Repeats of a gift are merged into it, so `quantity` and `coins` are totals. */
export interface Playback extends GiftSend {
  lane: Lane;
  /** Its position in the lane while it plays, or null while it waits. */
  slotIndex: number | null;
}

export interface QueueState {
  playbacks: readonly Playback[];
  /** A gift arrives twice for its sender: as the answer and as the event. */
  recentIds: readonly string[];
}

export const EMPTY_QUEUE: QueueState = { playbacks: [], recentIds: [] };
export const SLOT_COUNTS: Record<Lane, number> = { flight: 3, stage: 1 };
export const MAX_WAITING_COUNT = 8;
const RECENT_ID_COUNT = 200;

function isRepeat(playback: Playback, send: GiftSend): boolean {
  const canGrow = playback.lane === 'flight' || playback.slotIndex === null;
  return (
    canGrow &&
    playback.giftId === send.giftId &&
    playback.senderId === send.senderId &&
    playback.receiverId === send.receiverId
  );
}

/** Starts the oldest waiting playbacks in the slots that are free. */
function fillSlots(playbacks: readonly Playback[]): Playback[] {
  const filled = [...playbacks];
  filled.forEach((playback, index) => {
    const isFree = (slotIndex: number): boolean =>
      !filled.some((other) => other.lane === playback.lane && other.slotIndex === slotIndex);
    const freeSlotIndex = [...Array(SLOT_COUNTS[playback.lane]).keys()].find(isFree);
    if (playback.slotIndex === null && freeSlotIndex !== undefined) {
      filled[index] = { ...playback, slotIndex: freeSlotIndex };
    }
  });
  return filled;
}

/** Drops the cheapest gift that waits in an overfull lane, but never one that the viewer sent. */
function trimLane(playbacks: readonly Playback[], lane: Lane, viewerId: string): readonly Playback[] {
  const waiting = playbacks.filter((playback) => playback.lane === lane && playback.slotIndex === null);
  if (waiting.length <= MAX_WAITING_COUNT) {
    return playbacks;
  }
  const [cheapest] = waiting
    .filter(({ senderId }) => senderId !== viewerId)
    .sort((first, second) => first.coins - second.coins);
  return playbacks.filter((playback) => playback !== cheapest);
}

export function addGift(state: QueueState, send: GiftSend, viewerId: string): QueueState {
  if (state.recentIds.includes(send.id)) {
    return state;
  }
  const recentIds = [send.id, ...state.recentIds].slice(0, RECENT_ID_COUNT);
  const earlier = state.playbacks.find((playback) => isRepeat(playback, send));
  if (earlier) {
    const merged = {
      ...earlier,
      quantity: earlier.quantity + send.quantity,
      coins: earlier.coins + send.coins,
    };
    return {
      recentIds,
      playbacks: state.playbacks.map((playback) => (playback === earlier ? merged : playback)),
    };
  }
  const lane = send.gift.tier === 'basic' ? 'flight' : 'stage';
  return {
    recentIds,
    playbacks: trimLane(fillSlots([...state.playbacks, { ...send, lane, slotIndex: null }]), lane, viewerId),
  };
}

export function finishPlayback(state: QueueState, playbackId: string): QueueState {
  return { ...state, playbacks: fillSlots(state.playbacks.filter(({ id }) => id !== playbackId)) };
}
