import { getBounds, type Point } from './contours';
import { listContours, type Motion, type SceneNode, type Track } from './scene';

export const CENTER: Point = [120, 120];

/** Returns a track that alternates between two values and ends at rest. */
export function oscillate<Value>(
  rest: Value,
  [low, high]: [Value, Value],
  start: number,
  end: number,
  period: number,
): Track<Value> {
  const peakCount = Math.round((end - start) / (period / 2)) - 1;
  const peaks: Track<Value> = Array.from({ length: peakCount }, (_, index) => [
    start + ((index + 1) * (end - start)) / (peakCount + 1),
    index % 2 === 0 ? high : low,
  ]);
  return [[start, rest], ...peaks, [end, rest]];
}

/** Grows from nothing with an overshoot. */
export function scaleIn(pivot: Point, start: number, duration: number = 0.5): Motion {
  return {
    pivot,
    scale: [
      [start, 0],
      [start + duration * 0.6, 112],
      [start + duration, 100],
    ],
  };
}

/** Stretches upward from a base line. */
export function stretchUp(pivot: Point, start: number, duration: number = 0.6): Motion {
  return {
    pivot,
    scale: [
      [start, [90, 0]],
      [start + duration * 0.65, [100, 110]],
      [start + duration, [100, 100]],
    ],
    opacity: [
      [start, 0],
      [start + 0.1, 100],
    ],
  };
}

/** Falls from above and bounces once. */
export function dropIn(start: number, height: number): Motion {
  return {
    offset: [
      [start, [0, -height]],
      [start + 0.22, [0, 2]],
      [start + 0.33, [0, -height / 12]],
      [start + 0.44, [0, 0]],
    ],
    opacity: [
      [start, 0],
      [start + 0.08, 100],
    ],
  };
}

export function slideIn(from: Point, start: number, duration: number): Motion {
  return {
    offset: [
      [start, from],
      [start + duration, [0, 0]],
    ],
    opacity: [
      [start, 0],
      [start + duration / 3, 100],
    ],
  };
}

export function rotateBackAndForth(
  pivot: Point,
  degrees: number,
  start: number,
  end: number,
  period: number,
): Motion {
  return { pivot, rotation: oscillate(0, [-degrees, degrees], start, end, period) };
}

export function getCenter(node: SceneNode): Point {
  return getBounds(listContours(node)).center;
}

/** Returns the motion of each sparkle. */
export function twinkleUntil(end: number): (index: number, sparkle: SceneNode) => Motion {
  return (index, sparkle) => {
    const start = 0.4 + index * 0.17;
    return {
      pivot: getCenter(sparkle),
      scale: [[start, 0], ...oscillate(100, [35, 150], start + 0.2, end, 0.7)],
    };
  };
}

/** Returns the motion of each plume of smoke or steam. */
export function swaySmoke(start: number, end: number): (index: number, plume: SceneNode) => Motion {
  return (index, plume) => {
    const { origin, size, center } = getBounds(listContours(plume));
    const plumeStart = start + index * 0.15;
    const stretches = oscillate<Point>(
      [100, 100],
      [
        [115, 88],
        [88, 128],
      ],
      plumeStart + 0.4,
      end,
      1,
    );
    return {
      ...rotateBackAndForth([center[0], origin[1] + size[1]], index % 2 ? 9 : -9, plumeStart, end, 1.1),
      scale: [[plumeStart, 0], ...stretches],
    };
  };
}
