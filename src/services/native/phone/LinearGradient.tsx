import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';

import type { LinearGradientProps } from '../linearGradient';

export function LinearGradient({ colors, locations, ...props }: LinearGradientProps): ReactElement {
  return <NativeLinearGradient {...props} colors={[...colors]} locations={locations && [...locations]} />;
}
