// Renders assets/art/rooms/*.svg into assets/rooms. Needs ffmpeg with librsvg and libwebp.
// The scenery is transparent above the horizon, where the app draws the sky as a gradient.
// Run: npx tsx scripts/assets/roomBackgrounds.ts
import { execFileSync } from 'node:child_process';

const SCALE = 3;
const ART_WIDTH = 390;
const ART_HEIGHT = 844;
const THUMBNAIL_SIZE = 288;

/** The square of each drawing that its thumbnail shows. */
const thumbnailRegions: Record<string, { x: number; y: number; size: number }> = {
  'desert-night': { x: 0, y: 485, size: 215 },
  majlis: { x: 10, y: 420, size: 320 },
  diriyah: { x: 15, y: 390, size: 290 },
  'palm-grove': { x: 0, y: 300, size: 390 },
};

function renderImage(name: string, filter: string, outputName: string): void {
  const size = ['-width', `${ART_WIDTH * SCALE}`, '-height', `${ART_HEIGHT * SCALE}`];
  const input = [...size, '-i', `assets/art/rooms/${name}.svg`];
  // librsvg yields premultiplied alpha, and WebP stores straight alpha.
  const output = [
    '-vf',
    `unpremultiply=inplace=1,${filter}`,
    '-quality',
    '90',
    `assets/rooms/${outputName}.webp`,
  ];
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...input, ...output]);
}

for (const [name, { x, y, size }] of Object.entries(thumbnailRegions)) {
  const crop = [size, size, x, y].map((length) => length * SCALE).join(':');
  renderImage(name, 'format=bgra', name);
  renderImage(name, `crop=${crop},scale=${THUMBNAIL_SIZE}:-1,format=bgra`, `${name}-thumbnail`);
}
