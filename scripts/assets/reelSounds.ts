// Synthesises the built-in sound library into server/internal/sound/builtin. Needs ffmpeg.
// Run: npx tsx scripts/assets/reelSounds.ts
import { execFileSync } from 'node:child_process';

import { getNoise, renderNay, renderOud, renderQanun, SAMPLE_RATE, STROKES } from './reelInstruments.ts';

interface Piece {
  /** The length of one step; every piece lasts 24 s. */
  stepSeconds: number;
  tonicFrequency: number;
  /** The seven degrees of the maqam, in semitones above the tonic. */
  scale: number[];
  renderMelodyNote: (frequency: number, seconds: number) => Float32Array;
  /** One character a step: a degree from 1 to 9, `0` for the degree below the tonic, `-` to hold. */
  melody: string;
  /** Played by the oud an octave lower, and repeated to the melody's length. */
  bass: string;
  /** Layers of STROKES letters, each repeated to the melody's length. */
  rhythms: string[];
}

const BAYATI = [0, 1.5, 3, 5, 7, 8, 10];
const RAST = [0, 2, 3.5, 5, 7, 9, 10.5];
const HIJAZ = [0, 1, 4, 5, 7, 8, 10];
const NAHAWAND = [0, 2, 3, 5, 7, 8, 11];
const KURD = [0, 1, 3, 5, 7, 8, 10];
const AJAM = [0, 2, 4, 5, 7, 9, 11];

const PIECES: Record<string, Piece> = {
  samri: {
    stepSeconds: 0.25,
    tonicFrequency: 220,
    scale: BAYATI,
    renderMelodyNote: renderOud,
    melody: `1-44-3 4-54-3 3-43-2 3-21-- 1-44-3 4-56-5 4-33-2 2321--
             5-55-4 5-76-5 4-54-3 4-32-- 3-45-4 3-43-2 2-32-0 1-11--`,
    bass: '1--1-- 4--1-- 3--0-- 1--5--',
    rhythms: ['D-tD-T D-tTtT', '---C-- ---C-C'],
  },
  ardah: {
    stepSeconds: 0.1875,
    tonicFrequency: 196,
    scale: RAST,
    renderMelodyNote: renderOud,
    melody: `1--15-5- 5-4-3-4- 5--43-2- 3---1--- 1--15-5- 6-5-4-5- 4--32-3- 1---1---
             8--87-6- 5-6-7-5- 6--54-3- 5---5--- 4--45-4- 3-4-3-2- 3--21-0- 1---1---`,
    bass: '1---1--- 5---1--- 5---2--- 1---1---',
    rhythms: ['D--DD-d- D--DD-dd', 'TttTttTt TttTtTtT', '----C---'],
  },
  zaffah: {
    stepSeconds: 0.1875,
    tonicFrequency: 220,
    scale: HIJAZ,
    renderMelodyNote: renderQanun,
    melody: `1-345-5- 565-434- 4-564-3- 232-1--- 1-345-5- 787-656- 5-454-32 32101---
             8-878-5- 676-545- 4-565432 345-5--- 4-456-54 3-345-43 2-342-32 1-1-1---`,
    bass: '1--1--5- 1--1--4- 4--4--0- 0--0--1-',
    rhythms: ['D-tD-tT- D-tDttTt', 'j-jjj-jj', '--C---C-'],
  },
  majlis: {
    stepSeconds: 0.375,
    tonicFrequency: 196,
    scale: NAHAWAND,
    renderMelodyNote: renderOud,
    melody: '1-35-432 3-21-01- 4-56-543 432-2--- 5-85-654 5-43-23- 4-6543-2 3201-1--',
    bass: '1---5--- 1---5--- 4---1--- 5---2---',
    rhythms: ['d--t--t-'],
  },
  desert: {
    stepSeconds: 0.375,
    tonicFrequency: 220,
    scale: KURD,
    renderMelodyNote: renderNay,
    melody: '1--345-- 5-654--- 3--43-2- 321----- 5--78--- 7-656-5- 4--54-32 3-21----',
    bass: '1-5-8-5- 4-6-8-6- 0-4-7-4- 1-5-8-5-',
    rhythms: ['D--d----'],
  },
  eid: {
    stepSeconds: 0.1875,
    tonicFrequency: 233.08,
    scale: AJAM,
    renderMelodyNote: renderQanun,
    melody: `1-3-5-55 6-5-4-6- 5-4-2-45 3-2-1--- 1-3-5-55 6-7-8-6- 5-432-32 1-3-1---
             8-8-5-35 6-6-4-6- 7-5-9-7- 8-5-3--- 3-5-8-5- 6-546-4- 5-432-0- 1-1-1---`,
    bass: '1--5--1- 4--1--4- 5--2--5- 1--5--1-',
    rhythms: ['DT-TD-Tt', '-j-j-jjj', '--C---C- --C--CC-'],
  },
};

function splitSteps(pattern: string): string[] {
  return [...pattern.replace(/\s/g, '')];
}

function getFrequency(piece: Piece, degree: number): number {
  const semitones = piece.scale[(degree + 6) % 7] + 12 * Math.floor((degree - 1) / 7);
  return piece.tonicFrequency * 2 ** (semitones / 12);
}

function renderPiece(piece: Piece): Float32Array {
  const stepCount = splitSteps(piece.melody).length;
  const samples = new Float32Array(Math.round(stepCount * piece.stepSeconds * SAMPLE_RATE));

  function mixPattern(
    pattern: string,
    gain: number,
    renderStep: (symbol: string, seconds: number) => Float32Array,
  ): void {
    const steps = splitSteps(pattern);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const symbol = steps[stepIndex % steps.length];
      if (symbol === '-') {
        continue;
      }
      let heldStepCount = 1;
      while (steps[(stepIndex + heldStepCount) % steps.length] === '-') {
        heldStepCount++;
      }
      // Small variations of timing and force keep the playing from sounding mechanical.
      const offset = Math.round((stepIndex * piece.stepSeconds + 0.004 * (1 + getNoise())) * SAMPLE_RATE);
      const noteGain = gain * (1 + 0.12 * getNoise());
      // A tail that passes the end wraps to the start, so the piece loops without a gap.
      renderStep(symbol, heldStepCount * piece.stepSeconds).forEach((sample, index) => {
        samples[(offset + index) % samples.length] += sample * noteGain;
      });
    }
  }

  mixPattern(piece.melody, 1, (degree, seconds) =>
    piece.renderMelodyNote(getFrequency(piece, Number(degree)), seconds),
  );
  mixPattern(piece.bass, 0.45, (degree, seconds) =>
    renderOud(getFrequency(piece, Number(degree)) / 2, seconds),
  );
  for (const rhythm of piece.rhythms) {
    mixPattern(rhythm, 0.75, (letter) => STROKES[letter]());
  }
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (0.9 * sample) / peak);
}

const ROOM_FILTER = 'aecho=0.9:0.85:43|79|131|197:0.2|0.15|0.1|0.06,atrim=end=24';

for (const [name, piece] of Object.entries(PIECES)) {
  const inputArguments = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', '-'];
  const outputArguments = ['-af', ROOM_FILTER, '-b:a', '64k', '-movflags', '+faststart'];
  const outputPath = `server/internal/sound/builtin/${name}.m4a`;
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...inputArguments, ...outputArguments, outputPath], {
    input: renderPiece(piece),
  });
}
