import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { gradients, type GradientName } from '../../theme/colors';

interface GradientProps extends ViewProps {
  name?: GradientName;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view filled with one of the theme's diagonal gradients. */
export function Gradient({ name = 'hero', ...viewProps }: GradientProps): ReactElement {
  const { LinearGradient } = useAdapters();
  return <LinearGradient colors={gradients[name]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
