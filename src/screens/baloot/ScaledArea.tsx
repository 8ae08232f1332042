import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';

function getContentStyle({ width, height }: LayoutRectangle, minHeight: number): ViewStyle {
  const scale = Math.min(1, Math.max(height, 1) / minHeight);
  return { position: 'absolute', width: width / scale, height: height / scale, transform: [{ scale }] };
}

/** Fills the free space. On a short screen it lays `children` out at `minHeight` and shrinks them to fit. */
export function ScaledArea({
  minHeight,
  children,
}: {
  minHeight: number;
  children: ReactNode;
}): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.area} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <View style={layout ? getContentStyle(layout, minHeight) : StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
