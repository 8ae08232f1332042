import type { Choreography } from './choreography';
import { parseContours, type Point } from './contours';
import { CENTER, oscillate, rotateBackAndForth, scaleIn, slideIn, stretchUp } from './motions';
import {
  createBurst,
  createDiamondRing,
  createRipple,
  createStream,
  GOLD_COLORS,
  PARTICLE_PATHS,
} from './particles';
import { applyMotion, type Motion, type SceneNode } from './scene';

const seconds = 4.6;
const background: SceneNode[] = [createDiamondRing(CENTER, 122, seconds)];
const moon: Motion = slideIn([-26, 34], 0.9, 1.3);

function createFirework(origin: Point, start: number): SceneNode {
  return createBurst(
    {
      path: PARTICLE_PATHS.star,
      colors: ['#FFF1BD', '#F3BB45', '#F9A8B8', '#B9F0D6'],
      count: 14,
      origin,
      start,
    },
    52,
  );
}

function createShootingStar(start: number): SceneNode {
  return {
    contours: parseContours('M128 22 52 66'),
    stroke: '#FFFDF8',
    strokeWidth: 1.6,
    trim: {
      start: [
        [start + 0.15, 0],
        [start + 0.65, 100],
      ],
      end: [
        [start, 0],
        [start + 0.5, 100],
      ],
    },
  };
}

function createBird([x, y]: Point, start: number): SceneNode {
  return applyMotion(
    {
      easing: 'linear',
      offset: [
        [start, [x, y]],
        [seconds - 0.2, [x - 70, y - 22]],
      ],
      scale: oscillate<Point>(
        [100, 100],
        [
          [100, 130],
          [100, 20],
        ],
        start,
        seconds,
        0.45,
      ),
      opacity: [
        [start, 0],
        [start + 0.3, 100],
        [seconds - 0.6, 100],
        [seconds - 0.2, 0],
      ],
    },
    { contours: parseContours('M-7-2q4-3 7 2 3-5 7-2'), stroke: '#FFFDF8', strokeWidth: 1.6 },
  );
}

function flapWing(pivot: Point, direction: 1 | -1): Motion {
  const strokes = oscillate(0, [-6 * direction, 30 * direction], 0.75, seconds - 0.5, 0.85);
  return {
    pivot,
    rotation: [[0.2, 85 * direction], ...strokes],
    scale: [
      [0.2, 45],
      [0.75, 100],
    ],
  };
}

export const VIP_GIFTS: Choreography[] = [
  {
    giftId: 'tent',
    seconds,
    background,
    parts: {
      moon,
      tent: stretchUp([120, 178], 0.55, 0.8),
      fire: {
        pivot: [120, 210],
        scale: [
          [1.3, 0],
          ...oscillate<Point>(
            [100, 100],
            [
              [106, 94],
              [98, 124],
            ],
            1.6,
            seconds,
            0.4,
          ),
        ],
      },
    },
    foreground: [
      createShootingStar(2.2),
      createShootingStar(3.5),
      createStream(
        {
          path: PARTICLE_PATHS.dot,
          colors: ['#FFE9A0', '#FFB03A'],
          count: 22,
          origin: [120, 184],
          start: 1.5,
        },
        [0, -70],
        56,
        seconds,
      ),
    ],
  },
  {
    giftId: 'oasis',
    seconds,
    background,
    parts: {
      sun: {
        ...slideIn([0, 44], 0.5, 1.6),
        pivot: [126, 132],
        scale: oscillate(100, [100, 110], 2, seconds, 1.3),
      },
      pool: scaleIn([120, 190], 0.5, 0.7),
      'palm-left': {
        ...stretchUp([86, 183], 0.8, 0.8),
        ...rotateBackAndForth([86, 183], 4, 1.4, seconds, 1.6),
      },
      'palm-right': {
        ...stretchUp([166, 179], 1.05, 0.8),
        ...rotateBackAndForth([166, 179], 5, 1.6, seconds, 1.5),
      },
      reeds: stretchUp([120, 188], 1.3),
    },
    foreground: [
      ...[1.8, 2.6, 3.4].map((start) => createRipple([122, 191], [44, 11], start)),
      createBird([186, 66], 1.8),
      createBird([200, 80], 2),
    ],
  },
  {
    giftId: 'fort',
    seconds,
    background,
    parts: {
      moon,
      wall: stretchUp([120, 185], 0.45),
      'tower-left': stretchUp([51, 188], 0.7),
      'tower-right': stretchUp([189, 188], 0.85),
      keep: stretchUp([120, 150], 1.1, 0.7),
      gate: scaleIn([120, 186], 1.5),
    },
    foreground: [
      createFirework([44, 44], 1.8),
      createFirework([200, 36], 2.2),
      createFirework([120, 16], 2.6),
      createFirework([20, 96], 3),
      createFirework([220, 90], 3.25),
    ],
  },
  {
    giftId: 'falcon',
    seconds,
    background: [createDiamondRing([120, 124], 108, seconds)],
    parts: {
      'wing-right': flapWing([134, 108], 1),
      'wing-left': flapWing([106, 108], -1),
      tail: {
        pivot: [120, 160],
        scale: oscillate<Point>(
          [100, 100],
          [
            [88, 100],
            [128, 104],
          ],
          0.75,
          seconds - 0.5,
          0.85,
        ),
      },
      head: {
        pivot: [122, 96],
        rotation: [
          [1.4, 0],
          [1.6, -9],
          [2.3, -9],
          [2.5, 7],
          [3.2, 7],
          [3.45, 0],
        ],
      },
      talons: slideIn([0, -14], 0.6, 0.6),
    },
    foreground: [
      createStream(
        { path: PARTICLE_PATHS.feather, colors: GOLD_COLORS, count: 14, origin: [120, 150], start: 1 },
        [0, 110],
        290,
        seconds,
      ),
    ],
  },
];
