import { readdirSync, readFileSync, statSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { TONES } from '@/domain/tones';

import { measureLoudness, measurePeak, measureSeamPeak, measureSpeakerBandFraction } from './measurements';
import { renderTone } from './render-tone';
import { SCORES_BY_TONE_ID } from './scores';
import { SAMPLE_RATE } from './signal';
import { getTonePath, readTone, TONE_DIRECTORY } from './tone-files';

test('there is exactly one file for each tone', () => {
  const expectedFileNames = TONES.map((tone) => `tone_${tone.id}.wav`);

  const fileNames = readdirSync(TONE_DIRECTORY).filter((fileName) => fileName.endsWith('.wav'));

  expect(fileNames.sort()).toEqual(expectedFileNames.sort());
});

test('the tones total at most 2.6 MB', () => {
  const byteCount = TONES.reduce((sum, tone) => sum + statSync(getTonePath(tone.id)).size, 0);

  expect(byteCount).toBeLessThanOrEqual(2_600_000);
});

test('the generator reproduces a committed file to within quantisation error', () => {
  const committedSignal = readTone(10);

  const difference = renderTone(SCORES_BY_TONE_ID.get(10)).map((sample, index) => sample - committedSignal[index]);

  expect(measurePeak(difference)).toBeLessThan(-90);
});

describe.each(TONES)('$name', ({ id }) => {
  const signal = readTone(id);

  test('is mono 16-bit PCM', () => {
    const { fmt } = new WaveFile(readFileSync(getTonePath(id)));

    expect(fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16, sampleRate: SAMPLE_RATE });
  });

  test('is shorter than the 30 s limit of AlarmKit', () => {
    expect(signal.length / SAMPLE_RATE).toBeLessThan(30);
  });

  test('is within 0.5 LU of -12 LUFS', () => {
    expect(Math.abs(measureLoudness(signal) + 12)).toBeLessThan(0.5);
  });

  test('peaks below -1 dBFS', () => {
    expect(measurePeak(signal)).toBeLessThan(-1);
  });

  test('has at least 85% of its energy in the band of a phone speaker', () => {
    expect(measureSpeakerBandFraction(signal)).toBeGreaterThanOrEqual(0.85);
  });

  test('is silent on both sides of the loop point', () => {
    expect(measureSeamPeak(signal)).toBeLessThan(-70);
  });
});
