import { useRuntime } from '@Contexts/RuntimeContext';
import type { Reminder } from '@Domain/reminder';
import type { ReminderFormValues } from '@Domain/reminderForm';
import {
  buildDraftFormValues,
  buildEditFormValues,
  buildNewFormValues,
} from '@Domain/reminderFormDefaults';
import type { RootStackParamList } from '@Routes/routeParams';
import type { Runtime } from '@Services/runtime';
import { useState } from 'react';

type EditorParams = RootStackParamList['ReminderEditor'];

/** The values that are constant while one editor is open. */
export interface EditorSession {
  /** Every save uses this id, so repeated saves write one record. */
  reminderId: string;
  /** Undefined for a new reminder. */
  initialReminder: Reminder | undefined;
  initialValues: ReminderFormValues;
  openedAt: number;
}

export function useEditorSession(params: EditorParams): EditorSession {
  const runtime = useRuntime();
  const [session] = useState(() => createSession(runtime, params));
  return session;
}

function createSession({ services, stores }: Runtime, params: EditorParams): EditorSession {
  const openedAt = services.deviceEnvironment.getNow();
  const { reminders } = stores.userData.getState();
  const initialReminder = reminders.find(({ id }) => id === params?.reminderId);

  function buildInitialValues(): ReminderFormValues {
    if (initialReminder) return buildEditFormValues(initialReminder);
    if (params?.draft) return buildDraftFormValues(params.draft, params.draft.instant);
    const { id: cityId, timeZone } = stores.location.getState().location;
    return buildNewFormValues({ cityId, timeZone }, openedAt);
  }

  return {
    reminderId: initialReminder?.id ?? services.idGenerator.generateUuid(),
    initialReminder,
    initialValues: buildInitialValues(),
    openedAt,
  };
}
