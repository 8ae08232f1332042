// Renders the sticker drawings, most of which are the gifts', into assets/stickers. Needs ffmpeg with librsvg.
// Run: npx tsx scripts/assets/stickers.ts
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = ['assets/art/stickers', 'scripts/assets/gifts/art'];
const SIZE = '384';

for (const directory of SOURCE_DIRECTORIES) {
  for (const fileName of readdirSync(directory)) {
    const input = ['-width', SIZE, '-height', SIZE, '-i', path.join(directory, fileName)];
    const outputPath = `assets/stickers/${path.basename(fileName, '.svg')}.webp`;
    // librsvg yields premultiplied alpha, and WebP stores straight alpha.
    const output = ['-vf', 'unpremultiply=inplace=1,format=bgra', '-quality', '85', outputPath];
    execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...input, ...output]);
  }
}
