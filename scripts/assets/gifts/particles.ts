import { addPoints, getPolarPoint, parseContours, type Point } from './contours';
import { CENTER } from './motions';
import { describeEllipse } from './readArt';
import { applyMotion, type Group, type Shape } from './scene';

export const GOLD_COLORS: string[] = ['#FFF1BD', '#F3BB45', '#FCE49B', '#8BC4AB'];

export const PARTICLE_PATHS = {
  diamond: 'M0-5l3.5 5-3.5 5-3.5-5z',
  star: 'M0-7Q0 0 7 0Q0 0 0 7Q0 0-7 0Q0 0 0-7z',
  dot: describeEllipse([0, 0], 2.4),
  petal: 'M0-8c8 3 8 12 0 16-7-4-7-12 0-16z',
  feather: 'M0-11q7 12 0 22-5-10 0-22z',
};

export interface Emission {
  path: string;
  colors: string[];
  count: number;
  origin: Point;
  start: number;
}

/** Returns a repeatable, evenly spread value in [0, 1), so that regenerating changes no file. */
function getSpread(index: number): number {
  return (index * 0.618034) % 1;
}

function createParticle({ path, colors }: Emission, index: number): Shape {
  return { contours: parseContours(path), fill: colors[index % colors.length] };
}

/** Particles that fly outward in every direction at once. */
export function createBurst(emission: Emission, radius: number): Group {
  const { count, origin, start } = emission;
  const children = Array.from({ length: count }, (_, index) => {
    const end = start + 0.9 + getSpread(index) * 0.4;
    const travel = getPolarPoint(radius * (0.7 + 0.3 * getSpread(index + 3)), (2 * Math.PI * index) / count);
    return applyMotion(
      {
        easing: 'out',
        offset: [
          [start, origin],
          [end, addPoints(origin, travel)],
        ],
        scale: [
          [start, 0],
          [end, 80 + getSpread(index) * 60],
        ],
        rotation: [
          [start, 0],
          [end, index % 2 ? 180 : -180],
        ],
        opacity: [
          [end - 0.4, 100],
          [end, 0],
        ],
      },
      createParticle(emission, index),
    );
  });
  return { children };
}

/** Particles that drift along travel one after another, the last of them vanishing at end. */
export function createStream(emission: Emission, travel: Point, width: number, end: number): Group {
  const lifetime = 1.1;
  const { count, origin } = emission;
  const children = Array.from({ length: count }, (_, index) => {
    const start = emission.start + ((end - lifetime - emission.start) * index) / (count - 1);
    const sideways = (getSpread(index) - 0.5) * width;
    const from = addPoints(origin, [sideways / 2, 0]);
    return applyMotion(
      {
        easing: 'linear',
        offset: [
          [start, from],
          [start + lifetime, addPoints(from, addPoints(travel, [sideways / 2, 0]))],
        ],
        scale: [[start, 70 + getSpread(index + 1) * 50]],
        rotation: [
          [start, index * 50],
          [start + lifetime, index * 50 + sideways * 2],
        ],
        opacity: [
          [start, 0],
          [start + 0.2, 100],
          [start + lifetime - 0.4, 100],
          [start + lifetime, 0],
        ],
      },
      createParticle(emission, index),
    );
  });
  return { children };
}

/** An outline that expands and fades. */
export function createRipple(center: Point, radii: Point, start: number): Group {
  return applyMotion(
    {
      pivot: center,
      easing: 'out',
      scale: [
        [start, 10],
        [start + 0.9, 100],
      ],
      opacity: [
        [start, 0],
        [start + 0.1, 90],
        [start + 0.9, 0],
      ],
    },
    { contours: parseContours(describeEllipse(center, ...radii)), stroke: '#FFF1BD', strokeWidth: 2 },
  );
}

/** A slowly turning wheel of light behind a premium gift. */
export function createRays(end: number): Group {
  const rayCount = 14;
  const pathData = Array.from({ length: rayCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / rayCount;
    const corners = [angle, angle + 0.2].map((radians) =>
      addPoints(CENTER, getPolarPoint(156, radians)).map((value) => value.toFixed(1)),
    );
    return `M${CENTER.join(' ')}L${corners.flat().join(' ')}z`;
  }).join('');
  const stops = [0.55, 0.22, 0].map((opacity, index) => ({ offset: index / 2, color: '#F3BB45', opacity }));
  return applyMotion(
    {
      pivot: CENTER,
      easing: 'linear',
      rotation: [
        [0, 0],
        [end, 18 * end],
      ],
      opacity: [
        [0.1, 0],
        [0.7, 100],
      ],
    },
    { contours: parseContours(pathData), fill: { isRadial: true, start: [0.5, 0.5], end: [1, 0.5], stops } },
  );
}

/** A turning ring of Sadu diamonds around a VIP gift's medallion. */
export function createDiamondRing(center: Point, radius: number, end: number): Group {
  const count = 32;
  const diamonds = Array.from({ length: count }, (_, index) =>
    applyMotion(
      {
        offset: [[0, addPoints(center, getPolarPoint(radius, (2 * Math.PI * index) / count))]],
        rotation: [[0, 90 + (360 * index) / count]],
        scale: [
          [0.3 + index / 45, 0],
          [0.55 + index / 45, index % 2 ? 75 : 125],
        ],
      },
      { contours: parseContours(PARTICLE_PATHS.diamond), fill: index % 2 ? '#8BC4AB' : '#F3BB45' },
    ),
  );
  const outline: Shape = {
    contours: parseContours(describeEllipse(center, radius + 12)),
    stroke: '#E5C76A',
    strokeWidth: 0.8,
    trim: {
      start: [[0, 0]],
      end: [
        [0.3, 0],
        [1.3, 100],
      ],
    },
  };
  return applyMotion(
    {
      pivot: center,
      easing: 'linear',
      rotation: [
        [0, 0],
        [end, -9 * end],
      ],
    },
    outline,
    ...diamonds,
  );
}
