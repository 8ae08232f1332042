import type { Metrics } from 'react-native-safe-area-context';

/** The screen, status bar and home bar of a 6.1-inch phone, in dp. */
export const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
