import type { ViewProps } from 'react-native';

/** Fractions of the view's size from its top left corner; never mirrored. */
export interface GradientPoint {
  x: number;
  y: number;
}

export interface LinearGradientProps extends ViewProps {
  colors: readonly string[];
  /** One position from 0 to 1 for each colour. Default: evenly spaced. */
  locations?: readonly number[];
  /** Default: top centre. */
  start?: GradientPoint;
  /** Default: bottom centre. */
  end?: GradientPoint;
}
