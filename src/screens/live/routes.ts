import type { FeatureRoutes } from '../../navigation/types';
import { GoLiveScreen } from './GoLiveScreen';
import { LiveRoomScreen } from './LiveRoomScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    LiveRoom: { streamId: string };
    GoLive: undefined;
  }
}

export const liveRoutes: FeatureRoutes = {
  screens: {
    LiveRoom: { getComponent: () => LiveRoomScreen, path: 'live/:streamId', options: { animation: 'fade' } },
    GoLive: {
      getComponent: () => GoLiveScreen,
      path: 'go-live',
      options: { animation: 'slide_from_bottom' },
    },
  },
  targets: { live: ({ targetId }) => `live/${targetId}` },
};
