import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { gold, gradients } from '../../theme/colors';

const [FACE_COLOR, RIM_COLOR] = gradients.gold;

export function CoinIcon({ size = 16 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={RIM_COLOR} />
        <Circle cx={12} cy={12} r={9.8} fill={FACE_COLOR} stroke={gold[200]} strokeWidth={0.6} />
        <Path d="M12 5.5l6.5 6.5-6.5 6.5L5.5 12z" fill="none" stroke={gold[700]} strokeWidth={1.3} />
        <Path d="M12 9.4l2.6 2.6-2.6 2.6L9.4 12z" fill={gold[800]} />
      </Svg>
    </View>
  );
}
