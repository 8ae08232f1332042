import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';

/** A thin bar that shows the fraction played: a shared value while it moves, or else a number. */
export function PlaybackBar({ progress }: { progress: SharedValue<number> | number }): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: `${100 * (typeof progress === 'number' ? progress : progress.get())}%`,
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { flexGrow: 1, height: 3, borderRadius: radii.pill, backgroundColor: 'rgba(255, 255, 255, 0.3)' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.onHero },
}));
