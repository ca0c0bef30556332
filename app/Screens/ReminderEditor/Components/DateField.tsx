import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { useServices } from '@Contexts/RuntimeContext';
import type { ReminderTiming } from '@Domain/reminder';
import { formatIsoDate, getWallTime, parseIsoDate } from '@Domain/wallTime';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { formatFullDate } from '@Locales/formatter';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../hooks/useFormField';
import { useSheetState } from '../hooks/useSheetState';
import { useFieldStyles } from '../styles';
import { FieldError } from './FieldError';

interface DateFieldProps {
  /** Its `onceDate` is the picked date or the suggested one. */
  timing: ReminderTiming;
  cityName: string;
}

/** The date of a one-time reminder in the reminder's zone. */
export function DateField({ timing, cityName }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const fieldStyles = useFieldStyles();
  const { setValue, isInvalid } = useFormField('onceDate');
  const { isVisible, openSheet, closeSheet } = useSheetState();
  const currentEpochDay = useDeviceStore(({ now }) => getWallTime(now, timing.timeZone).epochDay);

  const epochDay = timing.onceDate === null ? currentEpochDay : parseIsoDate(timing.onceDate);
  const dateText = formatFullDate(formatter, epochDay, currentEpochDay);
  const label = t(timing.mode === 'beforeEvent' ? 'editor.eventDate' : 'editor.date');

  return (
    <>
      <ListGroup style={isInvalid && fieldStyles.invalidOutline}>
        <ListRow
          aria-label={`${label}, ${dateText}`}
          icon={CalendarDays}
          title={dateText}
          trailingIcon={ChevronDown}
          onPress={openSheet}
        />
      </ListGroup>
      {isInvalid && <FieldError field="onceDate" />}
      <DateTimePicker
        isVisible={isVisible}
        mode="date"
        title={`${label} · ${cityName}`}
        value={{ epochDay: Math.max(epochDay, currentEpochDay), minuteOfDay: 0 }}
        minimumEpochDay={currentEpochDay}
        onCancel={closeSheet}
        onConfirm={(wallTime) => {
          closeSheet();
          setValue(formatIsoDate(wallTime.epochDay));
        }}
      />
    </>
  );
}
