import type { Choreography } from './choreography';
import { dropIn, getCenter, rotateBackAndForth, scaleIn, swaySmoke } from './motions';
import { createRipple, createStream, PARTICLE_PATHS } from './particles';

const seconds = 2.2;
const DATE_COUNT = 10;

export const BASIC_GIFTS: Choreography[] = [
  {
    giftId: 'finjan',
    seconds,
    parts: {
      cup: { ...dropIn(0.2, 70), ...rotateBackAndForth([120, 194], 5, 0.5, 1.3, 0.4) },
      steam: swaySmoke(0.6, seconds),
    },
    foreground: [createRipple([120, 103], [50, 10], 0.8), createRipple([120, 103], [50, 10], 1.2)],
  },
  {
    giftId: 'dates',
    seconds,
    parts: {
      // The first member is the bowl's interior; the dates follow from the top of the pile down.
      dates: (index) => (index === 0 ? {} : dropIn(0.25 + (DATE_COUNT - index) * 0.07, 80)),
      fronds: { ...scaleIn([120, 116], 1), ...rotateBackAndForth([120, 116], 6, 1.2, seconds, 0.6) },
    },
  },
  {
    giftId: 'rose',
    seconds,
    parts: {
      rose: rotateBackAndForth([100, 224], 6, 0.4, seconds, 1.2),
      petals: (index) => scaleIn([120, 132], 0.15 + (index < 6 ? 0 : 0.35), 0.7),
      ribbon: scaleIn([120, 205], 0.7),
    },
    foreground: [
      createStream(
        {
          path: PARTICLE_PATHS.petal,
          colors: ['#F9A8B8', '#E9688A', '#C93A62'],
          count: 10,
          origin: [125, 100],
          start: 0.6,
        },
        [-10, 150],
        270,
        seconds,
      ),
    ],
  },
  {
    giftId: 'misbaha',
    seconds,
    parts: {
      misbaha: rotateBackAndForth([86, 26], 7, 0.4, seconds, 1.2),
      beads: (index, bead) => ({
        pivot: getCenter(bead),
        scale: [
          [0.1 + index * 0.025, 0],
          [0.3 + index * 0.025, 100],
          [0.9 + index * 0.045, 100],
          [1.05 + index * 0.045, 140],
          [1.25 + index * 0.045, 100],
        ],
      }),
      tassel: rotateBackAndForth([120, 188], -18, 0.5, seconds, 0.8),
    },
  },
];
