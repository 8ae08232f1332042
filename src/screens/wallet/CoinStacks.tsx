import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Ellipse, G, Path, Svg } from 'react-native-svg';

import { gold, gradients } from '../../theme/colors';

type Stack = readonly [centerX: number, baseY: number, coinCount: number];

const [FACE_COLOR, RIM_COLOR] = gradients.gold;
const COIN_THICKNESS = 5;
const WIDTH = 96;
const HEIGHT = 56;

/** The stacks of each level, from back to front. */
const LEVELS: readonly (readonly Stack[])[] = [
  [[48, 44, 2]],
  [
    [38, 42, 4],
    [59, 45, 2],
  ],
  [
    [48, 38, 5],
    [28, 45, 3],
    [68, 45, 3],
  ],
  [
    [37, 38, 6],
    [61, 38, 4],
    [24, 45, 3],
    [50, 46, 3],
    [74, 45, 2],
  ],
  [
    [26, 38, 5],
    [48, 37, 7],
    [70, 38, 5],
    [36, 46, 3],
    [62, 46, 4],
  ],
  [
    [26, 37, 6],
    [48, 37, 7],
    [70, 37, 6],
    [16, 44, 4],
    [80, 44, 4],
    [37, 46, 4],
    [60, 46, 4],
  ],
];

/** A pile of coins that grows with `level`, from 0. */
export function CoinStacks({ level, width }: { level: number; width: number }): ReactElement {
  const stacks = LEVELS[Math.min(level, LEVELS.length - 1)] ?? [];
  const coins = stacks.flatMap(([x, baseY, coinCount]) =>
    Array.from({ length: coinCount }, (_, index) => ({ x, y: baseY - index * COIN_THICKNESS })),
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {coins.map(({ x, y }) => (
          <G key={`${x},${y}`} transform={`translate(${x} ${y})`}>
            <Path d="M-13 0v4a13 5.5 0 0 0 26 0V0z" fill={RIM_COLOR} stroke={gold[700]} strokeWidth={0.5} />
            <Ellipse rx={13} ry={5.5} fill={FACE_COLOR} stroke={gold[200]} strokeWidth={0.7} />
            <Path d="M0-2.6L5 0 0 2.6-5 0z" fill={gold[700]} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
