import { CENTER, oscillate, scaleIn, twinkleUntil } from './motions';
import { createBurst, createRipple, GOLD_COLORS, PARTICLE_PATHS } from './particles';
import { readArt } from './readArt';
import { animateParts, applyMotion, type Group, type PartMotion, type SceneNode } from './scene';

/** How one gift moves. Every animation ends on the still artwork. */
export interface Choreography {
  giftId: string;
  seconds: number;
  /** Motions by the id of a group in the gift's SVG. */
  parts: Record<string, PartMotion>;
  background?: SceneNode[];
  foreground?: SceneNode[];
}

/** Combines a choreography with the entrance, glow and sparkles that all gifts share. */
export function composeScene({
  giftId,
  seconds,
  parts,
  background = [],
  foreground = [],
}: Choreography): Group {
  const art = animateParts(readArt(giftId), {
    glow: { pivot: CENTER, scale: oscillate(100, [95, 125], 0, seconds, 1.2) },
    sparkles: twinkleUntil(seconds),
    ...parts,
  });
  const entranceBurst = createBurst(
    { path: PARTICLE_PATHS.diamond, colors: GOLD_COLORS, count: 18, origin: CENTER, start: 0.2 },
    150,
  );
  return {
    children: [
      ...background,
      createRipple(CENTER, [152, 152], 0.15),
      entranceBurst,
      applyMotion(scaleIn(CENTER, 0), art),
      ...foreground,
    ],
  };
}
