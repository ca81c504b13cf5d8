import { Asset } from 'expo-asset';

import type { TonePlayer } from '@/services/tone-player';

const toneFiles = require.context('../../../mobile/modules/alarm-clock/android/src/main/res/raw', false, /\.wav$/);

/** `AbortError`: the tone was stopped while loading. `NotAllowedError`: the page has had no user gesture yet. */
const IGNORED_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

export function createBrowserTonePlayer(): TonePlayer {
  const audio = new Audio();
  audio.loop = true;

  return {
    async playTone(toneId: number): Promise<void> {
      audio.src = Asset.fromModule(toneFiles<string>(`./tone_${toneId}.wav`)).uri;
      try {
        await audio.play();
      } catch (error) {
        if (!(error instanceof DOMException && IGNORED_ERROR_NAMES.includes(error.name))) throw error;
      }
    },
    stopTone(): void {
      audio.pause();
    },
  };
}
