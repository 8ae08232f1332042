import { useEffect, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import { LiveKitClient } from '../../src/services/media/LiveKitClient';
import type { LiveKitPlatform, TrackViewProps } from '../../src/services/media/liveKitPlatform';
import type { RealtimeMedia } from '../../src/services/native/realtimeMedia';

function TrackView({ track, isMirrored, fit = 'cover', style }: TrackViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const element = videoRef.current;
    if (!element) {
      return undefined;
    }
    track.attach(element);
    return () => {
      track.detach(element);
    };
  }, [track]);

  const videoStyle: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
    transform: isMirrored ? 'scaleX(-1)' : undefined,
  };
  return (
    <View style={style}>
      <video ref={videoRef} style={videoStyle} muted />
    </View>
  );
}

const browserPlatform: LiveKitPlatform = {
  TrackView,
  playAudioTrack: (track) => {
    track.attach();
  },
};

/** The real LiveKit client, drawing and playing through HTML media elements. */
export const browserRealtimeMedia: RealtimeMedia = {
  createClient: () => new LiveKitClient(browserPlatform),
};
