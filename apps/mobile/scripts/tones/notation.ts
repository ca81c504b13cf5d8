import { type Instrument, renderWhistle } from './instruments';
import type { Clip } from './signal';

type PartOptions = {
  stepSeconds: number;
  startSeconds?: number;
  gain?: number;
  /** How long a sustained instrument holds each note; one step by default. */
  heldSeconds?: number;
};

const PITCH_CLASSES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'];
const REST = '.';

/** Returns the equal-tempered frequency of a note in scientific pitch notation, such as `F#5`. */
function getFrequency(noteName: string): number {
  const pitchClassIndex = PITCH_CLASSES.indexOf(noteName.slice(0, -1));
  const octave = Number(noteName.slice(-1));
  if (pitchClassIndex === -1 || Number.isNaN(octave)) {
    throw new RangeError(`noteName must be one of ${PITCH_CLASSES.join(', ')} and an octave; received ${noteName}`);
  }
  const semitonesFromA4 = 12 * (octave - 4) + pitchClassIndex - PITCH_CLASSES.indexOf('A');
  return 440 * 2 ** (semitonesFromA4 / 12);
}

function splitSteps(notation: string): string[] {
  return notation.split(' ').filter((token) => token !== '|');
}

/** In `notation`, each token is one step: a note, a chord such as `C5+E5`, or the rest `.`. A `|` is a bar line. */
export function renderPart(instrument: Instrument, notation: string, options: PartOptions): Clip[] {
  const { stepSeconds, startSeconds = 0, gain = 1, heldSeconds = stepSeconds } = options;
  return splitSteps(notation).flatMap((step, stepIndex) =>
    step === REST
      ? []
      : step.split('+').map((noteName) => ({
          startSeconds: startSeconds + stepIndex * stepSeconds,
          gain,
          signal: instrument(getFrequency(noteName), heldSeconds),
        })),
  );
}

/** Slurs the notes of `notation` into one bird call. Repeating a note holds it. */
export function renderCall(notation: string, options: Omit<PartOptions, 'heldSeconds'>): Clip {
  const { stepSeconds, startSeconds = 0, gain = 1 } = options;
  return { startSeconds, gain, signal: renderWhistle(splitSteps(notation).map(getFrequency), stepSeconds) };
}
