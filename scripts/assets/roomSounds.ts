// Synthesises the voice rooms' sound packs into assets/sounds/rooms. Needs ffmpeg.
// Run: npx tsx scripts/assets/roomSounds.ts
import { execFileSync } from 'node:child_process';

const SAMPLE_RATE = 44100;
const PEAK_AMPLITUDE = 0.7;

/** Returns the amplitude at `time` seconds after the note starts. */
type Note = (time: number) => number;
type Score = Array<[startSeconds: number, note: Note]>;

let randomState = 1;

/** A seeded generator in [0, 1), so that a second run writes the same files. */
function getRandom(): number {
  randomState = (randomState * 48271) % 2147483647;
  return randomState / 2147483647;
}

function createSequence(count: number, createEntry: (index: number) => Score[number]): Score {
  return Array.from({ length: count }, (_, index) => createEntry(index));
}

function createPartials(frequency: number, ratios: number[], decay: number, gain: number): Note {
  return (time) =>
    ratios.reduce(
      (sum, ratio, index) =>
        sum +
        (gain / (index + 1)) *
          Math.sin(2 * Math.PI * frequency * ratio * time) *
          Math.exp(-time * decay * (1 + index * 0.45)),
      0,
    ) * Math.min(1, time / 0.001);
}

/** White noise through a two-pole resonator. */
function createNoiseBurst(frequency: number, decay: number, gain: number): Note {
  const radius = 0.88;
  const feedback = 2 * radius * Math.cos((2 * Math.PI * frequency) / SAMPLE_RATE);
  let [previous, beforePrevious] = [0, 0];
  return (time) => {
    const sample = (getRandom() - 0.5) * 0.1 + feedback * previous - radius ** 2 * beforePrevious;
    [previous, beforePrevious] = [sample, previous];
    return sample * gain * Math.exp(-time * decay);
  };
}

function createDrum(frequency: number, decay: number): Note {
  const skin = createNoiseBurst(1400, 60, 0.9);
  return (time) => {
    const phase = frequency * (time + 0.02 * (1 - Math.exp(-time * 40)));
    const body = Math.sin(2 * Math.PI * phase) + 0.5 * Math.sin(2 * Math.PI * phase * 2.3);
    return body * Math.exp(-time * decay) + skin(time);
  };
}

/** A Karplus-Strong plucked string. */
function createPluck(frequency: number): Note {
  const delayLine = Array.from({ length: Math.round(SAMPLE_RATE / frequency) }, () => getRandom() - 0.5);
  let index = 0;
  return () => {
    const nextIndex = (index + 1) % delayLine.length;
    const sample = 0.497 * (delayLine[index] + delayLine[nextIndex]);
    delayLine[index] = sample;
    index = nextIndex;
    return sample;
  };
}

function createBrass(frequency: number, duration: number): Note {
  const harmonics = createPartials(frequency, [1, 2, 3, 4, 5, 6, 7], 0.5, 1);
  return (time) => harmonics(time) * Math.max(0, Math.min(1, time / 0.03, (duration - time) / 0.08));
}

function createClap(gain: number): Note {
  return createNoiseBurst(900 + getRandom() * 1500, 55 + getRandom() * 30, gain);
}

function createChime(frequency: number): Note {
  return createPartials(frequency, [1, 2, 4.1], 4, 1);
}

const ARDAH_BEATS = [0, 0.36, 0.54, 0.72, 1.08, 1.44, 1.8, 1.98, 2.16];
const CLAP_BEATS = [0, 0.4, 0.8, 1, 1.2, 1.6, 2];
// A descending phrase in maqam Bayati on D.
const OUD_PHRASE = [220, 233.1, 220, 196, 174.6, 160.1, 174.6, 160.1, 146.8];

