'worklet';

import { getHeading, offsetPoint, type Actor, type Point } from '../engine/arena';
import { getSegments, getSnakeRadius } from '../engine/snake';
import { isInView, projectPoint, type Camera } from './camera';
import type { Layers } from './scene';
import { drawDiamond, drawEyes, formatPoint } from './shapes';

const TAPERED_SEGMENT_COUNT = 9;
const HEAD_SCALE = 1.18;

/** Returns a segment's share of the body's radius: wider at the head, and narrowing to the tail. */
function getSegmentScale(index: number, segmentCount: number): number {
  return index < 2
    ? HEAD_SCALE
    : Math.min(1, 0.35 + (0.65 * (segmentCount - 1 - index)) / TAPERED_SEGMENT_COUNT);
}

function drawTongue(head: Point, heading: number, radius: number): string {
  const fork = offsetPoint(head, heading, radius * 1.5);
  const tips = [heading - 0.6, heading + 0.6].map((angle) => offsetPoint(fork, angle, radius * 0.4));
  return [head, ...tips].map((end) => `M${formatPoint(fork)}L${formatPoint(end)}`).join('');
}

export function drawSnake(snake: Actor, camera: Camera, layers: Layers): string {
  const segments = getSegments(snake);
  const margin = 2 * getSnakeRadius(snake);
  if (!segments.some((segment) => isInView(camera, segment, margin))) {
    return '';
  }
  const radius = getSnakeRadius(snake) * camera.zoom;
  const leftEdge: string[] = [];
  const rightEdge: string[] = [];
  segments.forEach((segment, index) => {
    const centre = projectPoint(camera, segment);
    const previous = segments[index - 1];
    const heading = previous ? getHeading(segment, previous) : snake.heading;
    const segmentRadius = radius * getSegmentScale(index, segments.length);
    leftEdge.push(formatPoint(offsetPoint(centre, heading - Math.PI / 2, segmentRadius)));
    rightEdge.push(formatPoint(offsetPoint(centre, heading + Math.PI / 2, segmentRadius)));
    if (index > 1 && index % 2 === 0 && isInView(camera, segment, margin)) {
      layers.patterns += drawDiamond(centre, heading, segmentRadius * 0.66);
      layers.whites += drawDiamond(centre, heading, segmentRadius * 0.24);
    }
  });
  const head = projectPoint(camera, snake);
  const headRadius = radius * HEAD_SCALE;
  const eyes = drawEyes(head, headRadius, snake.heading, snake.targetHeading);
  layers.whites += eyes.whites;
  layers.pupils += eyes.pupils;
  layers.tongues += drawTongue(head, snake.heading, headRadius);
  // SVG enlarges an arc's radius until the arc fits, so a radius of 1 gives a semicircle.
  const semicircle = 'A1 1 0 0 0 ';
  return `M${leftEdge.join('L')}${semicircle}${rightEdge.reverse().join('L')}${semicircle}${leftEdge[0]}Z`;
}
