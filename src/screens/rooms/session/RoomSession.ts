import { useRoomAudio } from './useRoomAudio';
import { useRoomChannel } from './useRoomChannel';

export function RoomSession({ roomId }: { roomId: string }): null {
  useRoomChannel(roomId);
  useRoomAudio(roomId);
  return null;
}
