import { applyFades, getRampGain, renderSignal, SAMPLE_RATE, type Signal } from './signal';

/** Renders one note. A struck instrument decays at its own rate and ignores `heldSeconds`. */
export type Instrument = (frequency: number, heldSeconds: number) => Signal;

/** A sine at `ratio` times the note's frequency, whose amplitude falls by a factor of e every `decaySeconds`. */
type Mode = [ratio: number, gain: number, decaySeconds: number];

const MAX_FREQUENCY = 0.45 * SAMPLE_RATE;

/** Omits a sine above `MAX_FREQUENCY`, which would alias. */
function getSine(frequency: number, cycleCount: number): number {
  return frequency < MAX_FREQUENCY ? Math.sin(2 * Math.PI * cycleCount) : 0;
}

function sumHarmonics(harmonicGains: number[], frequency: number, cycleCount: number): number {
  return harmonicGains.reduce(
    (sum, gain, index) => sum + gain * getSine((index + 1) * frequency, (index + 1) * cycleCount),
    0,
  );
}

function createStruckInstrument(attackSeconds: number, modes: Mode[]): Instrument {
  const longestDecaySeconds = Math.max(...modes.map(([, , decaySeconds]) => decaySeconds));
  return (frequency) => {
    const signal = renderSignal(6 * longestDecaySeconds, (seconds) =>
      modes.reduce(
        (sum, [ratio, gain, decaySeconds]) =>
          sum + gain * Math.exp(-seconds / decaySeconds) * getSine(ratio * frequency, ratio * frequency * seconds),
        0,
      ),
    );
    return applyFades(signal, attackSeconds, longestDecaySeconds);
  };
}

type SustainedTimbre = { harmonicGains: number[]; attackSeconds: number; releaseSeconds: number; detuning: number };

function createSustainedInstrument(timbre: SustainedTimbre): Instrument {
  const { harmonicGains, attackSeconds, releaseSeconds, detuning } = timbre;
  return (frequency, heldSeconds) => {
    const signal = renderSignal(heldSeconds + releaseSeconds, (seconds) => {
      const mainVoice = sumHarmonics(harmonicGains, frequency, frequency * seconds);
      const detunedVoice = sumHarmonics(harmonicGains, frequency, frequency * (1 + detuning) * seconds);
      return 0.8 * mainVoice + 0.2 * detunedVoice;
    });
    return applyFades(signal, attackSeconds, releaseSeconds);
  };
}

export const electricPiano = createStruckInstrument(0.008, [
  [1, 1, 0.8],
  [1.002, 0.2, 0.9],
  [2, 0.3, 0.45],
  [3, 0.08, 0.25],
  [7, 0.02, 0.05],
]);

// The ratios of a tube that is free at both ends; the split first mode makes it shimmer.
export const windChime = createStruckInstrument(0.003, [
  [1, 1, 0.8],
  [1.003, 0.3, 0.9],
  [2.756, 0.25, 0.35],
  [5.404, 0.08, 0.12],
]);

export const musicBox = createStruckInstrument(0.003, [
  [1, 1, 0.55],
  [2, 0.12, 0.3],
  [3, 0.05, 0.15],
  [6.267, 0.12, 0.04],
]);

export const bellbird = createStruckInstrument(0.006, [
  [1, 1, 0.13],
  [2, 0.05, 0.05],
]);

export const harp = createStruckInstrument(0.004, [
  [1, 1, 0.5],
  [2, 0.45, 0.3],
  [3, 0.2, 0.18],
  [4, 0.08, 0.12],
  [5, 0.04, 0.08],
  [6, 0.02, 0.05],
]);

// A marimba bar is undercut so that its first overtones lie near 4 and 10 times the fundamental.
export const marimba = createStruckInstrument(0.003, [
  [1, 1, 0.2],
  [3.99, 0.3, 0.05],
  [9.9, 0.08, 0.015],
]);

export const shipBell = createStruckInstrument(0.003, [
  [0.5, 0.2, 0.9],
  [1, 1, 0.75],
  [1.004, 0.3, 0.75],
  [1.5, 0.22, 0.5],
  [2, 0.5, 0.45],
  [2.52, 0.2, 0.25],
  [3.01, 0.2, 0.2],
  [4.17, 0.12, 0.1],
  [5.43, 0.06, 0.06],
]);

export const stationChime = createStruckInstrument(0.003, [
  [1, 1, 0.32],
  [2, 0.4, 0.25],
  [3, 0.15, 0.15],
  [4, 0.25, 0.12],
  [6, 0.05, 0.05],
]);

export const pad = createSustainedInstrument({
  harmonicGains: [1, 0.35, 0.12, 0.04],
  attackSeconds: 0.7,
  releaseSeconds: 0.9,
  detuning: 0.003,
});

export const beeper = createSustainedInstrument({
  harmonicGains: [1, 0.08, 0.12],
  attackSeconds: 0.006,
  releaseSeconds: 0.012,
  detuning: 0,
});

export const bugle = createSustainedInstrument({
  harmonicGains: [1, 0.75, 0.6, 0.4, 0.25, 0.14, 0.07],
  attackSeconds: 0.012,
  releaseSeconds: 0.03,
  detuning: 0.005,
});

const WHISTLE_HARMONIC_GAINS = [1, 0.22, 0.08, 0.02];
const WHISTLE_VIBRATO = { rateHz: 22, depth: 0.008 };
/** The final fraction of each step, over which the pitch slides to the next one. */
const WHISTLE_GLIDE_FRACTION = 0.45;

/** Renders one unbroken bird call that slides through `frequencies`, spending `stepSeconds` on each. */
export function renderWhistle(frequencies: number[], stepSeconds: number): Signal {
  let cycleCount = 0;
  const signal = renderSignal(frequencies.length * stepSeconds, (seconds) => {
    const stepIndex = Math.floor(seconds / stepSeconds);
    const [stepFrequency = 0, nextFrequency = stepFrequency] = frequencies.slice(stepIndex, stepIndex + 2);
    const stepProgress = seconds / stepSeconds - stepIndex;
    const glideProgress = getRampGain(1 - (1 - stepProgress) / WHISTLE_GLIDE_FRACTION);
    const vibrato = 1 + WHISTLE_VIBRATO.depth * Math.sin(2 * Math.PI * WHISTLE_VIBRATO.rateHz * seconds);
    const frequency = (stepFrequency + (nextFrequency - stepFrequency) * glideProgress) * vibrato;
    cycleCount += frequency / SAMPLE_RATE;
    // A bird's voice dips while its pitch moves, which separates the syllables.
    const articulation = nextFrequency === stepFrequency ? 1 : 1 - 0.5 * Math.sin(Math.PI * glideProgress);
    return articulation * sumHarmonics(WHISTLE_HARMONIC_GAINS, frequency, cycleCount);
  });
  return applyFades(signal, 0.025, 0.08);
}
