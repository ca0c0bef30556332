import type { BundledSoundId } from '@Domain/sound';
import type { SoundPlayer } from '@Services/SoundPlayer';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const SOUND_ASSETS: Record<BundledSoundId, number> = {
  chime: require('../../assets/sounds/chime.wav'),
  marimba: require('../../assets/sounds/marimba.wav'),
  harp: require('../../assets/sounds/harp.wav'),
  droplet: require('../../assets/sounds/droplet.wav'),
  beacon: require('../../assets/sounds/beacon.wav'),
};

export function createSoundPlayer(): SoundPlayer {
  let currentPlayback: AbortController | undefined;
  return {
    async playSound(soundId) {
      currentPlayback?.abort();
      currentPlayback = new AbortController();
      const { signal } = currentPlayback;
      // The user asked to hear the sound, so the silent switch does not mute it.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      if (!signal.aborted) await playSoundToEnd(soundId, signal);
    },

    stopSound() {
      currentPlayback?.abort();
    },
  };
}

async function playSoundToEnd(soundId: BundledSoundId, signal: AbortSignal): Promise<void> {
  const player = createAudioPlayer(SOUND_ASSETS[soundId]);
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Playback of soundId "${soundId}" failed: ${error}`));
        if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    // pause() deactivates the audio session; remove() alone does not stop playback.
    player.pause();
    player.remove();
    player.release();
  }
}
