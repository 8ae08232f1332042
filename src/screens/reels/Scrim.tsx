import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAdapters } from '../../services/native/AdaptersProvider';

const SHADES = ['rgba(6, 16, 13, 0.85)', 'rgba(6, 16, 13, 0.6)', 'rgba(6, 16, 13, 0)'];
const TOP = { x: 0, y: 0 };
const BOTTOM = { x: 0, y: 1 };

interface ScrimProps {
  edge: 'top' | 'bottom';
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Holds text along one edge of a video, on a gradient that keeps it legible. */
export function Scrim({ edge, children, style }: ScrimProps): ReactElement {
  const { LinearGradient } = useAdapters();
  return (
    <View style={[styles.scrim, styles[edge], style]}>
      <LinearGradient
        colors={SHADES}
        start={edge === 'top' ? TOP : BOTTOM}
        end={edge === 'top' ? BOTTOM : TOP}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
