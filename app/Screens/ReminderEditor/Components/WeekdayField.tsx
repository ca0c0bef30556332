import { SectionLabel } from '@Components/SectionLabel';
import { useTheme } from '@Contexts/ThemeContext';
import { listWeekdays } from '@Domain/wallTime';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { capitalizeText } from '@Locales/formatter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../hooks/useFormField';
import { ChipGroup } from './ChipGroup';
import { FieldError } from './FieldError';
import { WeekdayDiscs } from './WeekdayDiscs';

/** The days of a custom repeat, starting on the device's first weekday. */
export function WeekdayField(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatWeekday } = useFormatter();
  const firstWeekday = useDeviceStore((state) => state.firstWeekday);
  const { value: selectedDays, setValue, isInvalid } = useFormField('customDays');

  function toggleWeekday(weekday: number): void {
    const otherDays = selectedDays.filter((day) => day !== weekday);
    setValue(selectedDays.includes(weekday) ? otherDays : [...otherDays, weekday].sort());
  }

  const groupProps = {
    label: t('editor.days'),
    options: listWeekdays(firstWeekday).map((weekday) => ({
      value: weekday,
      label: capitalizeText(formatWeekday(weekday, 'long')),
    })),
    selectedValues: selectedDays,
    onPress: toggleWeekday,
  };
  const error = isInvalid && <FieldError field="customDays" />;

  // At large text the days can be taller than the screen, so the error precedes them.
  return isLargeText ? (
    <>
      <SectionLabel>{groupProps.label}</SectionLabel>
      {error}
      <ChipGroup {...groupProps} isMultiSelect />
    </>
  ) : (
    <>
      <WeekdayDiscs {...groupProps} isInvalid={isInvalid} />
      {error}
    </>
  );
}
