import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { GradientPoint, LinearGradientProps } from '../../../src/services/native/linearGradient';

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  borderRadius: 'inherit',
  pointerEvents: 'none',
  zIndex: -1,
};

/** A CSS corner keyword follows the view's aspect ratio, which an angle does not. */
function formatDirection(start: GradientPoint, end: GradientPoint): string {
  const verticalSide = ['top', '', 'bottom'][Math.sign(end.y - start.y) + 1];
  const horizontalSide = ['left', '', 'right'][Math.sign(end.x - start.x) + 1];
  return `to ${verticalSide} ${horizontalSide}`;
}

export function BrowserLinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  children,
  ...viewProps
}: LinearGradientProps): ReactElement {
  const stops = colors.map((color, index) => {
    const position = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${position * 100}%`;
  });
  const backgroundImage = `linear-gradient(${formatDirection(start, end)}, ${stops.join(', ')})`;
  return (
    <View {...viewProps}>
      <div style={{ ...FILL_STYLE, backgroundImage }} />
      {children}
    </View>
  );
}
