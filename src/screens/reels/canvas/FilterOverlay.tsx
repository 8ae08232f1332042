import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ClipFilter } from '../types';

interface Tint {
  backgroundColor: string;
  /** Each of these modes leaves black unchanged, so the bars beside a landscape video stay black. */
  mixBlendMode: 'multiply' | 'overlay' | 'soft-light' | 'color' | 'saturation';
  opacity: number;
}

const FILTER_TINTS: Record<ClipFilter, Tint[]> = {
  original: [],
  sunset: [
    { backgroundColor: '#FF7A2E', mixBlendMode: 'soft-light', opacity: 0.8 },
    { backgroundColor: '#FFD9A8', mixBlendMode: 'multiply', opacity: 0.4 },
  ],
  palm: [
    { backgroundColor: '#2E8F6B', mixBlendMode: 'color', opacity: 0.35 },
    { backgroundColor: '#1F7A5A', mixBlendMode: 'soft-light', opacity: 0.4 },
  ],
  sand: [
    { backgroundColor: '#D9B677', mixBlendMode: 'color', opacity: 0.4 },
    { backgroundColor: '#FFF1D0', mixBlendMode: 'soft-light', opacity: 0.55 },
  ],
  night: [
    { backgroundColor: '#3B56A8', mixBlendMode: 'color', opacity: 0.45 },
    { backgroundColor: '#6E7DB8', mixBlendMode: 'multiply', opacity: 0.7 },
  ],
  vintage: [
    { backgroundColor: '#8A6A42', mixBlendMode: 'color', opacity: 0.85 },
    { backgroundColor: '#E8D5B0', mixBlendMode: 'multiply', opacity: 0.5 },
  ],
  rose: [{ backgroundColor: '#FF6FA5', mixBlendMode: 'overlay', opacity: 0.45 }],
  mono: [{ backgroundColor: '#808080', mixBlendMode: 'saturation', opacity: 1 }],
};

export const FILTERS = Object.keys(FILTER_TINTS) as ClipFilter[];

const FIRST_ANDROID_VERSION_WITH_BLEND_MODES = 29;

/** Without blend modes a tint is painted over the picture, so it must stay faint. */
const OPACITY_FACTOR =
  Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_VERSION_WITH_BLEND_MODES ? 0.25 : 1;

/** Tints the siblings that precede it. Their parent needs `isolation: 'isolate'`. */
export function FilterOverlay({ filter }: { filter: ClipFilter }): ReactElement {
  // A newer server may name a filter that this version lacks.
  const tints = FILTER_TINTS[filter] ?? [];
  return (
    <>
      {tints.map((tint) => (
        <View
          key={tint.mixBlendMode}
          style={[styles.tint, tint, { opacity: tint.opacity * OPACITY_FACTOR }]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
