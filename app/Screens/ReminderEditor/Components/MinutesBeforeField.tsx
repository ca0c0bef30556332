import { MINUTES_BEFORE_PRESETS, parseMinutesBefore } from '@Domain/reminderForm';
import { useFormatter } from '@Hooks/useStores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewRef } from '../hooks/useErrorScroll';
import { useFormField } from '../hooks/useFormField';
import { useFieldStyles } from '../styles';
import { ChipGroup } from './ChipGroup';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

/** Longer than any valid input, so that a truncated paste fails validation instead of changing value. */
const MAX_INPUT_LENGTH = 12;

/** A number of minutes that the user types or fills from a preset. */
export function MinutesBeforeField({ ref }: { ref: ViewRef }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const fieldStyles = useFieldStyles();
  const { value, setValue, isInvalid } = useFormField('minutesBefore');
  const minuteCount = parseMinutesBefore(value);

  return (
    <>
      <View ref={ref} collapsable={false} style={fieldStyles.group}>
        <TextField
          label={t('editor.minutesBefore')}
          value={value}
          onChangeText={setValue}
          isInvalid={isInvalid}
          maxLength={MAX_INPUT_LENGTH}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
        {isInvalid && <FieldError field="minutesBefore" />}
      </View>
      <ChipGroup<number>
        label={t('editor.minutesBeforePresets')}
        options={MINUTES_BEFORE_PRESETS.map((preset) => ({
          value: preset,
          label: formatDuration(preset),
        }))}
        selectedValues={minuteCount === null ? [] : [minuteCount]}
        onPress={(preset) => setValue(String(preset))}
      />
    </>
  );
}
