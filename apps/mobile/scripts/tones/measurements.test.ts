import { measureLoudness, measurePeak, measureSeamPeak, measureSpeakerBandFraction } from './measurements';
import { renderSignal } from './signal';

function renderSine(frequency, amplitude = 1) {
  return renderSignal(4, (seconds) => amplitude * Math.sin(2 * Math.PI * frequency * seconds));
}

test('a full-scale 997 Hz sine measures -3.01 LUFS, the reference value of BS.1770', () => {
  expect(measureLoudness(renderSine(997))).toBeCloseTo(-3.01, 1);
});

test('the gate excludes silence from the loudness', () => {
  const sineThenSilence = Float64Array.from([...renderSine(997), ...renderSine(997, 0)]);

  expect(measureLoudness(sineThenSilence)).toBeCloseTo(-3.01, 0);
});

test('a half-scale sine peaks at -6 dBFS', () => {
  expect(measurePeak(renderSine(997, 0.5))).toBeCloseTo(-6.02, 1);
});

test('a sine that is cut off has a loud seam', () => {
  expect(measureSeamPeak(renderSine(997))).toBeGreaterThan(-1);
});

test.each([
  [200, 0],
  [1000, 1],
  [9000, 0],
])('a %d Hz sine has a speaker band fraction of %d', (frequency, expectedFraction) => {
  expect(measureSpeakerBandFraction(renderSine(frequency))).toBeCloseTo(expectedFraction);
});
