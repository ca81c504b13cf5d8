import { measureLoudness } from './measurements';
import type { Score } from './scores';
import {
  applyFades,
  applyGain,
  convertDecibelsToGain,
  convolve,
  countSamples,
  getEnergy,
  mixClips,
  renderNoise,
  SAMPLE_RATE,
  type Signal,
} from './signal';

const TARGET_LOUDNESS_LUFS = -12;
/** Leaves headroom for the peaks between samples that resampling on the phone reveals. */
const PEAK_CEILING_DBFS = -1.5;
const LIMITER_ATTACK_SECONDS = 0.005;
const LIMITER_RELEASE_SECONDS = 0.12;
/** Limiting lowers the loudness, so the gain is corrected repeatedly. */
const NORMALIZATION_PASS_COUNT = 6;
const REVERB = { durationSeconds: 1.6, decaySeconds: 0.25, preDelaySeconds: 0.02 };
/** Keeps the first millisecond silent, so that a decoder's gap at the loop point makes no click. */
const LEADING_SILENCE_SECONDS = 0.002;

/** Returns exponentially decaying noise of unit energy, the impulse response of an idealised room. */
function renderRoomResponse(): Signal {
  const response = renderNoise(REVERB.durationSeconds).map(
    (sample, index) => sample * Math.exp(-index / SAMPLE_RATE / REVERB.decaySeconds),
  );
  return applyGain(response, 1 / Math.sqrt(getEnergy(response)));
}

/** Returns an envelope that is never below `levels` and decays exponentially after each peak. */
function followPeaks(levels: Signal, decaySeconds: number): Signal {
  const decayFactor = Math.exp(-1 / countSamples(decaySeconds));
  let envelope = 0;
  return levels.map((level) => {
    envelope = Math.max(level, envelope * decayFactor);
    return envelope;
  });
}

/** A look-ahead limiter: following the reversed levels starts the gain reduction before each peak. */
function limitPeaks(signal: Signal): Signal {
  const ceiling = convertDecibelsToGain(PEAK_CEILING_DBFS);
  const excessLevels = signal.map((sample) => Math.max(0, Math.abs(sample) / ceiling - 1));
  const releasedLevels = followPeaks(excessLevels, LIMITER_RELEASE_SECONDS);
  const envelope = followPeaks(releasedLevels.toReversed(), LIMITER_ATTACK_SECONDS).toReversed();
  return signal.map((sample, index) => sample / (1 + (envelope[index] ?? 0)));
}

function normalizeLoudness(signal: Signal): Signal {
  let gainDecibels = TARGET_LOUDNESS_LUFS - measureLoudness(signal);
  const renderOutput = (): Signal => limitPeaks(applyGain(signal, convertDecibelsToGain(gainDecibels)));
  for (let passIndex = 0; passIndex < NORMALIZATION_PASS_COUNT; passIndex++) {
    gainDecibels += TARGET_LOUDNESS_LUFS - measureLoudness(renderOutput());
  }
  return renderOutput();
}

/** Mixes `score`, adds reverberation, fades both ends to silence, and normalises the loudness. */
export function renderTone({ durationSeconds, fadeOutSeconds, reverbGain, renderClips }: Score): Signal {
  const drySignal = mixClips(renderClips(), durationSeconds);
  const mix = mixClips(
    [
      { startSeconds: LEADING_SILENCE_SECONDS, gain: 1, signal: drySignal },
      { startSeconds: REVERB.preDelaySeconds, gain: reverbGain, signal: convolve(drySignal, renderRoomResponse()) },
    ],
    durationSeconds,
  );
  return normalizeLoudness(applyFades(mix, LEADING_SILENCE_SECONDS, fadeOutSeconds));
}
