export type Tone = { id: number; name: string; description: string };

export const DEFAULT_TONE_ID = 6;

/** Ordered from gentle to insistent. An id is stored with each alarm and names the file `tone_<id>.wav`. */
export const TONES: readonly Tone[] = [
  { id: 1, name: 'First light', description: 'Slow, warm chords' },
  { id: 2, name: 'Sea breeze', description: 'Wind chimes' },
  { id: 3, name: 'Music box', description: 'A delicate tune' },
  { id: 4, name: 'Bellbird', description: 'Clear bush calls' },
  { id: 5, name: 'Rockpool', description: 'Rippling harp' },
  { id: 6, name: 'Magpie', description: 'A morning warble' },
  { id: 7, name: 'Marimba', description: 'Bright and bouncy' },
  { id: 8, name: 'Harbour', description: 'Ringing ship bells' },
  { id: 9, name: 'Early train', description: 'A brisk station chime' },
  { id: 10, name: 'Bedside', description: 'Classic beeps' },
  { id: 11, name: 'Up and at ’em', description: 'For heavy sleepers' },
];
