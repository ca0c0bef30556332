import { AppText } from '@Components/AppText';
import { PressableSurface } from '@Components/PressableSurface';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { capitalizeText } from '@Locales/formatter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormField } from '../hooks/useFormField';
import { ChipGroup } from './ChipGroup';
import { FieldError } from './FieldError';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MIN_DISC_GAP = 6;

/** The days of a custom repeat, starting on the device's first weekday. */
export function WeekdayField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, screenWidth } = useTheme();
  const { formatWeekday } = useFormatter();
  const firstWeekday = useDeviceStore((state) => state.firstWeekday);
  const { value: selectedDays, setValue, isInvalid } = useFormField('customDays');

  const options = [
    ...ISO_WEEKDAYS.slice(firstWeekday - 1),
    ...ISO_WEEKDAYS.slice(0, firstWeekday - 1),
  ].map((weekday) => ({ value: weekday, label: capitalizeText(formatWeekday(weekday, 'long')) }));

  function toggleDay(weekday: number): void {
    setValue(ISO_WEEKDAYS.filter((day) => selectedDays.includes(day) !== (day === weekday)));
  }

  // On a narrow screen the discs shrink, and their full-size touch targets extend into the gutters.
  const fittedSize = (screenWidth - 2 * SPACING.gutter + MIN_DISC_GAP) / options.length;
  const discSize = Math.min(fittedSize - MIN_DISC_GAP, MIN_TOUCH_SIZE);
  const overflowWidth = Math.max(
    options.length * MIN_TOUCH_SIZE - (screenWidth - 2 * SPACING.gutter),
    MIN_TOUCH_SIZE - discSize,
  );

  return (
    <>
      {isLargeText && isInvalid && <FieldError field="customDays" />}
      {isLargeText ? (
        <ChipGroup
          label={t('editor.days')}
          options={options}
          selectedValues={selectedDays}
          onPress={toggleDay}
          isMultiSelect
        />
      ) : (
        <View
          role="group"
          aria-label={t('editor.days')}
          style={[styles.row, { marginHorizontal: -overflowWidth / 2 }]}
        >
          {options.map(({ value: weekday, label }) => {
            const isSelected = selectedDays.includes(weekday);
            return (
              <PressableSurface
                key={weekday}
                role="checkbox"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => toggleDay(weekday)}
                style={styles.target}
              >
                <View
                  style={[
                    styles.disc,
                    { width: discSize, height: discSize },
                    isInvalid && styles.invalidDisc,
                    isSelected && styles.selectedDisc,
                  ]}
                >
                  <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                    {formatWeekday(weekday, 'narrow')}
                  </AppText>
                </View>
              </PressableSurface>
            );
          })}
        </View>
      )}
      {!isLargeText && isInvalid && <FieldError field="customDays" />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  invalidDisc: { borderColor: colors.dangerText },
  selectedDisc: { borderWidth: 0, backgroundColor: colors.accent },
}));
