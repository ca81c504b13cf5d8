import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { TonePlayer } from '../tone-player';

/** Locates the file that the native alarm code plays. Importing it through Metro would package a second copy. */
function getToneUri(toneId: number): string {
  const resourceName = `tone_${toneId}`;
  // On Android, expo-audio resolves a URI without a scheme as the name of a raw resource.
  return Platform.OS === 'ios' ? new File(Paths.bundle, `${resourceName}.wav`).uri : resourceName;
}

export function createDeviceTonePlayer(): TonePlayer {
  let currentPlayer: AudioPlayer | null = null;

  function stopTone(): void {
    currentPlayer?.pause();
    currentPlayer?.release();
    currentPlayer = null;
  }

  async function playTone(toneId: number): Promise<void> {
    stopTone();
    const player = createAudioPlayer(getToneUri(toneId));
    player.loop = true;
    currentPlayer = player;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // A call during the await may have released this player.
    if (currentPlayer === player) player.play();
  }

  return { playTone, stopTone };
}