const sounds: Record<string, { duration: number; score: Score }> = {
  drums: {
    duration: 2.8,
    score: ARDAH_BEATS.map((start, index) => [
      start,
      index % 4 === 0 ? createDrum(95, 7) : createDrum(230, 18),
    ]),
  },
  mortar: {
    duration: 2.6,
    score: createSequence(6, (index) => [
      index * 0.28,
      index % 3 === 2
        ? createPartials(1180, [1, 1.007, 2.71, 5.2], 3, 1)
        : createPartials(420, [1, 2.8, 4.4], 22, 1),
    ]),
  },
  cups: {
    duration: 1.4,
    score: [0, 0.09, 0.2, 0.55, 0.64, 0.75].map((start) => [
      start,
      createPartials(2700 + getRandom() * 700, [1, 1.52, 2.4], 16, 1),
    ]),
  },
  oud: {
    duration: 3,
    score: OUD_PHRASE.flatMap((frequency, index): Score => [
      [index * 0.2, createPluck(frequency)],
      [index * 0.2 + 0.008, createPluck(frequency * 1.004)],
    ]),
  },
  clapping: {
    duration: 2.4,
    score: CLAP_BEATS.flatMap((start) =>
      createSequence(9, () => [start + getRandom() * 0.035, createClap(1)]),
    ),
  },
  bell: {
    duration: 2.2,
    score: createSequence(4, (index) => [
      index * 0.3,
      createPartials(index % 2 ? 610 : 690, [1, 1.48, 2.9, 4.3], 5, 1),
    ]),
  },
  applause: {
    duration: 3.2,
    score: createSequence(420, (index) => {
      const progress = index / 420;
      return [
        progress * 3 + getRandom() * 0.04,
        createClap(Math.sin(Math.PI * progress ** 0.6) * getRandom()),
      ];
    }),
  },
  drumroll: {
    duration: 3,
    score: [
      ...createSequence(44, (index) => [index * 0.04, createNoiseBurst(1900, 30, 0.5 + index / 22)]),
      [1.8, createDrum(90, 6)],
      [1.8, createNoiseBurst(6500, 3.5, 7)],
    ],
  },
  fanfare: {
    duration: 2,
    score: [
      ...[392, 523.3, 659.3].map((frequency, index): Score[number] => [
        index * 0.17,
        createBrass(frequency, 0.16),
      ]),
      ...[523.3, 659.3, 784].map((frequency): Score[number] => [0.55, createBrass(frequency, 1.3)]),
    ],
  },
  correct: {
    duration: 1.3,
    score: [
      [0, createChime(880)],
      [0.14, createChime(1318.5)],
    ],
  },
  wrong: {
    duration: 1,
    score: [
      [0, createBrass(155.6, 0.25)],
      [0.3, createBrass(116.5, 0.6)],
    ],
  },
  gong: { duration: 3, score: [[0, createPartials(165, [1, 1.013, 1.59, 2.14, 2.65, 3.5, 4.9], 1, 1)]] },
};

function renderScore(score: Score, duration: number): Float32Array {
  const samples = new Float32Array(Math.round(duration * SAMPLE_RATE));
  for (const [startSeconds, note] of score) {
    const offset = Math.round(startSeconds * SAMPLE_RATE);
    for (let index = offset; index < samples.length; index++) {
      samples[index] += note((index - offset) / SAMPLE_RATE);
    }
  }
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const fadeLength = SAMPLE_RATE * 0.2;
  return samples.map(
    (sample, index) => (sample / peak) * PEAK_AMPLITUDE * Math.min(1, (samples.length - index) / fadeLength),
  );
}

for (const [name, { duration, score }] of Object.entries(sounds)) {
  const input = `-f f32le -ar ${SAMPLE_RATE} -ac 1 -i -`.split(' ');
  const output = ['-af', 'aecho=0.9:0.9:37|71:0.2|0.12', '-b:a', '64k', `assets/sounds/rooms/${name}.mp3`];
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...input, ...output], {
    input: renderScore(score, duration),
  });
}
