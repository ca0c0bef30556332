import { useTheme } from '@Contexts/ThemeContext';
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
  const { isLargeText } = useTheme();
  const fieldStyles = useFieldStyles();
  const { value, setValue, isInvalid } = useFormField('title');

  return (
    <View ref={ref} collapsable={false} style={fieldStyles.group}>
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        value={value}
        onChangeText={(text) => setValue(text.replace(/[\r\n]+/g, ' '))}
        lengthLimit={MAX_TITLE_LENGTH}
        isInvalid={isInvalid}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        // One line holds only a few characters at large text.
        multiline={isLargeText}
      />
      {isInvalid && <FieldError field="title" />}
    </View>
  );
}
