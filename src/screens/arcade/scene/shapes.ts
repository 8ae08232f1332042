'worklet';
// Each function returns SVG path data. Concatenated data draws many shapes with one element.

import { offsetPoint, type Point } from '../engine/arena';

/** One decimal is finer than a pixel, and keeps the data short to parse. */
function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function drawCircle({ x, y }: Point, radius: number): string {
  const size = roundCoordinate(radius);
  const arc = `a${size} ${size} 0 1 0`;
  return `M${roundCoordinate(x - size)} ${roundCoordinate(y)}${arc} ${2 * size} 0${arc} ${-2 * size} 0`;
}

export function drawRectangle(from: Point, to: Point): string {
  return `M${formatPoint(from)}H${roundCoordinate(to.x)}V${roundCoordinate(to.y)}H${roundCoordinate(from.x)}Z`;
}

export function drawDiamond(centre: Point, heading: number, radius: number): string {
  const x = roundCoordinate(Math.cos(heading) * radius);
  const y = roundCoordinate(Math.sin(heading) * radius);
  const corners = [
    { x: centre.x + x, y: centre.y + y },
    { x: centre.x - y, y: centre.y + x },
    { x: centre.x - x, y: centre.y - y },
    { x: centre.x + y, y: centre.y - x },
  ];
  return `M${corners.map(formatPoint).join('L')}Z`;
}

/** Returns a pair of eyes on a head of `radius` that faces `heading` and looks towards `gazeHeading`. */
export function drawEyes(
  head: Point,
  radius: number,
  heading: number,
  gazeHeading: number,
): { whites: string; pupils: string } {
  const centres = [heading - 0.85, heading + 0.85].map((angle) => offsetPoint(head, angle, radius * 0.55));
  return {
    whites: centres.map((centre) => drawCircle(centre, radius * 0.34)).join(''),
    pupils: centres
      .map((centre) => drawCircle(offsetPoint(centre, gazeHeading, radius * 0.13), radius * 0.18))
      .join(''),
  };
}
