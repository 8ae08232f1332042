import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Card } from './Card';

const PULSE_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = radii.tag }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.skeleton }, pulseStyle]}
    />
  );
}

/** The default loading state of a list: cards with a thumbnail and two lines. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View style={styles.column}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={56} height={56} radius={radii.row} />
          <View style={[styles.column, styles.lines]}>
            <Skeleton width="75%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** The loading state of a screen that opens with a large card. */
export function SkeletonDetail(): ReactElement {
  return (
    <View style={styles.column}>
      <Skeleton height={260} radius={radii.card} />
      <SkeletonRows rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.listGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
