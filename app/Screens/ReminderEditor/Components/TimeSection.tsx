import { SectionLabel } from '@Components/SectionLabel';
import { SegmentedControl } from '@Components/SegmentedControl';
import { TIME_MODES } from '@Domain/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewRef } from '../hooks/useErrorScroll';
import { useFormField } from '../hooks/useFormField';
import { useFieldStyles } from '../styles';
import { MinutesBeforeField } from './MinutesBeforeField';
import { MomentField } from './MomentField';
import { TimeField } from './TimeField';

interface TimeSectionProps {
  cityName: string;
  minutesBeforeRef: ViewRef;
}

export function TimeSection({ cityName, minutesBeforeRef }: TimeSectionProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { value: mode, setValue: setMode } = useFormField('mode');

  return (
    <View style={fieldStyles.section}>
      <SectionLabel>{t('editor.time')}</SectionLabel>
      <SegmentedControl
        label={t('editor.time')}
        options={TIME_MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'exact' && <TimeField name="time" cityName={cityName} />}
      {mode === 'moment' && <MomentField />}
      {mode === 'beforeEvent' && (
        <>
          <TimeField name="eventTime" cityName={cityName} />
          <MinutesBeforeField ref={minutesBeforeRef} />
        </>
      )}
    </View>
  );
}
