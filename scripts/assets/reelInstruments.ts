// Synthesised instruments for reelSounds.ts. Each function returns the samples of one note.

export const SAMPLE_RATE = 44100;

const TAU = 2 * Math.PI;

let noiseState = 0x2f6e2b1;

/** Seeded noise in [-1, 1), so that a second run writes the same files. */
export function getNoise(): number {
  noiseState = (Math.imul(noiseState, 1664525) + 1013904223) % 2 ** 32;
  return ((noiseState + 2 ** 32) % 2 ** 32) / 2 ** 31 - 1;
}

function renderNote(durationSeconds: number, getSample: (time: number) => number): Float32Array {
  const releaseSeconds = 0.04;
  return Float32Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    return getSample(time) * Math.min(1, time / 0.001, (durationSeconds - time) / releaseSeconds);
  });
}

/** A state-variable band-pass filter fed with noise. */
function createNoiseBand(frequency: number, damping: number): () => number {
  const coefficient = 2 * Math.sin((Math.PI * frequency) / SAMPLE_RATE);
  let low = 0;
  let band = 0;
  return () => {
    low += coefficient * band;
    band += coefficient * (getNoise() - low - damping * band);
    return band;
  };
}

/** The gain of a resonance at `centerFrequency` that is `widthOctaves` wide. */
function getResonance(frequency: number, centerFrequency: number, widthOctaves: number): number {
  return Math.exp(-((Math.log2(frequency / centerFrequency) / widthOctaves) ** 2));
}

/** Two strings of one course, a few cents apart, whose upper harmonics decay first. */
function renderCourse(
  frequency: number,
  seconds: number,
  decay: number,
  pluckPosition: number,
): Float32Array {
  const harmonics = Array.from({ length: Math.min(18, Math.floor(6000 / frequency)) }, (_, index) => {
    const number = index + 1;
    const bodyGain =
      1 + getResonance(frequency * number, 210, 0.6) + 1.2 * getResonance(frequency * number, 1700, 0.7);
    return { number, amplitude: (bodyGain * Math.sin(Math.PI * number * pluckPosition)) / number ** 1.35 };
  });
  const plectrum = createNoiseBand(2400, 0.9);
  return renderNote(seconds, (time) => {
    let sample = 0.5 * plectrum() * Math.exp(-time * 260);
    for (const { number, amplitude } of harmonics) {
      const phase = TAU * frequency * number * time;
      const envelope = amplitude * Math.exp(-time * decay * (1 + number * 0.42));
      sample += envelope * (Math.sin(phase) + 0.6 * Math.sin(phase * 1.0022));
    }
    return sample * 0.22;
  });
}

export function renderOud(frequency: number, seconds: number): Float32Array {
  return renderCourse(frequency, seconds + 0.25, 2, 0.13);
}

export function renderQanun(frequency: number, seconds: number): Float32Array {
  return renderCourse(frequency * 2, seconds + 0.9, 1.7, 0.07).map((sample) => sample * 1.15);
}

/** A breathy flute that slides into each note and then adds vibrato. */
export function renderNay(frequency: number, seconds: number): Float32Array {
  const breath = createNoiseBand(frequency * 4, 0.35);
  let phase = 0;
  return renderNote(seconds + 0.08, (time) => {
    const vibrato = 0.006 * Math.min(1, time / 0.6) * Math.sin(TAU * 5.2 * time);
    phase += (TAU * frequency * 2 * (1 + vibrato - 0.02 * Math.exp(-time * 28))) / SAMPLE_RATE;
    const envelope = Math.min(1, time / 0.08, (seconds + 0.08 - time) / 0.14);
    const tone = Math.sin(phase) + 0.3 * Math.sin(2 * phase) + 0.14 * Math.sin(3 * phase);
    return envelope * (0.2 * tone + 0.07 * breath());
  });
}

/** The vibration modes of a circular membrane, whose pitch falls after the stroke. */
function renderMembrane(frequency: number, decay: number, slapGain: number): Float32Array {
  const modeRatios = [1, 1.59, 2.14, 2.65, 3.16];
  const slap = createNoiseBand(frequency * 7, 1);
  return renderNote(6 / decay, (time) => {
    const phase = TAU * frequency * (time + 0.008 * (1 - Math.exp(-time * 55)));
    const body = modeRatios.reduce(
      (sum, ratio) => sum + (Math.sin(phase * ratio) * Math.exp(-time * decay * ratio)) / ratio ** 1.6,
      0,
    );
    return 0.4 * body + slapGain * slap() * Math.exp(-time * 75);
  });
}

/** Several people clapping almost together. */
function renderClap(): Float32Array {
  const hands = [0, 0.007, 0.013, 0.022].map((delay) => ({
    delay,
    noise: createNoiseBand(1300 + 400 * getNoise(), 0.6),
  }));
  return renderNote(0.18, (time) =>
    hands.reduce(
      (sum, { delay, noise }) => sum + (time < delay ? 0 : 0.55 * noise() * Math.exp((delay - time) * 70)),
      0,
    ),
  );
}

function renderJingles(): Float32Array {
  const noise = createNoiseBand(6200, 0.5);
  return renderNote(0.16, (time) => 0.08 * noise() * Math.exp(-time * 30));
}

/** Percussion by its letter in a rhythm pattern. */
export const STROKES: Record<string, () => Float32Array> = {
  D: () => renderMembrane(88, 8, 0.5),
  d: () => renderMembrane(150, 13, 0.4).map((sample) => sample * 0.7),
  T: () => renderMembrane(430, 30, 0.6).map((sample) => sample * 0.6),
  t: () => renderMembrane(470, 42, 0.5).map((sample) => sample * 0.28),
  C: renderClap,
  j: renderJingles,
};
