import type { Choreography } from './choreography';
import { parseContours } from './contours';
import { dropIn, oscillate, rotateBackAndForth, scaleIn, swaySmoke } from './motions';
import {
  createBurst,
  createRays,
  createRipple,
  createStream,
  GOLD_COLORS,
  PARTICLE_PATHS,
} from './particles';
import { readArt } from './readArt';
import { applyMotion, type SceneNode } from './scene';

const seconds = 3.2;
const background: SceneNode[] = [createRays(seconds)];

const pouringCup: SceneNode = applyMotion(
  {
    pivot: [120, 120],
    offset: [[0, [-98, 112]]],
    scale: [
      [0.6, 0],
      [0.95, 40],
      [2.6, 40],
      [2.95, 0],
    ],
  },
  readArt('finjan', 'saucer'),
  readArt('finjan', 'cup'),
);

const coffeeStream: SceneNode = {
  contours: parseContours('M32 122Q21 150 22 224'),
  stroke: '#D9A238',
  strokeWidth: 4,
  trim: {
    start: [
      [1.95, 0],
      [2.25, 100],
    ],
    end: [
      [1.1, 0],
      [1.4, 100],
    ],
  },
};

export const PREMIUM_GIFTS: Choreography[] = [
  {
    giftId: 'dallah',
    seconds,
    background,
    parts: {
      dallah: {
        pivot: [126, 150],
        rotation: [
          [0.6, 0],
          [1.15, -32],
          [2.05, -32],
          [2.6, 4],
          [2.9, 0],
        ],
        offset: [
          [0.6, [0, 0]],
          [1.15, [22, -32]],
          [2.05, [22, -32]],
          [2.6, [0, 0]],
        ],
      },
      lid: {
        pivot: [156, 84],
        rotation: [
          [2.45, 0],
          [2.65, 14],
          [2.85, 0],
          [2.95, 4],
          [3.05, 0],
        ],
      },
    },
    foreground: [
      pouringCup,
      coffeeStream,
      createBurst(
        { path: PARTICLE_PATHS.star, colors: GOLD_COLORS, count: 9, origin: [22, 222], start: 1.45 },
        48,
      ),
    ],
  },
  {
    giftId: 'mabkhara',
    seconds,
    background,
    parts: {
      embers: { ...dropIn(0.4, 60), pivot: [120, 98], scale: oscillate(100, [97, 112], 0.9, seconds, 0.5) },
      smoke: swaySmoke(0.7, seconds),
    },
    foreground: [
      createStream(
        {
          path: PARTICLE_PATHS.dot,
          colors: ['#FFB03A', '#FFE9A0', '#EE7A1E'],
          count: 26,
          origin: [120, 78],
          start: 0.65,
        },
        [0, -105],
        120,
        seconds,
      ),
    ],
  },
  {
    giftId: 'oud',
    seconds,
    background,
    parts: {
      stopper: {
        pivot: [120, 80],
        offset: [
          [0.6, [0, 0]],
          [1.05, [34, -36]],
          [2.3, [38, -32]],
          [2.6, [0, -24]],
          [2.8, [0, 0]],
        ],
        rotation: [
          [0.6, 0],
          [1.05, 26],
          [2.3, 32],
          [2.6, 0],
        ],
      },
      label: {
        pivot: [120, 165],
        rotation: [
          [0.2, -180],
          [1, 0],
        ],
        scale: [
          [0.2, 0],
          [0.8, 100],
        ],
      },
      tassel: rotateBackAndForth([136, 90], 7, 0.3, seconds, 0.9),
    },
    foreground: [
      createStream(
        { path: PARTICLE_PATHS.star, colors: GOLD_COLORS, count: 16, origin: [120, 78], start: 0.85 },
        [-52, -92],
        70,
        3,
      ),
      createStream(
        {
          path: PARTICLE_PATHS.dot,
          colors: ['#F7C552', '#FFFDF8'],
          count: 20,
          origin: [120, 78],
          start: 0.8,
        },
        [-34, -100],
        96,
        3,
      ),
    ],
  },
  {
    giftId: 'sword',
    seconds,
    background,
    parts: {
      scabbard: {
        ...scaleIn([168, 190], 0.2),
        rotation: [
          [0.5, 42],
          [0.95, 50],
          [1.15, -4],
          [1.35, 0],
        ],
      },
      sword: {
        pivot: [72, 190],
        rotation: [[0.2, -50], [0.9, -62], [1.15, 5], ...oscillate(0, [-4, 4], 1.35, seconds, 0.9)],
      },
    },
    foreground: [
      createRipple([124, 112], [110, 110], 1.12),
      createBurst(
        {
          path: PARTICLE_PATHS.star,
          colors: ['#FFFFFF', '#FFF1BD', '#F3BB45'],
          count: 20,
          origin: [124, 112],
          start: 1.12,
        },
        135,
      ),
      applyMotion(
        {
          offset: [
            [1.8, [92, 160]],
            [2.25, [152, 80]],
            [2.6, [228, 37]],
          ],
          scale: [
            [1.8, 0],
            [2.2, 220],
            [2.6, 300],
            [2.9, 0],
          ],
          rotation: [
            [1.8, 0],
            [2.9, 180],
          ],
          easing: 'linear',
        },
        { contours: parseContours(PARTICLE_PATHS.star), fill: '#FFFFFF' },
      ),
    ],
  },
];
