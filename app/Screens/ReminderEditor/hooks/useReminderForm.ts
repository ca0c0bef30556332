import { useServices } from '@Contexts/RuntimeContext';
import type { ReminderContent } from '@Domain/reminder';
import { createReminderFormSchema, type ReminderFormValues } from '@Domain/reminderForm';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { EditorSession } from './useEditorSession';

export type ReminderForm = UseFormReturn<ReminderFormValues, unknown, ReminderContent>;

export function useReminderForm({ initialValues, openedAt }: EditorSession): ReminderForm {
  const { deviceEnvironment } = useServices();
  const resolver = useMemo(() => {
    const getNow = (): number => deviceEnvironment.getNow();
    return standardSchemaResolver<ReminderFormValues, unknown, ReminderContent>(
      createReminderFormSchema({ openedAt, getNow }),
    );
  }, [deviceEnvironment, openedAt]);

  const form = useForm({ defaultValues: initialValues, resolver, shouldFocusError: false });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // The library revalidates only the changed field, but the date rule depends on several fields.
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
