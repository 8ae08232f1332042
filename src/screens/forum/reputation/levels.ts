import { formatNumber } from '../../../utils/numbers';

export const LEVELS = [
  { name: 'newcomer', minPoints: 0 },
  { name: 'companion', minPoints: 20 },
  { name: 'regular', minPoints: 100 },
  { name: 'narrator', minPoints: 300 },
  { name: 'notable', minPoints: 1000 },
  { name: 'elder', minPoints: 3000 },
] as const;

export type Level = (typeof LEVELS)[number];

const LEFT_TO_RIGHT_MARK = '\u200E';

/** A negative reputation has the first level. */
export function getLevel(points: number): Level {
  return LEVELS.filter((level) => level.minPoints <= points).pop() ?? LEVELS[0];
}

/** Returns undefined at the highest level. */
export function getNextLevel(points: number): Level | undefined {
  return LEVELS[LEVELS.indexOf(getLevel(points)) + 1];
}

/** The mark keeps the sign to the left of the digits in right-to-left text. */
export function formatPoints(points: number, { hasPlusSign = false } = {}): string {
  if (points >= 0 && !hasPlusSign) {
    return formatNumber(points);
  }
  return `${LEFT_TO_RIGHT_MARK}${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points))}`;
}
