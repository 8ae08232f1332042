import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { tablePalette } from '../palette';
import type { Suit } from './cardCodes';

const SUIT_PATHS: Record<Suit, string> = {
  S: 'M50 2C38 22 6 38 6 60c0 20 26 28 40 10-1 12-5 21-12 28h32c-7-7-11-16-12-28 14 18 40 10 40-10C94 38 62 22 50 2z',
  H: 'M50 95C38 76 4 58 4 31 4 5 40-1 50 26 60-1 96 5 96 31c0 27-34 45-46 64z',
  C: 'M36 41a22 22 0 1 1 28 0 22 22 0 1 1-10 30c1 11 5 20 12 27H34c7-7 11-16 12-27a22 22 0 1 1-10-30z',
  D: 'M50 1Q66 28 88 50 66 72 50 99 34 72 12 50 34 28 50 1z',
};

export function getSuitColor(suit: Suit): string {
  return suit === 'H' || suit === 'D' ? tablePalette.redInk : tablePalette.blackInk;
}

interface SuitIconProps {
  suit: Suit;
  size: number;
  /** Defaults to the suit's ink, which needs a light background. */
  color?: string;
}

export function SuitIcon({ suit, size, color = getSuitColor(suit) }: SuitIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={SUIT_PATHS[suit]} fill={color} />
    </Svg>
  );
}
