import type { FeatureRoutes } from '../../navigation/types';
import { CreateRoomScreen } from './CreateRoomScreen';
import { RoomInviteScreen } from './RoomInviteScreen';
import { RoomScreen } from './RoomScreen';
import { ActiveRoom } from './session/ActiveRoom';

declare module '../../navigation/types' {
  interface ScreenParams {
    Room: { roomId: string };
    RoomInvite: { inviteCode: string };
    CreateRoom: undefined;
  }
}

export const roomRoutes: FeatureRoutes = {
  screens: {
    Room: {
      getComponent: () => RoomScreen,
      path: 'rooms/:roomId',
      options: { animation: 'slide_from_bottom' },
    },
    RoomInvite: { getComponent: () => RoomInviteScreen, path: 'room-invites/:inviteCode' },
    CreateRoom: { getComponent: () => CreateRoomScreen, path: 'new-room' },
  },
  targets: { room: ({ targetId }) => `rooms/${targetId}` },
  overlays: [ActiveRoom],
};
