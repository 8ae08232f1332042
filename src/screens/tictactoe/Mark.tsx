import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

export function getMarkName(seat: number): 'x' | 'o' | 'empty' {
  return (['x', 'o'] as const)[seat] ?? 'empty';
}

/** The X of seat 0 or the O of seat 1. */
export function Mark({ seat, size }: { seat: number; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeWidth={15} strokeLinecap="round">
      {getMarkName(seat) === 'x' ? (
        <Path d="M18 18 82 82M82 18 18 82" stroke={colors.text} />
      ) : (
        <Circle cx={50} cy={50} r={35} stroke={colors.goldAccent} />
      )}
    </Svg>
  );
}
