import type { Schemas } from '../../services/api/types';
import type { RoomState } from '../../store/room';

export type RoomRole = 'owner' | 'moderator' | 'speaker' | 'listener';

export function findSeat(state: RoomState, userId: string): Schemas['RoomSeat'] | undefined {
  return state.seats.find((seat) => seat.userId === userId);
}

export function findRequest(state: RoomState, userId: string): Schemas['SeatRequest'] | undefined {
  return state.requests.find((request) => request.userId === userId);
}

export function getRole(state: RoomState, userId: string): RoomRole {
  if (state.details?.owner.id === userId) {
    return 'owner';
  }
  if (state.details?.moderatorIds.includes(userId)) {
    return 'moderator';
  }
  return findSeat(state, userId) ? 'speaker' : 'listener';
}

export function isHostRole(role: RoomRole): boolean {
  return role === 'owner' || role === 'moderator';
}

/** The owner may act on anyone else, and a moderator on anyone but a host. */
export function hasAuthorityOver(actorRole: RoomRole, targetRole: RoomRole): boolean {
  return actorRole === 'owner' ? targetRole !== 'owner' : isHostRole(actorRole) && !isHostRole(targetRole);
}

export function getSpeakers(state: RoomState): Schemas['Member'][] {
  return state.seats.flatMap((seat) => seat.member ?? []);
}

/** The speakers, and the owner even without a seat. */
export function getGiftReceivers(state: RoomState): Schemas['Member'][] {
  const owner = state.details?.owner;
  return owner && !findSeat(state, owner.id) ? [...getSpeakers(state), owner] : getSpeakers(state);
}
