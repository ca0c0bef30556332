import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { Sheet } from '@Components/Sheet';
import { BUNDLED_SOUND_IDS, type SoundId } from '@Domain/sound';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSoundPreview } from '../hooks/useSoundPreview';
import { SoundRow } from './SoundRow';

interface SoundSheetProps {
  isVisible: boolean;
  selectedSoundId: SoundId;
  /** The sheet stays open, so that the user can compare sounds. */
  onSelect(soundId: SoundId): void;
  onClose(): void;
}

export function SoundSheet({
  isVisible,
  selectedSoundId,
  onSelect,
  onClose,
}: SoundSheetProps): ReactElement {
  const { t } = useTranslation();
  const { playingSoundId, playSound, stopSound } = useSoundPreview(isVisible);

  function selectSound(soundId: SoundId): void {
    onSelect(soundId);
    if (soundId === 'default') stopSound();
    else playSound(soundId);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('sounds.title')}>
      <ListGroup role="radiogroup" aria-label={t('sounds.title')}>
        <SoundRow
          name={t('sounds.names.default')}
          description={t('sounds.defaultHint')}
          isSelected={selectedSoundId === 'default'}
          onSelect={() => selectSound('default')}
        />
        {BUNDLED_SOUND_IDS.map((soundId) => (
          <SoundRow
            key={soundId}
            name={t(`sounds.names.${soundId}`)}
            isSelected={soundId === selectedSoundId}
            isPlaying={soundId === playingSoundId}
            onSelect={() => selectSound(soundId)}
            onTogglePlayback={() => (soundId === playingSoundId ? stopSound() : playSound(soundId))}
          />
        ))}
      </ListGroup>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
