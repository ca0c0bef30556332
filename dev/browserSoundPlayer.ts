import { createSoundPlayer } from '@Adapters/soundPlayer';
import type { SoundPlayer } from '@Services/SoundPlayer';

/**
 * The phone's adapter in a browser. There expo-audio discards the promise of
 * HTMLMediaElement.play(), which rejects if the sound is stopped before it has loaded.
 */
export function createBrowserSoundPlayer(): SoundPlayer {
  window.addEventListener('unhandledrejection', (event) => {
    if (isInterruptedPlayback(event.reason)) event.preventDefault();
  });
  return createSoundPlayer();
}

function isInterruptedPlayback(reason: unknown): boolean {
  return (
    reason instanceof DOMException &&
    reason.name === 'AbortError' &&
    reason.message.includes('play()')
  );
}
