/** Previews tones in the editor. The scheduler, not this player, sounds an alarm. */
export type TonePlayer = {
  /** Loops the tone, replacing the one that is playing. */
  playTone(toneId: number): Promise<void>;
  stopTone(): void;
};
