import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, type Document, type Element } from '@xmldom/xmldom';

import { parseContours, parseNumbers, type Point } from './contours';
import { applyMotion, type Gradient, type Group, type Motion, type SceneNode } from './scene';

export const ART_DIRECTORY: string = path.join(__dirname, 'art');

function readNumber(element: Element, name: string, fallback: number = 0): number {
  return element.hasAttribute(name) ? Number(element.getAttribute(name)) : fallback;
}

function readInherited(element: Element, name: string): string | null {
  const parent = element.parentElement;
  if (element.hasAttribute(name) || parent?.tagName !== 'g') {
    return element.getAttribute(name);
  }
  return readInherited(parent, name);
}

function findReferenced(document: Document, reference: string): Element {
  const element = document.getElementById(reference.replace(/^(url\()?#|\)$/g, ''));
  if (!element) {
    throw new Error(`Unresolved reference "${reference}"`);
  }
  return element;
}

function readGradient(element: Element): Gradient {
  const stops = [...element.children].map((stop) => ({
    offset: readNumber(stop, 'offset'),
    color: stop.getAttribute('stop-color') ?? '#000000',
    opacity: readNumber(stop, 'stop-opacity', 1),
  }));
  if (element.tagName === 'linearGradient') {
    return {
      isRadial: false,
      start: [0, 0],
      end: [readNumber(element, 'x2', 1), readNumber(element, 'y2')],
      stops,
    };
  }
  const start: Point = [readNumber(element, 'cx', 0.5), readNumber(element, 'cy', 0.5)];
  return { isRadial: true, start, end: [start[0] + readNumber(element, 'r', 0.5), start[1]], stops };
}

function readPaint(document: Document, element: Element, name: string): string | Gradient | undefined {
  const paint = readInherited(element, name);
  if (!paint || paint === 'none') {
    return undefined;
  }
  return paint.startsWith('url') ? readGradient(findReferenced(document, paint)) : paint;
}

export function describeEllipse([x, y]: Point, radiusX: number, radiusY: number = radiusX): string {
  // The control point distance that best approximates a quarter circle.
  const [handleX, handleY] = [radiusX * 0.5523, radiusY * 0.5523];
  const [left, right, top, bottom] = [x - radiusX, x + radiusX, y - radiusY, y + radiusY];
  return (
    `M${x} ${top}C${x + handleX} ${top} ${right} ${y - handleY} ${right} ${y}` +
    `S${x + handleX} ${bottom} ${x} ${bottom}S${left} ${y + handleY} ${left} ${y}S${x - handleX} ${top} ${x} ${top}z`
  );
}

function describeRectangle(element: Element): string {
  const [x, y, width, height, radius] = ['x', 'y', 'width', 'height', 'rx'].map((name) =>
    readNumber(element, name),
  );
  if (radius === 0) {
    return `M${x} ${y}h${width}v${height}h${-width}z`;
  }
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const describeCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return (
    `M${x + radius} ${y}h${innerWidth}${describeCorner(1, 1)}v${innerHeight}${describeCorner(-1, 1)}` +
    `h${-innerWidth}${describeCorner(-1, -1)}v${-innerHeight}${describeCorner(1, -1)}z`
  );
}

function describePath(element: Element): string {
  const center: Point = [readNumber(element, 'cx'), readNumber(element, 'cy')];
  switch (element.tagName) {
    case 'path':
      return element.getAttribute('d') ?? '';
    case 'circle':
      return describeEllipse(center, readNumber(element, 'r'));
    case 'ellipse':
      return describeEllipse(center, readNumber(element, 'rx'), readNumber(element, 'ry'));
    case 'rect':
      return describeRectangle(element);
    default:
      throw new Error(`Unsupported SVG element <${element.tagName}>`);
  }
}

function convertTransform(name: string, [first, second, third]: number[]): Motion {
  switch (name) {
    case 'translate':
      return { offset: [[0, [first, second]]] };
    case 'scale':
      return { scale: [[0, [first * 100, (second ?? first) * 100]]] };
    case 'rotate':
      return { pivot: [second ?? 0, third ?? 0], rotation: [[0, first]] };
    default:
      throw new Error(`Unsupported SVG transform "${name}"`);
  }
}

function readContent(document: Document, element: Element): SceneNode {
  if (element.tagName === 'use') {
    return readNode(document, findReferenced(document, element.getAttribute('href') ?? ''));
  }
  if (element.tagName === 'g' || element.tagName === 'svg') {
    const children = [...element.children].filter((child) => child.tagName !== 'defs');
    return { children: children.map((child) => readNode(document, child)) };
  }
  return {
    contours: parseContours(describePath(element)),
    fill: readPaint(document, element, 'fill'),
    fillOpacity: readNumber(element, 'fill-opacity', 1),
    stroke: readPaint(document, element, 'stroke'),
    strokeWidth: Number(readInherited(element, 'stroke-width') ?? 1),
    dashes: parseNumbers(element.getAttribute('stroke-dasharray') ?? ''),
  };
}

function readNode(document: Document, element: Element): SceneNode {
  const transforms = [...(element.getAttribute('transform') ?? '').matchAll(/(\w+)\(([^)]*)\)/g)];
  const motions = transforms.map(([, name, values]) => convertTransform(name, parseNumbers(values)));
  if (element.hasAttribute('opacity')) {
    motions.push({ opacity: [[0, readNumber(element, 'opacity') * 100]] });
  }
  const node = motions.reduceRight<SceneNode>(
    (child, motion) => applyMotion(motion, child),
    readContent(document, element),
  );
  const id = element.getAttribute('id');
  return id ? { ...node, id } : node;
}

/** Reads art/<giftId>.svg, or only the group with the given id. */
export function readArt(giftId: string, groupId?: string): Group {
  const source = readFileSync(path.join(ART_DIRECTORY, `${giftId}.svg`), 'utf8');
  const document = new DOMParser().parseFromString(source, 'image/svg+xml');
  const root = groupId ? findReferenced(document, `#${groupId}`) : document.getElementsByTagName('svg')[0];
  return { children: [readNode(document, root)] };
}
