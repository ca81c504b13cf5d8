import { mkdirSync } from 'node:fs';

import { measureLoudness, measurePeak, measureSeamPeak, measureSpeakerBandFraction } from './measurements';
import { renderTone } from './render-tone';
import { SCORES_BY_TONE_ID } from './scores';
import { SAMPLE_RATE } from './signal';
import { readTone, TONE_DIRECTORY, writeTone } from './tone-files';

function measureTone(toneId: number): Record<string, number> {
  const signal = readTone(toneId);
  return {
    toneId,
    seconds: signal.length / SAMPLE_RATE,
    loudnessLufs: Number(measureLoudness(signal).toFixed(1)),
    peakDbfs: Number(measurePeak(signal).toFixed(1)),
    speakerBandPercent: Math.round(100 * measureSpeakerBandFraction(signal)),
    seamPeakDbfs: Math.round(measureSeamPeak(signal)),
  };
}

mkdirSync(TONE_DIRECTORY, { recursive: true });
for (const [toneId, score] of SCORES_BY_TONE_ID) {
  writeTone(toneId, renderTone(score));
}
console.table([...SCORES_BY_TONE_ID.keys()].map(measureTone));
