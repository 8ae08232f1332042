import { addPoints, getBounds, type Contour, type Point } from './contours';
import { isGroup, type Gradient, type Motion, type SceneNode, type Shape, type Track } from './scene';

// Only shape layers, transforms, gradients and trim paths are emitted: lottie-ios's Core Animation
// engine and lottie-android draw those without offscreen buffers.

type LottieObject = Record<string, unknown>;

const FRAME_RATE = 60;
const ART_SIZE = 240;
/** Room around the art for particles and overshoot. */
const MARGIN = 40;
const EASINGS = {
  inOut: { o: { x: [0.4], y: [0] }, i: { x: [0.5], y: [1] } },
  out: { o: { x: [0.1], y: [0.7] }, i: { x: [0.4], y: [1] } },
  linear: { o: { x: [0.3], y: [0.3] }, i: { x: [0.7], y: [0.7] } },
};

function encodeConstant(value: unknown): LottieObject {
  return { a: 0, k: value };
}

function encodeTrack(track: Track<number | Point>, easing?: Motion['easing']): LottieObject {
  if (track.length === 1) {
    return encodeConstant(track[0][1]);
  }
  const keyframes = track.map(([seconds, value], index) => ({
    t: Math.round(seconds * FRAME_RATE),
    s: typeof value === 'number' ? [value] : value,
    ...(index < track.length - 1 ? EASINGS[easing ?? 'inOut'] : {}),
  }));
  return { a: 1, k: keyframes };
}

function encodeTransform(motion: Motion = {}): LottieObject {
  const {
    pivot = [0, 0],
    offset = [[0, [0, 0]]],
    scale = [[0, 100]],
    rotation = [[0, 0]],
    opacity = [[0, 100]],
  } = motion;
  const positions: Track<Point> = offset.map(([seconds, delta]) => [seconds, addPoints(pivot, delta)]);
  const scales: Track<Point> = scale.map(([seconds, value]) => [
    seconds,
    typeof value === 'number' ? [value, value] : value,
  ]);
  return {
    a: encodeConstant(pivot),
    p: encodeTrack(positions, motion.easing),
    s: encodeTrack(scales, motion.easing),
    r: encodeTrack(rotation, motion.easing),
    o: encodeTrack(opacity),
  };
}

function parseColor(color: string): number[] {
  const digits = color.length === 4 ? color.slice(1).replace(/./g, '$&$&') : color.slice(1);
  return [0, 2, 4].map((index) => parseInt(digits.slice(index, index + 2), 16) / 255);
}

function encodePaint(
  paint: string | Gradient,
  contours: Contour[],
  solidType: string,
  gradientType: string,
): LottieObject {
  if (typeof paint === 'string') {
    return { ty: solidType, c: encodeConstant([...parseColor(paint), 1]) };
  }
  const { origin, size } = getBounds(contours);
  const encodePoint = ([x, y]: Point): LottieObject =>
    encodeConstant(addPoints(origin, [x * size[0], y * size[1]]));
  const colors = paint.stops.flatMap((stop) => [stop.offset, ...parseColor(stop.color)]);
  const isOpaque = paint.stops.every((stop) => stop.opacity === 1);
  const opacities = isOpaque ? [] : paint.stops.flatMap((stop) => [stop.offset, stop.opacity]);
  return {
    ty: gradientType,
    t: paint.isRadial ? 2 : 1,
    s: encodePoint(paint.start),
    e: encodePoint(paint.end),
    g: { p: paint.stops.length, k: encodeConstant([...colors, ...opacities]) },
  };
}

function encodeContour({ vertices, isClosed }: Contour): LottieObject {
  const shape = {
    c: isClosed,
    v: vertices.map((vertex) => vertex.position),
    i: vertices.map((vertex) => vertex.incoming),
    o: vertices.map((vertex) => vertex.outgoing),
  };
  return { ty: 'sh', ks: encodeConstant(shape) };
}

function encodeShape({
  contours,
  fill,
  fillOpacity = 1,
  stroke,
  strokeWidth = 1,
  dashes = [],
  trim,
}: Shape): LottieObject[] {
  const items = contours.map(encodeContour);
  if (trim) {
    items.push({
      ty: 'tm',
      s: encodeTrack(trim.start),
      e: encodeTrack(trim.end),
      o: encodeConstant(0),
      m: 1,
    });
  }
  if (stroke) {
    const pattern = [...dashes, 0].map((length, index) => ({
      n: 'dgo'[index],
      nm: 'dgo'[index],
      v: encodeConstant(length),
    }));
    items.push({
      ...encodePaint(stroke, contours, 'st', 'gs'),
      o: encodeConstant(100),
      w: encodeConstant(strokeWidth),
      lc: 2,
      lj: 2,
      ml: 4,
      ...(dashes.length > 0 ? { d: pattern } : {}),
    });
  }
  if (fill) {
    items.push({ ...encodePaint(fill, contours, 'fl', 'gf'), o: encodeConstant(fillOpacity * 100), r: 1 });
  }
  return items;
}

function encodeNode(node: SceneNode): LottieObject {
  // Lottie lists items front to back.
  const items = isGroup(node) ? node.children.map(encodeNode).reverse() : encodeShape(node);
  return {
    ty: 'gr',
    it: [...items, { ty: 'tr', ...encodeTransform(isGroup(node) ? node.motion : undefined) }],
  };
}

export function encodeLottie(name: string, seconds: number, root: SceneNode): string {
  const range = { ip: 0, op: Math.round(seconds * FRAME_RATE) };
  const size = ART_SIZE + 2 * MARGIN;
  const transform = encodeTransform({ offset: [[0, [MARGIN, MARGIN]]] });
  const layer = {
    ty: 4,
    nm: name,
    ind: 1,
    ...range,
    st: 0,
    sr: 1,
    ks: transform,
    shapes: [encodeNode(root)],
  };
  const animation = {
    v: '5.9.0',
    nm: name,
    fr: FRAME_RATE,
    ...range,
    w: size,
    h: size,
    assets: [],
    layers: [layer],
  };
  return JSON.stringify(animation, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(3)) : value,
  );
}
