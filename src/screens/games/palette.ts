import { gold, lightColors } from '../../theme/colors';

/** Colours of the physical objects on a table, which are the same in both schemes. */
export const tablePalette = {
  paper: lightColors.surface,
  paperEdge: '#D9D3C0',
  blackInk: lightColors.text,
  redInk: lightColors.error,
  jokerInk: gold[800],
  dimmed: 'rgba(10, 23, 20, 0.5)',
  rim: '#553B22',
  rimLine: gold[600],
  stitch: 'rgba(229, 199, 106, 0.3)',
  label: 'rgba(15, 33, 29, 0.9)',
  cardShadow: '0 2px 6px rgba(0, 0, 0, 0.35)',
  highlightShadow: '0 0 14px rgba(243, 187, 69, 0.6)',
  tableShadow: '0 10px 24px rgba(0, 0, 0, 0.45)',
} as const;
