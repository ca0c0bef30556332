import { Button } from '@Components/Button';
import { useServices } from '@Contexts/RuntimeContext';
import type { ClockLocation } from '@Domain/city';
import { getWallTime, resolveWallTime, type WallTime } from '@Domain/wallTime';
import { useFormatter } from '@Hooks/useStores';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface GoToTimeButtonProps {
  location: ClockLocation;
  instant: number;
  onGoToInstant(instant: number): void;
  style?: StyleProp<ViewStyle>;
}

interface PickerState {
  mode: 'date' | 'time';
  value: WallTime;
}

/** Opens a date picker and then a time picker for the zone of `location`, starting from `instant`. */
export function GoToTimeButton(props: GoToTimeButtonProps): ReactElement {
  const { location, instant, onGoToInstant, style } = props;
  const { t, language } = useFormatter();
  const { DateTimePicker } = useServices();
  const [picker, setPicker] = useState<PickerState | null>(null);
  const initialPicker: PickerState = {
    mode: 'date',
    value: getWallTime(instant, location.timeZone),
  };
  const { mode, value } = picker ?? initialPicker;

  function confirmValue(pickedValue: WallTime): void {
    if (mode === 'date') return setPicker({ mode: 'time', value: pickedValue });
    setPicker(null);
    onGoToInstant(resolveWallTime(pickedValue, location.timeZone));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarClock}
        label={t('citySheet.goToTime')}
        onPress={() => setPicker(initialPicker)}
        style={style}
      />
      <DateTimePicker
        isVisible={picker !== null}
        mode={mode}
        title={t(mode === 'date' ? 'citySheet.pickDate' : 'citySheet.pickTime', {
          city: location.names[language],
        })}
        value={value}
        onConfirm={confirmValue}
        onCancel={() => setPicker(null)}
      />
    </>
  );
}
