import { PickerSheet } from '@Components/PickerSheet';
import { useTheme } from '@Contexts/ThemeContext';
import type { Language } from '@Domain/language';
import { getUtcInstant, getUtcWallTime, type WallTime } from '@Domain/wallTime';
import { useFormatter } from '@Hooks/useStores';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerComponent, DateTimePickerProps } from '@Services/DateTimePicker';
import { ignoreRejection } from '@Utils/ignoreRejection';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** The native pickers work on instants, so wall-clock values are passed in the UTC fields of a Date. */
const PICKER_TIME_ZONE = 'UTC';

/** The iOS picker ignores `is24Hour` and takes its hour cycle from the locale. */
function getTimeLocale(language: Language, uses24HourClock: boolean): string {
  if (uses24HourClock) return language === 'en' ? 'en_GB' : language;
  return language === 'es' ? 'es_US' : 'en_US';
}

/** The iOS picker treats the timestamp 0 as unset and shows the current time instead of midnight. */
const TIME_MODE_EPOCH_DAY = 1;

function convertToDate(wallTime: WallTime): Date {
  return new Date(getUtcInstant(wallTime));
}

function getPickerDate({ mode }: DateTimePickerProps, wallTime: WallTime): Date {
  return convertToDate(mode === 'time' ? { ...wallTime, epochDay: TIME_MODE_EPOCH_DAY } : wallTime);
}

function getMinimumDate({ mode, minimumEpochDay }: DateTimePickerProps): Date | undefined {
  if (mode === 'time' || minimumEpochDay === undefined) return undefined;
  return convertToDate({ epochDay: minimumEpochDay, minuteOfDay: 0 });
}

/** Returns `value` with the part selected by `mode` taken from `pickedDate`. */
function applyPickedDate({ mode, value }: DateTimePickerProps, pickedDate: Date): WallTime {
  const { epochDay, minuteOfDay } = getUtcWallTime(pickedDate.getTime());
  return mode === 'date' ? { ...value, epochDay } : { ...value, minuteOfDay };
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { language, uses24HourClock } = useFormatter();
  const isDateMode = props.mode === 'date';

  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) => (
        <NativePicker
          mode={props.mode}
          display={isDateMode ? 'inline' : 'spinner'}
          value={getPickerDate(props, draft)}
          minimumDate={getMinimumDate(props)}
          timeZoneName={PICKER_TIME_ZONE}
          locale={isDateMode ? language : getTimeLocale(language, uses24HourClock)}
          themeVariant={colorScheme}
          accentColor={colors.accent}
          onValueChange={(_event, pickedDate) => setDraft(applyPickedDate(props, pickedDate))}
          style={styles.picker}
        />
      )}
    />
  );
}

function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { uses24HourClock } = useFormatter();
  const { isVisible, mode } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: getPickerDate(props, props.value),
      minimumDate: getMinimumDate(props),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, pickedDate) => props.onConfirm(applyPickedDate(props, pickedDate)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    if (!isVisible) return;
    openDialog();
    // Rejects if the activity has been destroyed, which also closes the dialog.
    return () => ignoreRejection(DateTimePickerAndroid.dismiss(mode));
  }, [isVisible, mode]);

  return null;
}

export const DateTimePicker: DateTimePickerComponent =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
