import { View } from 'react-native';
import { createStore } from 'zustand';

import { initialMediaState } from '../../src/services/native/realtimeMedia';
import type { MediaClient, MediaVideo, RealtimeMedia } from '../../src/services/native/realtimeMedia';

export const blankVideo: MediaVideo = { View: ({ style }) => <View testID="blank-video" style={style} /> };

export interface FakeMediaClient extends MediaClient {
  isMicrophoneEnabled: boolean;
  isFrontCamera: boolean;
  isClosed: boolean;
}

export interface FakeRealtimeMedia extends RealtimeMedia {
  /** Every client created, oldest first. A test may set any state through a client's `store`. */
  clients: FakeMediaClient[];
  /** While false, `connect` fails. */
  isServerAvailable: boolean;
  setSpeakingUserIds(userIds: string[]): void;
}

function createFakeClient(media: FakeRealtimeMedia): FakeMediaClient {
  const client: FakeMediaClient = {
    store: createStore(() => initialMediaState),
    isMicrophoneEnabled: false,
    isFrontCamera: true,
    isClosed: false,
    connect: async () => {
      if (!media.isServerAvailable) {
        throw new Error('The fake media server is unavailable');
      }
      client.store.setState({ status: 'connected', remoteVideo: blankVideo });
    },
    disconnect: async () => client.store.setState({ status: 'disconnected', remoteVideo: null }),
    setMicrophoneEnabled: (isEnabled) => {
      client.isMicrophoneEnabled = isEnabled;
    },
    startCamera: async () => client.store.setState({ localVideo: blankVideo }),
    flipCamera: async () => {
      client.isFrontCamera = !client.isFrontCamera;
    },
    close: async () => {
      client.isClosed = true;
    },
  };
  return client;
}

export function createFakeRealtimeMedia(): FakeRealtimeMedia {
  const media: FakeRealtimeMedia = {
    clients: [],
    isServerAvailable: true,
    createClient: () => {
      const client = createFakeClient(media);
      media.clients.push(client);
      return client;
    },
    setSpeakingUserIds: (speakingUserIds) =>
      media.clients.forEach((client) => client.store.setState({ speakingUserIds })),
  };
  return media;
}
