import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE, type Signal } from './signal';

const FULL_SCALE = 2 ** 15;

export const TONE_DIRECTORY = path.join(__dirname, '../../modules/alarm-clock/android/src/main/res/raw');

export function getTonePath(toneId: number): string {
  return path.join(TONE_DIRECTORY, `tone_${toneId}.wav`);
}

/** Writes mono 16-bit PCM, which Android, AlarmKit and browsers all play. */
export function writeTone(toneId: number, signal: Signal): void {
  const waveFile = new WaveFile();
  const samples = Int16Array.from(signal, (sample) => Math.round(sample * FULL_SCALE));
  waveFile.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(getTonePath(toneId), waveFile.toBuffer());
}

export function readTone(toneId: number): Signal {
  return new WaveFile(readFileSync(getTonePath(toneId))).getSamples().map((sample) => sample / FULL_SCALE);
}
