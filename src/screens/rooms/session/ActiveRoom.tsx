import type { ReactElement } from 'react';

import { useRoomStore } from '../../../store/room';
import { RoomSession } from './RoomSession';

/** Keeps the member in their room on every screen. Its modules load when a room is first entered. */
export function ActiveRoom(): ReactElement | null {
  const roomId = useRoomStore((state) => state.roomId);
  return roomId === null ? null : <RoomSession key={roomId} roomId={roomId} />;
}
