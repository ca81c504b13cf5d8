import FFT from 'fft.js';

import { countSamples, getEnergy, getSpectrum, roundUpToPowerOfTwo, SAMPLE_RATE, type Signal } from './signal';

type Biquad = { b0: number; b1: number; b2: number; a1: number; a2: number };

const SPEAKER_BAND_HZ = { low: 500, high: 6000 };
const BLOCK_SECONDS = 0.4;
const BLOCK_STEP_SECONDS = 0.1;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

// BS.1770 tabulates its two K-weighting filters at 48 kHz only. These are their analogue prototypes.
const SHELF = { frequency: 1681.9745, quality: 0.7071752, highGain: 1.5848647, bandGain: 1.2587209 };
const HIGH_PASS = { frequency: 38.135471, quality: 0.500327 };

function createShelfFilter(): Biquad {
  const { frequency, quality, highGain, bandGain } = SHELF;
  const k = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
  const a0 = 1 + k / quality + k ** 2;
  return {
    b0: (highGain + (bandGain * k) / quality + k ** 2) / a0,
    b1: (2 * (k ** 2 - highGain)) / a0,
    b2: (highGain - (bandGain * k) / quality + k ** 2) / a0,
    a1: (2 * (k ** 2 - 1)) / a0,
    a2: (1 - k / quality + k ** 2) / a0,
  };
}

function createHighPassFilter(): Biquad {
  const { frequency, quality } = HIGH_PASS;
  const k = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
  const a0 = 1 + k / quality + k ** 2;
  return { b0: 1, b1: -2, b2: 1, a1: (2 * (k ** 2 - 1)) / a0, a2: (1 - k / quality + k ** 2) / a0 };
}

function applyBiquad(signal: Signal, { b0, b1, b2, a1, a2 }: Biquad): Signal {
  let firstDelay = 0;
  let secondDelay = 0;
  return signal.map((input) => {
    const output = b0 * input + firstDelay;
    firstDelay = b1 * input - a1 * output + secondDelay;
    secondDelay = b2 * input - a2 * output;
    return output;
  });
}

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the gated, integrated loudness of ITU-R BS.1770, in LUFS. */
export function measureLoudness(signal: Signal): number {
  const weightedSignal = applyBiquad(applyBiquad(signal, createShelfFilter()), createHighPassFilter());
  const blockLength = countSamples(BLOCK_SECONDS);
  const blockPowers: number[] = [];
  for (let start = 0; start + blockLength <= signal.length; start += countSamples(BLOCK_STEP_SECONDS)) {
    blockPowers.push(getEnergy(weightedSignal.subarray(start, start + blockLength)) / blockLength);
  }

  const audiblePowers = blockPowers.filter((power) => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS);
  const relativeGateLufs = convertPowerToLufs(getMean(audiblePowers)) + RELATIVE_GATE_LU;
  return convertPowerToLufs(getMean(audiblePowers.filter((power) => convertPowerToLufs(power) > relativeGateLufs)));
}

/** Returns the sample peak in dBFS. */
export function measurePeak(signal: Signal): number {
  return 20 * Math.log10(signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns the sample peak, in dBFS, within 1 ms of either side of the loop point. */
export function measureSeamPeak(signal: Signal): number {
  const edgeLength = countSamples(0.001);
  return Math.max(measurePeak(signal.subarray(0, edgeLength)), measurePeak(signal.subarray(-edgeLength)));
}

/** Returns the fraction of the energy that lies in `SPEAKER_BAND_HZ`, which a phone speaker reproduces well. */
export function measureSpeakerBandFraction(signal: Signal): number {
  const fft = new FFT(roundUpToPowerOfTwo(signal.length));
  const spectrum = Float64Array.from(getSpectrum(fft, signal));
  const getIndex = (frequency: number): number => 2 * Math.round((frequency / SAMPLE_RATE) * fft.size);
  const bandEnergy = getEnergy(spectrum.subarray(getIndex(SPEAKER_BAND_HZ.low), getIndex(SPEAKER_BAND_HZ.high)));
  return bandEnergy / getEnergy(spectrum.subarray(0, getIndex(SAMPLE_RATE / 2)));
}
