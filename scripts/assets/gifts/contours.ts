export type Point = readonly [x: number, y: number];

/** A cubic Bézier vertex whose control points are relative to its position, as in Lottie. */
export interface Vertex {
  position: Point;
  incoming: Point;
  outgoing: Point;
}

export interface Contour {
  vertices: Vertex[];
  isClosed: boolean;
}

type Cubic = readonly [firstControl: Point, secondControl: Point, end: Point];

const ARGUMENT_COUNTS: Record<string, number> = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 };
const ORIGIN: Point = [0, 0];

export const addPoints = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];
const subtractPoints = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
const mixPoints = (a: Point, b: Point, ratio: number): Point => [
  a[0] + (b[0] - a[0]) * ratio,
  a[1] + (b[1] - a[1]) * ratio,
];

export function getPolarPoint(radius: number, radians: number): Point {
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export function parseNumbers(text: string): number[] {
  return (text.match(/-?(?:\d+\.?\d*|\.\d+)/g) ?? []).map(Number);
}

/** Approximates a circular SVG arc with cubics of at most 90 degrees. */
function convertArc(start: Point, end: Point, values: number[]): Cubic[] {
  const [requestedRadius, , , isLarge, isClockwise] = values;
  const [deltaX, deltaY] = subtractPoints(end, start);
  const halfChord = Math.hypot(deltaX, deltaY) / 2;
  const radius = Math.max(requestedRadius, halfChord);
  const centerDistance = Math.sqrt(radius ** 2 - halfChord ** 2) * (isLarge === isClockwise ? -1 : 1);
  const center = addPoints(
    mixPoints(start, end, 0.5),
    getPolarPoint(centerDistance, Math.atan2(deltaY, deltaX) + Math.PI / 2),
  );
  const smallSweep = 2 * Math.asin(halfChord / radius);
  const sweep = (isLarge ? 2 * Math.PI - smallSweep : smallSweep) * (isClockwise ? 1 : -1);
  const segmentCount = Math.ceil(Math.abs(sweep) / (Math.PI / 2));
  const step = sweep / segmentCount;
  const handleLength = (4 / 3) * Math.tan(step / 4) * radius;
  const startAngle = Math.atan2(start[1] - center[1], start[0] - center[0]);
  return Array.from({ length: segmentCount }, (_, index): Cubic => {
    const angle = startAngle + index * step;
    const from = addPoints(center, getPolarPoint(radius, angle));
    const to = addPoints(center, getPolarPoint(radius, angle + step));
    return [
      addPoints(from, getPolarPoint(handleLength, angle + Math.PI / 2)),
      subtractPoints(to, getPolarPoint(handleLength, angle + step + Math.PI / 2)),
      to,
    ];
  });
}

function splitCommands(pathData: string): [letter: string, values: number[]][] {
  return [...pathData.matchAll(/([a-z])([^a-z]*)/gi)].flatMap(([, letter, text]) => {
    const values = parseNumbers(text);
    const count = ARGUMENT_COUNTS[letter.toLowerCase()];
    const repeatedLetter = letter.replace('m', 'l').replace('M', 'L');
    return Array.from({ length: count ? values.length / count : 1 }, (_, index): [string, number[]] => [
      index === 0 ? letter : repeatedLetter,
      values.slice(index * count, (index + 1) * count),
    ]);
  });
}

/** Converts SVG path data to contours. Arcs must be circular. */
export function parseContours(pathData: string): Contour[] {
  const contours: Contour[] = [];
  let current = ORIGIN;
  let lastControl = ORIGIN;

  const appendCubic = ([firstControl, secondControl, end]: Cubic): void => {
    const { vertices } = contours[contours.length - 1];
    vertices[vertices.length - 1].outgoing = subtractPoints(firstControl, current);
    vertices.push({ position: end, incoming: subtractPoints(secondControl, end), outgoing: ORIGIN });
    current = end;
    lastControl = secondControl;
  };
  const appendLine = (end: Point): void => appendCubic([current, end, end]);
  const appendQuadratic = (control: Point, end: Point): void => {
    appendCubic([mixPoints(current, control, 2 / 3), mixPoints(end, control, 2 / 3), end]);
    lastControl = control;
  };

  for (const [letter, values] of splitCommands(pathData)) {
    const command = letter.toLowerCase();
    const base = letter === command ? current : ORIGIN;
    const readPoint = (index: number): Point => addPoints(base, [values[index], values[index + 1]]);
    const reflectedControl = mixPoints(lastControl, current, 2);
    switch (command) {
      case 'm':
        current = readPoint(0);
        contours.push({
          vertices: [{ position: current, incoming: ORIGIN, outgoing: ORIGIN }],
          isClosed: false,
        });
        break;
      case 'l':
        appendLine(readPoint(0));
        break;
      case 'h':
        appendLine([base[0] + values[0], current[1]]);
        break;
      case 'v':
        appendLine([current[0], base[1] + values[0]]);
        break;
      case 'c':
        appendCubic([readPoint(0), readPoint(2), readPoint(4)]);
        break;
      case 's':
        appendCubic([reflectedControl, readPoint(0), readPoint(2)]);
        break;
      case 'q':
        appendQuadratic(readPoint(0), readPoint(2));
        break;
      case 't':
        appendQuadratic(reflectedControl, readPoint(0));
        break;
      case 'a':
        convertArc(current, readPoint(5), values).forEach(appendCubic);
        break;
      case 'z':
        contours[contours.length - 1].isClosed = true;
        current = contours[contours.length - 1].vertices[0].position;
        break;
      default:
        throw new Error(`Unsupported path command "${letter}"`);
    }
  }
  return contours;
}

export interface Bounds {
  origin: Point;
  size: Point;
  center: Point;
}

/** Returns the bounds of the vertices and the midpoints between them, which is enough to place a gradient. */
export function getBounds(contours: Contour[]): Bounds {
  const points = contours.flatMap(({ vertices }) =>
    vertices.flatMap((vertex, index): Point[] => {
      const next = vertices[index + 1] ?? vertex;
      const bulge = mixPoints(ORIGIN, addPoints(vertex.outgoing, next.incoming), 3 / 8);
      return [vertex.position, addPoints(mixPoints(vertex.position, next.position, 0.5), bulge)];
    }),
  );
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const origin: Point = [Math.min(...xValues), Math.min(...yValues)];
  const corner: Point = [Math.max(...xValues), Math.max(...yValues)];
  return { origin, size: subtractPoints(corner, origin), center: mixPoints(origin, corner, 0.5) };
}
