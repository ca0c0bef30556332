import { SectionLabel } from '@Components/SectionLabel';
import { type ReminderTiming, REPEAT_RULES } from '@Domain/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewRef } from '../hooks/useErrorScroll';
import { useFormField } from '../hooks/useFormField';
import { useFieldStyles } from '../styles';
import { ChipGroup } from './ChipGroup';
import { DateField } from './DateField';
import { WeekdayField } from './WeekdayField';

interface RepeatSectionProps {
  timing: ReminderTiming;
  cityName: string;
  detailRef: ViewRef;
}

export function RepeatSection({ timing, cityName, detailRef }: RepeatSectionProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { value: repeat, setValue: setRepeat } = useFormField('repeat');

  return (
    <View style={fieldStyles.section}>
      <SectionLabel>{t('editor.repeat')}</SectionLabel>
      <ChipGroup
        label={t('editor.repeat')}
        options={REPEAT_RULES.map((value) => ({
          value,
          label: t(value === 'custom' ? 'editor.customRepeat' : `reminders.repeat.${value}`),
        }))}
        selectedValues={[repeat]}
        onPress={setRepeat}
      />
      {(repeat === 'once' || repeat === 'custom') && (
        <View ref={detailRef} collapsable={false} style={fieldStyles.group}>
          {repeat === 'once' ? <DateField timing={timing} cityName={cityName} /> : <WeekdayField />}
        </View>
      )}
    </View>
  );
}
