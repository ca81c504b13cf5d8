import FFT from 'fft.js';

/** Mono samples at `SAMPLE_RATE`, where 1 is full scale. */
export type Signal = Float64Array;
export type Clip = { startSeconds: number; gain: number; signal: Signal };

/** A phone speaker reproduces little above 10 kHz, and this rate halves the size of the uncompressed files. */
export const SAMPLE_RATE = 22_050;

export function countSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Calls `getSample` once per sample, in order. */
export function renderSignal(durationSeconds: number, getSample: (seconds: number) => number): Signal {
  return Float64Array.from({ length: countSamples(durationSeconds) }, (_, index) => getSample(index / SAMPLE_RATE));
}

/** Rises from 0 to 1 along a raised cosine as `progress` goes from 0 to 1, and is constant outside that range. */
export function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

export function applyFades(signal: Signal, fadeInSeconds: number, fadeOutSeconds: number): Signal {
  const fadeInLength = countSamples(fadeInSeconds);
  const fadeOutLength = countSamples(fadeOutSeconds);
  const lastIndex = signal.length - 1;
  return signal.map(
    (sample, index) => sample * getRampGain(index / fadeInLength) * getRampGain((lastIndex - index) / fadeOutLength),
  );
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

export function getEnergy(signal: Signal): number {
  return signal.reduce((sum, sample) => sum + sample ** 2, 0);
}

/** Sums `clips`, and truncates any that extends past `durationSeconds`. */
export function mixClips(clips: Clip[], durationSeconds: number): Signal {
  const mix = new Float64Array(countSamples(durationSeconds));
  for (const { startSeconds, gain, signal } of clips) {
    const destination = mix.subarray(countSamples(startSeconds)).subarray(0, signal.length);
    destination.set(destination.map((sample, index) => sample + gain * (signal[index] ?? 0)));
  }
  return mix;
}

/** Returns white noise from a Lehmer generator with a fixed seed, so that every run writes the same files. */
export function renderNoise(durationSeconds: number): Signal {
  const modulus = 2 ** 31 - 1;
  let state = 2027;
  return renderSignal(durationSeconds, () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  });
}

export function roundUpToPowerOfTwo(value: number): number {
  return 2 ** Math.ceil(Math.log2(value));
}

/** Returns the spectrum of `signal`, zero-padded to `fft.size`, as interleaved real and imaginary parts. */
export function getSpectrum(fft: FFT, signal: Signal): number[] {
  const paddedSignal = new Float64Array(fft.size);
  paddedSignal.set(signal);
  const spectrum: number[] = fft.createComplexArray();
  fft.realTransform(spectrum, paddedSignal);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

/** Returns the first `signal.length` samples of the linear convolution. */
export function convolve(signal: Signal, impulseResponse: Signal): Signal {
  const fft = new FFT(roundUpToPowerOfTwo(signal.length + impulseResponse.length));
  const signalSpectrum = getSpectrum(fft, signal);
  const responseSpectrum = getSpectrum(fft, impulseResponse);

  const productSpectrum: number[] = [];
  for (let index = 0; index < signalSpectrum.length; index += 2) {
    const [signalReal = 0, signalImaginary = 0] = signalSpectrum.slice(index, index + 2);
    const [responseReal = 0, responseImaginary = 0] = responseSpectrum.slice(index, index + 2);
    productSpectrum.push(
      signalReal * responseReal - signalImaginary * responseImaginary,
      signalReal * responseImaginary + signalImaginary * responseReal,
    );
  }

  const complexOutput: number[] = fft.createComplexArray();
  fft.inverseTransform(complexOutput, productSpectrum);
  return signal.map((_, index) => complexOutput[2 * index] ?? 0);
}
