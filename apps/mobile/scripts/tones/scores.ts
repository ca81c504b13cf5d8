import {
  beeper,
  bellbird,
  bugle,
  electricPiano,
  harp,
  marimba,
  musicBox,
  pad,
  shipBell,
  stationChime,
  windChime,
} from './instruments';
import { renderCall, renderPart } from './notation';
import type { Clip } from './signal';

export type Score = {
  /** The loop length. Every score ends in a rest, over which the tone fades to silence. */
  durationSeconds: number;
  fadeOutSeconds: number;
  /** The reverberation's level relative to the direct sound. */
  reverbGain: number;
  renderClips: () => Clip[];
};

const firstLight: Score = {
  durationSeconds: 8,
  fadeOutSeconds: 1.2,
  reverbGain: 0.3,
  renderClips: () => [
    ...renderPart(pad, 'G4+B4+D5+F#5 A4+C#5+E5 A4+D5+F#5', { stepSeconds: 2.4, heldSeconds: 2.3, gain: 0.2 }),
    ...renderPart(electricPiano, 'D5 F#5 A5 B5 . . | E5 A5 B5 C#6 . E6 | D6+F#5 . A5', { stepSeconds: 0.4 }),
  ],
};

// Three unrelated step lengths make the strikes irregular, as in wind.
const seaBreeze: Score = {
  durationSeconds: 6.4,
  fadeOutSeconds: 1.2,
  reverbGain: 0.35,
  renderClips: () => [
    ...renderPart(windChime, 'E6 . B5 . . F#6 . C#6 . B5 . A5', { stepSeconds: 0.41 }),
    ...renderPart(windChime, 'C#6 F#6 . . . A5 . . A6 E6 . . . . F#5 . E6', {
      stepSeconds: 0.27,
      startSeconds: 0.16,
      gain: 0.6,
    }),
    ...renderPart(windChime, 'A6 . . B6 F#6 . C#7 . A6', { stepSeconds: 0.47, startSeconds: 0.58, gain: 0.3 }),
    ...renderPart(pad, 'A4+E5', { stepSeconds: 5, gain: 0.1 }),
  ],
};

const musicBoxWaltz: Score = {
  durationSeconds: 6.8,
  fadeOutSeconds: 0.8,
  reverbGain: 0.22,
  renderClips: () => [
    ...renderPart(musicBox, 'C6 . F6 G6 A6 . | Bb6 . A6 G6 D6 . | E6 . G6 Bb6 A6 G6 | F6', { stepSeconds: 0.26 }),
    ...renderPart(musicBox, 'F5 . A5 . C6 . | G5 . D6 . Bb5 . | C5 . G5 . C6 . | F5 A5 C6 . F6+A5', {
      stepSeconds: 0.26,
      gain: 0.5,
    }),
  ],
};

const bellbirds: Score = {
  durationSeconds: 5,
  fadeOutSeconds: 0.7,
  reverbGain: 0.4,
  renderClips: () => [
    ...renderPart(bellbird, 'B6 . . G#6 . B6 . . C#7 . . B6 . G#6 . . E6 . B6', { stepSeconds: 0.21 }),
    ...renderPart(bellbird, 'E7 . F#6 . E7 . E6 C#7 . F#6 . E7', { stepSeconds: 0.32, startSeconds: 0.33, gain: 0.45 }),
    ...renderPart(pad, 'E5+G#5+B5', { stepSeconds: 3.9, gain: 0.08 }),
    renderCall('E6 E6 E6 E6 E6 E6 G#6 E7', { stepSeconds: 0.07, startSeconds: 1.85, gain: 0.35 }),
  ],
};

const rockpool: Score = {
  durationSeconds: 6,
  fadeOutSeconds: 0.8,
  reverbGain: 0.28,
  renderClips: () => [
    ...renderPart(
      harp,
      'G4 D5 G5 A5 B5 D6 B5 G5 | B4 E5 G5 B5 D6 E6 D6 B5 | C5 E5 G5 B5 E6 G6 E6 C6 | D5 A5 C6 D6 F#6 A6 F#6 D6',
      { stepSeconds: 0.14, gain: 0.7 },
    ),
    ...renderPart(harp, 'B5 G5 E6 A5', { stepSeconds: 1.12, gain: 0.5 }),
    ...renderPart(harp, 'G4 D5 B5 D6 G6', { stepSeconds: 0.05, startSeconds: 4.48, gain: 0.7 }),
  ],
};

