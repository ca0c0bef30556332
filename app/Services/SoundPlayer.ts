import type { BundledSoundId } from '@Domain/sound';

export interface SoundPlayer {
  /**
   * Stops the current sound and plays `soundId`. Resolves when playback ends or is stopped, and
   * rejects if the sound cannot be played.
   */
  playSound(soundId: BundledSoundId): Promise<void>;
  stopSound(): void;
}
