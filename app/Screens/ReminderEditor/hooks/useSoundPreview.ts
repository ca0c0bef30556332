import { useServices } from '@Contexts/RuntimeContext';
import type { BundledSoundId } from '@Domain/sound';
import { useToast } from '@Hooks/useToast';
import { withTimeout } from '@Utils/withTimeout';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface SoundPreview {
  playingSoundId: BundledSoundId | null;
  playSound(soundId: BundledSoundId): void;
  stopSound(): void;
}

/** Plays one sound at a time, and stops it when `isEnabled` becomes false or on unmount. */
export function useSoundPreview(isEnabled: boolean): SoundPreview {
  const { t } = useTranslation();
  const { soundPlayer } = useServices();
  const { showToast } = useToast();
  // An object, so that a second request for the same sound restarts it.
  const [request, setRequest] = useState<{ soundId: BundledSoundId } | null>(null);
  if (request && !isEnabled) setRequest(null);

  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    withTimeout(soundPlayer.playSound(request.soundId), 'SoundPlayer.playSound')
      .catch(() => {
        if (isCurrent) showToast({ kind: 'error', message: t('sounds.playFailed') });
      })
      .finally(() => {
        if (isCurrent) setRequest(null);
      });
    return () => {
      isCurrent = false;
      soundPlayer.stopSound();
    };
  }, [request, showToast, soundPlayer, t]);

  return {
    playingSoundId: request?.soundId ?? null,
    playSound: (soundId) => setRequest({ soundId }),
    stopSound: () => setRequest(null),
  };
}
