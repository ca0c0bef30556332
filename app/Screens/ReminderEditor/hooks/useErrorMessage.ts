import { MAX_MINUTES_BEFORE, MIN_MINUTES_BEFORE } from '@Domain/reminder';
import type { ValidatedField } from '@Domain/reminderForm';
import { useTranslation } from 'react-i18next';

/** Returns a function that maps an invalid `field` to its error message. */
export function useErrorMessage(): (field: ValidatedField) => string {
  const { t } = useTranslation();
  return (field) =>
    t(`editor.errors.${field}`, { min: MIN_MINUTES_BEFORE, max: MAX_MINUTES_BEFORE });
}
