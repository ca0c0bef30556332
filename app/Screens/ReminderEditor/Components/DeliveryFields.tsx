import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Toggle } from '@Components/Toggle';
import { SPACING } from '@Constants/theme';
import { resolveSoundId } from '@Domain/sound';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormField } from '../hooks/useFormField';
import { useSheetState } from '../hooks/useSheetState';
import { SoundSheet } from './SoundSheet';

/** The sound and the interruption level of the notification. */
export function DeliveryFields(): ReactElement {
  const { t } = useTranslation();
  const sound = useFormField('sound');
  const timeSensitive = useFormField('timeSensitive');
  const { isVisible, openSheet, closeSheet } = useSheetState();
  const soundId = resolveSoundId(sound.value);

  return (
    <>
      <ListGroup style={styles.group}>
        <ListRow
          icon={Music}
          title={t('sounds.title')}
          value={t(`sounds.names.${soundId}`)}
          trailingIcon={ChevronRight}
          onPress={openSheet}
        />
        <ListRow
          icon={Zap}
          title={t('reminders.timeSensitive')}
          trailing={
            <Toggle
              label={t('reminders.timeSensitive')}
              value={timeSensitive.value}
              onChange={timeSensitive.setValue}
            />
          }
        />
      </ListGroup>
      <SoundSheet
        isVisible={isVisible}
        selectedSoundId={soundId}
        onSelect={sound.setValue}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: SPACING.gap } });
