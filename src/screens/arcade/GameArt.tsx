import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { gold, green } from '../../theme/colors';
import type { ArcadeGame } from './games';
import { arenaPalette } from './palette';

export const GAME_TINTS = { cells: 'blue', snake: 'green' } as const;

const SNAKE_DIAMONDS = [
  [36, 29],
  [48, 29],
  [40, 51],
  [54, 51],
  [28, 73],
  [42, 73],
  [56, 73],
].map(([x, y]) => `M${x} ${y}m-3 0l3 -3l3 3l-3 3z`);

/** SVG shapes for a 100 by 100 view box. */
export function GameArt({ game }: { game: ArcadeGame }): ReactElement {
  if (game === 'cells') {
    return (
      <G>
        <Circle cx={55} cy={52} r={26} fill="#BCCADB" />
        <Circle cx={55} cy={52} r={21} fill="#3D6A9C" />
        <Circle cx={48} cy={45} r={5} fill="#8FAACB" />
        <Circle cx={19} cy={68} r={9} fill="#CB6E45" />
        <Circle cx={22} cy={31} r={5} fill={green[400]} />
        <Circle cx={84} cy={23} r={4} fill={arenaPalette.gold} />
        <Circle cx={85} cy={78} r={3} fill="#5F3F6B" />
      </G>
    );
  }
  return (
    <G>
      <Path
        d="M22 73h42a11 11 0 0 0 0 -22h-28a11 11 0 0 1 0 -22h24"
        fill="none"
        stroke={green[600]}
        strokeWidth={13}
        strokeLinecap="round"
      />
      <Path d={SNAKE_DIAMONDS.join('')} fill={gold[400]} />
      <Circle cx={62} cy={29} r={9} fill={green[700]} />
      <Circle cx={65} cy={25} r={2.2} fill="white" />
      <Circle cx={65} cy={33} r={2.2} fill="white" />
      <Circle cx={83} cy={29} r={4.5} fill={arenaPalette.date} />
    </G>
  );
}
