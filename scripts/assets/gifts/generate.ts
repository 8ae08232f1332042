// Writes each built-in gift's Lottie animation and icon into the server's embedded assets.
// Run `npx tsx scripts/assets/gifts/generate.ts`; the icons need rsvg-convert from librsvg.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { BASIC_GIFTS } from './basicGifts';
import { composeScene } from './choreography';
import { encodeLottie } from './encodeLottie';
import { PREMIUM_GIFTS } from './premiumGifts';
import { ART_DIRECTORY } from './readArt';
import { VIP_GIFTS } from './vipGifts';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../server/internal/gift/assets');
const ICON_SIZE = 240;

for (const choreography of [...BASIC_GIFTS, ...PREMIUM_GIFTS, ...VIP_GIFTS]) {
  const { giftId, seconds } = choreography;
  const outputPath = path.join(OUTPUT_DIRECTORY, giftId);
  writeFileSync(`${outputPath}.json`, encodeLottie(giftId, seconds, composeScene(choreography)));
  execFileSync('rsvg-convert', [
    `--width=${ICON_SIZE}`,
    `--output=${outputPath}.png`,
    path.join(ART_DIRECTORY, `${giftId}.svg`),
  ]);
}
