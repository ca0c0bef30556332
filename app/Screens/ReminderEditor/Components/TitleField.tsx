import { MAX_TITLE_LENGTH } from '@Domain/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewRef } from '../hooks/useErrorScroll';
import { useFormField } from '../hooks/useFormField';
import { useFieldStyles } from '../styles';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

export function TitleField({ ref }: { ref: ViewRef }): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { value, setValue, isInvalid } = useFormField('title');

  return (
    <View ref={ref} collapsable={false} style={fieldStyles.group}>
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        value={value}
        onChangeText={setValue}
        lengthLimit={MAX_TITLE_LENGTH}
        isInvalid={isInvalid}
        autoComplete="off"
        returnKeyType="done"
      />
      {isInvalid && <FieldError field="title" />}
    </View>
  );
}