const magpie: Score = {
  durationSeconds: 6,
  fadeOutSeconds: 0.7,
  reverbGain: 0.25,
  renderClips: () => [
    renderCall('G5 C6 A5 E6 C6 G6 E6 E6', { stepSeconds: 0.085 }),
    renderCall('D6 A5 D6 E6 G6 G6 G6', { stepSeconds: 0.085, startSeconds: 0.8 }),
    renderCall('A5 C6 F5 C6 A5 F6 C6 A6 G6 G6', { stepSeconds: 0.08, startSeconds: 1.6 }),
    renderCall('A6 E6 C6 D6 D6', { stepSeconds: 0.09, startSeconds: 2.6, gain: 0.7 }),
    renderCall('G5 D6 B5 G6 D6 A6 G6 D6 E6 D6', { stepSeconds: 0.08, startSeconds: 3.2 }),
    renderCall('G5 E6 D6 G6 E6 C6 C6 C6 C6', { stepSeconds: 0.09, startSeconds: 4.4 }),
    renderCall('G6 C7 G6 G6', { stepSeconds: 0.08, startSeconds: 5.15, gain: 0.3 }),
    ...renderPart(electricPiano, 'C5+E5 . . . | A4+C5+F5 . . . | B4+D5 . . C5+E5+G5', { stepSeconds: 0.4, gain: 0.35 }),
  ],
};

const marimbaGroove: Score = {
  durationSeconds: 4.8,
  fadeOutSeconds: 0.3,
  reverbGain: 0.18,
  renderClips: () => [
    ...renderPart(marimba, 'A5 . F#5 A5 . D6 . E6 | F#6 . D6 B5 . D6 . . | G6 . D6 B5 . E6 . C#6 | D6 . A5 . D6', {
      stepSeconds: 0.15,
    }),
    ...renderPart(marimba, 'D5 . . D5 . . F#5 . | B4 . . F#5 . . F#5 A5 | G5 . . D5 A4 . E5 . | F#5 . . . D5+F#5', {
      stepSeconds: 0.15,
      gain: 0.6,
    }),
  ],
};

// A ship's bell is struck in pairs; a second ship answers.
const harbour: Score = {
  durationSeconds: 4.8,
  fadeOutSeconds: 0.8,
  reverbGain: 0.25,
  renderClips: () => [
    ...renderPart(shipBell, 'C6 C6 . . . . . . C6 C6', { stepSeconds: 0.28 }),
    ...renderPart(shipBell, '. . . . G5 G5 . . . . . . F5 F5', { stepSeconds: 0.28, gain: 0.85 }),
  ],
};

const earlyTrain: Score = {
  durationSeconds: 4,
  fadeOutSeconds: 0.4,
  reverbGain: 0.2,
  renderClips: () => [
    ...renderPart(stationChime, 'E6 B5 E6 G#6 B6 . G#6 . | A6 E6 C#6 E6 A6 . F#6 . | Eb6 F#6 B6 A6 G#6 . F#6 . | E6', {
      stepSeconds: 0.13,
    }),
    ...renderPart(stationChime, 'E5 G#5+B5 | C#5 E5+A5 | B4 F#5+A5 | E5+G#5+B5', { stepSeconds: 0.52, gain: 0.5 }),
  ],
};

const bedside: Score = {
  durationSeconds: 2,
  fadeOutSeconds: 0.2,
  reverbGain: 0.04,
  renderClips: () =>
    renderPart(beeper, 'B6 B6 B6 B6 . . . . | B6 B6 B6 B6', { stepSeconds: 0.125, heldSeconds: 0.065 }),
};

const upAndAtEm: Score = {
  durationSeconds: 3.6,
  fadeOutSeconds: 0.15,
  reverbGain: 0.12,
  renderClips: () => [
    ...renderPart(bugle, 'G5 G5 C6 . G5 C6 E6 . | A5 A5 D6 . A5 D6 F6 . | B5 B5 D6 G6 D6 G6 B6 . | C7 . C7 C7 C7', {
      stepSeconds: 0.1125,
      heldSeconds: 0.07,
    }),
    ...renderPart(bugle, 'C5+E5 C5+E5 | D5+F5 D5+F5 | D5+G5 D5+G5 | E6+G5 E6+C6', {
      stepSeconds: 0.45,
      heldSeconds: 0.2,
      gain: 0.4,
    }),
  ],
};

/** Keyed by the ids of `TONES` in src/domain/tones.ts. */
export const SCORES_BY_TONE_ID = new Map<number, Score>([
  [1, firstLight],
  [2, seaBreeze],
  [3, musicBoxWaltz],
  [4, bellbirds],
  [5, rockpool],
  [6, magpie],
  [7, marimbaGroove],
  [8, harbour],
  [9, earlyTrain],
  [10, bedside],
  [11, upAndAtEm],
]);
