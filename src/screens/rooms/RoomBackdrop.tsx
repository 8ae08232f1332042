import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '../../services/native/AdaptersProvider';
import { radii } from '../../theme/tokens';
import { backgrounds, type BackgroundName } from './backgrounds';

const SKY_LOCATIONS = [0, 0.4, 0.72];

/** Fills the window, and keeps its size when the keyboard opens. */
export const RoomBackdrop = memo(function Backdrop({ name }: { name: BackgroundName }): ReactElement {
  const { LinearGradient } = useAdapters();
  const { height } = useWindowDimensions();
  const { sky, scenery } = backgrounds[name];
  return (
    <LinearGradient
      testID={`backdrop-${name}`}
      colors={sky}
      locations={SKY_LOCATIONS}
      style={[styles.backdrop, { height }]}
    >
      <Image aria-hidden source={scenery} resizeMode="cover" style={styles.image} />
    </LinearGradient>
  );
});

export function RoomThumbnail({ name, size }: { name: BackgroundName; size: number }): ReactElement {
  const { LinearGradient } = useAdapters();
  const { sky, thumbnail } = backgrounds[name];
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <LinearGradient colors={sky.slice(1)} locations={[0, 0.55]} style={StyleSheet.absoluteFill} />
      <Image source={thumbnail} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, width: '100%' },
  image: { width: '100%', height: '100%' },
  thumbnail: { borderRadius: radii.row, overflow: 'hidden' },
});
