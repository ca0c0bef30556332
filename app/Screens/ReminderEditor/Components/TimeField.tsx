import { AppText } from '@Components/AppText';
import { PressableSurface } from '@Components/PressableSurface';
import { SkyBadge } from '@Components/Sky/SkyBadge';
import { TimeText } from '@Components/TimeText';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { formatIsoTime, parseIsoTime } from '@Domain/wallTime';
import { useFormatter } from '@Hooks/useStores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormField } from '../hooks/useFormField';
import { useSheetState } from '../hooks/useSheetState';
import { useFieldStyles } from '../styles';

interface TimeFieldProps {
  name: 'time' | 'eventTime';
  cityName: string;
}

/** A wall-clock time in the reminder's zone, with the sky at that time. */
export function TimeField({ name, cityName }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { isLargeText } = useTheme();
  const { formatTime } = useFormatter();
  const fieldStyles = useFieldStyles();
  const { value, setValue } = useFormField(name);
  const { isVisible, openSheet, closeSheet } = useSheetState();

  const minuteOfDay = parseIsoTime(value);
  const label = t(`editor.${name}`);
  const cityLabel = t('editor.inCity', { city: cityName });

  return (
    <>
      <PressableSurface
        aria-label={`${label}, ${formatTime(minuteOfDay)} ${cityLabel}`}
        onPress={openSheet}
        style={[fieldStyles.field, !isLargeText && fieldStyles.row, styles.card]}
      >
        {!isLargeText && <SkyBadge minuteOfDay={minuteOfDay} size={46} />}
        <View style={!isLargeText && styles.textRow}>
          <View>
            {name === 'eventTime' && (
              <AppText variant="marker" color="secondaryText">
                {label}
              </AppText>
            )}
            <TimeText minuteOfDay={minuteOfDay} />
          </View>
          <AppText variant="secondary" color="secondaryText" style={styles.city}>
            {cityLabel}
          </AppText>
        </View>
      </PressableSurface>
      <DateTimePicker
        isVisible={isVisible}
        mode="time"
        title={`${label} · ${cityName}`}
        value={{ epochDay: 0, minuteOfDay }}
        onCancel={closeSheet}
        onConfirm={(wallTime) => {
          closeSheet();
          setValue(formatIsoTime(wallTime.minuteOfDay));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.medium },
  textRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  city: { maxWidth: '100%' },
});
