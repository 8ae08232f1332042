// Renders assets/art/cards/*.svg into assets/cards, and synthesises assets/sounds/games.
// Needs ffmpeg with librsvg. Run: npx tsx scripts/assets/gameAssets.ts
import { execFileSync } from 'node:child_process';

const CARD_ART_SIZE = ['-width', '240', '-height', '336'];

function runFfmpeg(input: string[], filter: string, outputPath: string): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...input, '-filter_complex', filter, outputPath]);
}

/** Returns an ffmpeg expression for filtered noise that sounds like a card at each of `startTimes`. */
function createCardSlides(startTimes: number[]): string {
  const envelope = startTimes.map((start) => `gte(t,${start})*exp(-55*abs(t-${start}))`).join('+');
  return `(random(0)-0.5)*1.4*(${envelope})`;
}

/** Returns an ffmpeg expression for plucked notes that start `intervalSeconds` apart. */
function createMelody(frequencies: number[], intervalSeconds: number): string {
  const notes = frequencies.map((frequency, index) => {
    const time = `max(0,t-${index * intervalSeconds})`;
    return `(sin(2*PI*${frequency}*${time})+0.3*sin(4*PI*${frequency}*${time}))*exp(-7*${time})`;
  });
  return `0.25*(${notes.join('+')})`;
}

const sounds: Record<string, { expression: string; seconds: number }> = {
  card: { expression: createCardSlides([0]), seconds: 0.15 },
  deal: { expression: createCardSlides([0, 0.09, 0.18, 0.27, 0.36]), seconds: 0.55 },
  call: { expression: createMelody([440], 0), seconds: 0.5 },
  eat: { expression: '0.2*sin(2*PI*(600+2500*t)*t)*exp(-35*t)', seconds: 0.14 },
  defeat: { expression: createMelody([392, 587, 784], 0.06), seconds: 0.7 },
  turn: { expression: createMelody([587, 880], 0.1), seconds: 0.8 },
  win: { expression: createMelody([587, 740, 880, 1175], 0.13), seconds: 1.3 },
  loss: { expression: createMelody([440, 370, 311, 294], 0.18), seconds: 1.4 },
};

for (const name of ['back', 'jack', 'queen', 'king']) {
  const input = [...CARD_ART_SIZE, '-i', `assets/art/cards/${name}.svg`];
  runFfmpeg(input, 'unpremultiply=inplace=1', `assets/cards/${name}.png`);
}

for (const [name, { expression, seconds }] of Object.entries(sounds)) {
  runFfmpeg([], `aevalsrc='${expression}':d=${seconds},lowpass=4500`, `assets/sounds/games/${name}.mp3`);
}
