import { MediaStream, RTCView } from '@livekit/react-native-webrtc';
import type { ReactElement } from 'react';

import { LiveKitClient } from '../../media/LiveKitClient';
import type { TrackViewProps } from '../../media/liveKitPlatform';
import type { RealtimeMedia } from '../realtimeMedia';

function TrackView({ track, isMirrored, fit = 'cover', style }: TrackViewProps): ReactElement {
  // livekit-client declares the browser's MediaStream, but on a phone it holds the native one.
  const stream: unknown = track.mediaStream;
  const streamUrl = stream instanceof MediaStream ? stream.toURL() : undefined;
  return <RTCView streamURL={streamUrl} mirror={isMirrored} objectFit={fit} style={style} />;
}

export const realtimeMedia: RealtimeMedia = {
  createClient: () => new LiveKitClient({ TrackView }),
};
