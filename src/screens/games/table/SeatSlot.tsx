import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import type { SeatPosition } from './seats';

export const SEAT_SLOT_WIDTH = 72;

/** Places a seat's avatar and labels at one edge of its parent. Seats are never mirrored. */
export function SeatSlot({
  position,
  children,
}: {
  position: SeatPosition;
  children: ReactNode;
}): ReactElement {
  return <View style={[styles.slot, styles[position]]}>{children}</View>;
}

const side = { top: '50%', marginTop: -36, width: SEAT_SLOT_WIDTH } as const;
const center = { left: '50%', marginLeft: -SEAT_SLOT_WIDTH, width: 2 * SEAT_SLOT_WIDTH } as const;

const styles = StyleSheet.create({
  slot: { position: 'absolute', alignItems: 'center', gap: spacing.xs, pointerEvents: 'box-none' },
  top: { ...center, top: 0 },
  bottom: { ...center, bottom: 0 },
  left: { ...side, left: 0 },
  right: { ...side, right: 0 },
});
