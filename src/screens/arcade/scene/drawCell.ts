'worklet';

import { offsetPoint, type Actor } from '../engine/arena';
import { getCellRadius } from '../engine/cells';
import { isInView, projectPoint, type Camera } from './camera';
import type { Layers } from './scene';
import { drawCircle, drawDiamond, drawEyes } from './shapes';

/** The angles from the heading at which a cell's back carries a Sadu diamond, in radians. */
const DIAMOND_ANGLES = [-1, -0.5, 0, 0.5, 1].map((angle) => Math.PI + angle);

export function drawCell(cell: Actor, camera: Camera, layers: Layers): string {
  if (!isInView(camera, cell, getCellRadius(cell))) {
    return '';
  }
  const centre = projectPoint(camera, cell);
  const radius = getCellRadius(cell) * camera.zoom;
  for (const angle of DIAMOND_ANGLES) {
    const heading = cell.heading + angle;
    const diamondCentre = offsetPoint(centre, heading, radius * 0.66);
    layers.patterns += drawDiamond(diamondCentre, heading, radius * 0.17);
    layers.whites += drawDiamond(diamondCentre, heading, radius * 0.06);
  }
  const eyes = drawEyes(
    offsetPoint(centre, cell.heading, radius * 0.1),
    radius * 0.75,
    cell.heading,
    cell.targetHeading,
  );
  layers.whites += eyes.whites;
  layers.pupils += eyes.pupils;
  return drawCircle(centre, radius);
}
