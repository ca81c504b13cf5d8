import type { TonePlayer } from '@/services/tone-player';

export class FakeTonePlayer implements TonePlayer {
  playingToneId: number | null = null;

  async playTone(toneId: number): Promise<void> {
    this.playingToneId = toneId;
  }

  stopTone(): void {
    this.playingToneId = null;
  }
}
