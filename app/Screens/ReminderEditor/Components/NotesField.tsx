import { MAX_NOTES_LENGTH } from '@Domain/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../hooks/useFormField';
import { TextField } from './TextField';

export function NotesField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('notes');
  return (
    <TextField
      label={t('editor.notes')}
      placeholder={t('editor.notesPlaceholder')}
      value={value}
      onChangeText={setValue}
      lengthLimit={MAX_NOTES_LENGTH}
      multiline
    />
  );
}
