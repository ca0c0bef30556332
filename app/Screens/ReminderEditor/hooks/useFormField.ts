import type { ReminderFormValues } from '@Domain/reminderForm';
import { useController } from 'react-hook-form';

interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  isInvalid: boolean;
}

/** Binds a control to the field `name` of the enclosing FormProvider. */
export function useFormField<Name extends keyof ReminderFormValues>(
  name: Name,
): FormField<ReminderFormValues[Name]> {
  const { field, fieldState } = useController<ReminderFormValues, Name>({ name });
  return {
    value: field.value as ReminderFormValues[Name],
    setValue: field.onChange,
    isInvalid: fieldState.invalid,
  };
}
