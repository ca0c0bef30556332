import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { SegmentedControl } from '@Components/SegmentedControl';
import { RADIUS, SPACING } from '@Constants/theme';
import { FONT_FAMILIES } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/duration';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useFormatter } from '@Hooks/useStores';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { PICKER_LABELS } from './pickerLabels';

const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;
const MINUTE_STEP = 5;

interface TimeStepperProps {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

export function TimeStepper({ minuteOfDay, onChange }: TimeStepperProps): ReactElement {
  const styles = useStyles();
  const { t, language, uses24HourClock, getTimeParts } = useFormatter();
  const [hourText = '', minuteText = ''] = getTimeParts(minuteOfDay).digits.split(':');
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  const isPm = minuteOfDay >= MINUTES_PER_HALF_DAY;
  const period = isPm ? 'pm' : 'am';

  function shiftTime(minuteCount: number): void {
    onChange((minuteOfDay + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY);
  }

  function setPeriod(selectedPeriod: string): void {
    if (selectedPeriod !== period) shiftTime(MINUTES_PER_HALF_DAY);
  }

  function setHour(typedHour: number): void {
    const isHalfDayHour = !uses24HourClock && typedHour <= 12;
    const hour = isHalfDayHour ? (typedHour % 12) + (isPm ? 12 : 0) : typedHour;
    onChange(hour * MINUTES_PER_HOUR + minute);
  }

  return (
    <View style={styles.container}>
      <View style={styles.columns}>
        <NumberColumn
          label={PICKER_LABELS[language].hour}
          text={hourText}
          maxValue={23}
          onType={setHour}
          onStep={(direction) => shiftTime(direction * MINUTES_PER_HOUR)}
        />
        <AppText variant="time">:</AppText>
        <NumberColumn
          label={PICKER_LABELS[language].minute}
          text={minuteText}
          maxValue={59}
          onType={(typedMinute) => shiftTime(typedMinute - minute)}
          onStep={(direction) => shiftTime(direction * MINUTE_STEP)}
        />
      </View>
      {!uses24HourClock && (
        <SegmentedControl
          label={`${t('format.am')} / ${t('format.pm')}`}
          options={[
            { value: 'am', label: t('format.am') },
            { value: 'pm', label: t('format.pm') },
          ]}
          value={period}
          onChange={setPeriod}
        />
      )}
    </View>
  );
}

interface NumberColumnProps {
  label: string;
  text: string;
  maxValue: number;
  onType(value: number): void;
  onStep(direction: 1 | -1): void;
}

function NumberColumn({ label, text, maxValue, onType, onStep }: NumberColumnProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChangeText(newText: string): void {
    if (!/^\d*$/.test(newText) || Number(newText) > maxValue) return;
    setTypedText(newText);
    if (newText !== '') onType(Number(newText));
  }

  return (
    <View style={styles.column}>
      <IconButton icon={ChevronUp} label={`${label} +`} onPress={() => onStep(1)} />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        value={typedText ?? text}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        style={[styles.input, { fontSize: 52 / fontScale }]}
      />
      <IconButton icon={ChevronDown} label={`${label} −`} onPress={() => onStep(-1)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.medium, marginBottom: SPACING.gap },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
  },
  column: { alignItems: 'center', gap: SPACING.tiny },
  input: {
    width: 108,
    height: 84,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    textAlign: 'center',
  },
}));
