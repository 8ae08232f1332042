import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { StoreApi } from 'zustand';

export interface VideoViewProps {
  style?: StyleProp<ViewStyle>;
  /** Default: `cover`. */
  fit?: 'cover' | 'contain';
}

/** A camera picture, local or remote. */
export interface MediaVideo {
  View: ComponentType<VideoViewProps>;
}

/** `replaced`: the same account connected to this media room from another device. */
export type MediaConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'disconnected' | 'replaced';

export interface MediaState {
  status: MediaConnectionStatus;
  speakingUserIds: readonly string[];
  localVideo: MediaVideo | null;
  /** The picture of the one remote member who publishes video. */
  remoteVideo: MediaVideo | null;
  /** True after capturing or publishing failed, until the next success. */
  hasPublishError: boolean;
}

export const initialMediaState: MediaState = {
  status: 'connecting',
  speakingUserIds: [],
  localVideo: null,
  remoteVideo: null,
  hasPublishError: false,
};

/** One member's end of one media room. Remote audio plays as soon as it is connected. */
export interface MediaClient {
  store: StoreApi<MediaState>;
  /** May be called again after a failure or a disconnection. */
  connect(serverUrl: string, token: string): Promise<void>;
  disconnect(): Promise<void>;
  /** The microphone is published while it is enabled here and the server permits it. */
  setMicrophoneEnabled(isEnabled: boolean): void;
  /** Sets `localVideo`, also before `connect`. The camera is published once the server permits it. */
  startCamera(): Promise<void>;
  flipCamera(): Promise<void>;
  /** Disconnects and releases the devices. The client cannot be used afterwards. */
  close(): Promise<void>;
}

export interface RealtimeMedia {
  /** Opens no device and no connection. */
  createClient(): MediaClient;
}
