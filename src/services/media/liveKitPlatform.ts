import type { LocalVideoTrack, RemoteAudioTrack, RemoteVideoTrack } from 'livekit-client';
import type { ComponentType } from 'react';

import type { VideoViewProps } from '../native/realtimeMedia';

export interface TrackViewProps extends VideoViewProps {
  track: LocalVideoTrack | RemoteVideoTrack;
  isMirrored: boolean;
}

/** The two things that livekit-client leaves to the platform. */
export interface LiveKitPlatform {
  TrackView: ComponentType<TrackViewProps>;
  /** Omitted where WebRTC plays received audio by itself. */
  playAudioTrack?: (track: RemoteAudioTrack) => void;
}
