import { darkColors, gold, green } from '../../theme/colors';

/** Colours of the objects in an arena, which is dark in both schemes. */
export const arenaPalette = {
  floor: green[950],
  floorPattern: '#162E28',
  outside: 'rgba(5, 12, 10, 0.8)',
  wall: gold[600],
  panel: 'rgba(10, 23, 20, 0.82)',
  ivory: darkColors.text,
  ink: green[950],
  date: '#B9582A',
  gold: darkColors.goldAccent,
  mint: green[300],
  pattern: green[800],
  tongue: '#FCA5A5',
} as const;

/** Indexed like `Arena.actors`: the player, then the bots. `name` is a key of `arcade:botNames`. */
export const ACTOR_STYLES = [
  { name: null, fill: darkColors.goldAccent, stroke: '#B9832A' },
  { name: 'wolf', fill: '#CB5540', stroke: '#8A3324' },
  { name: 'falcon', fill: green[300], stroke: green[500] },
  { name: 'oryx', fill: '#E9E2CF', stroke: '#A69C80' },
  { name: 'gazelle', fill: '#E59BB0', stroke: '#A85C73' },
  { name: 'fox', fill: '#6C9BD2', stroke: '#3D6A9C' },
  { name: 'lizard', fill: '#A9C25D', stroke: '#6E8531' },
  { name: 'hoopoe', fill: '#B08AD0', stroke: '#775399' },
] as const;
