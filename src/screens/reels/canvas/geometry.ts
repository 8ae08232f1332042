import { MAX_LAYER_SCALE, MIN_LAYER_SCALE } from '../limits';
import type { ClipTransform } from '../types';

export interface Size {
  width: number;
  height: number;
}

/** Layers are laid out at this size and then scaled, so that text wraps alike on every phone. */
export const REFERENCE_CANVAS: Size = { width: 720, height: 1280 };

/** The canvas may exceed its frame by this factor in order to fill it. */
const MAX_OVERFLOW_FACTOR = 1.18;
/** A layer's centre stays this far inside the canvas, so that no frame crops it out of reach. */
const EDGE_MARGIN = 0.08;

/** Returns the 9:16 size that covers `frame`, or less where covering would crop too much. */
export function fitCanvas(frame: Size): Size {
  const scales = [frame.width / REFERENCE_CANVAS.width, frame.height / REFERENCE_CANVAS.height];
  const scale = Math.min(Math.max(...scales), Math.min(...scales) * MAX_OVERFLOW_FACTOR);
  return { width: REFERENCE_CANVAS.width * scale, height: REFERENCE_CANVAS.height * scale };
}

export function getDisplayScale(transform: ClipTransform, canvas: Size): number {
  'worklet';
  return (transform.scale * canvas.width) / REFERENCE_CANVAS.width;
}

interface LayerStyle {
  transform: [{ translateX: number }, { translateY: number }, { rotate: string }, { scale: number }];
}

/** Positions a layer whose centre starts at the canvas's top left corner. */
export function getLayerStyle(transform: ClipTransform, canvas: Size): LayerStyle {
  'worklet';
  return {
    transform: [
      { translateX: transform.x * canvas.width },
      { translateY: transform.y * canvas.height },
      { rotate: `${transform.rotationDegrees}deg` },
      { scale: getDisplayScale(transform, canvas) },
    ],
  };
}

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function moveTransform(
  transform: ClipTransform,
  deltaX: number,
  deltaY: number,
  canvas: Size,
): ClipTransform {
  'worklet';
  return {
    ...transform,
    x: clamp(transform.x + deltaX / canvas.width, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clamp(transform.y + deltaY / canvas.height, EDGE_MARGIN, 1 - EDGE_MARGIN),
  };
}

export function scaleTransform(transform: ClipTransform, factor: number): ClipTransform {
  'worklet';
  return { ...transform, scale: clamp(transform.scale * factor, MIN_LAYER_SCALE, MAX_LAYER_SCALE) };
}

export function rotateTransform(transform: ClipTransform, radians: number): ClipTransform {
  'worklet';
  const degrees = transform.rotationDegrees + (radians * 180) / Math.PI;
  return { ...transform, rotationDegrees: degrees - 360 * Math.round(degrees / 360) };
}

/** Scales and rotates a layer of unscaled size `content` so that its bottom left corner follows a drag. */
export function dragCorner(
  transform: ClipTransform,
  content: Size,
  drag: { translationX: number; translationY: number },
  canvas: Size,
): ClipTransform {
  'worklet';
  const radius = (Math.hypot(content.width, content.height) / 2) * getDisplayScale(transform, canvas);
  const angle = Math.atan2(content.height, -content.width) + (transform.rotationDegrees * Math.PI) / 180;
  const x = radius * Math.cos(angle) + drag.translationX;
  const y = radius * Math.sin(angle) + drag.translationY;
  return rotateTransform(scaleTransform(transform, Math.hypot(x, y) / radius), Math.atan2(y, x) - angle);
}
