import type { Reminder } from '@Domain/reminder';
import { getStateAfterEdit } from '@Domain/reminderForm';
import { useDeleteReminder } from '@Hooks/useDeleteReminder';
import { useDeviceStore, useUserDataStore } from '@Hooks/useStores';
import { useState } from 'react';

import type { EditorSession } from './useEditorSession';

interface StoredReminder {
  /** The state that a save stores. */
  state: Reminder['state'];
  /** True if a sync deleted the reminder while the editor was open. */
  isDeletedElsewhere: boolean;
  /** Resolves to false if the write fails. */
  deleteStoredReminder(): Promise<boolean>;
}

/** Subscribes to the stored record of the edited reminder. It never changes the form values. */
export function useStoredReminder({ initialReminder }: EditorSession): StoredReminder {
  const deleteReminder = useDeleteReminder();
  const now = useDeviceStore((device) => device.now);
  const storedReminder = useUserDataStore(({ reminders }) =>
    reminders.find(({ id }) => id === initialReminder?.id),
  );
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteStoredReminder(): Promise<boolean> {
    if (!storedReminder) return false;
    setIsDeleting(true);
    const isDeleted = await deleteReminder(storedReminder);
    if (!isDeleted) setIsDeleting(false);
    return isDeleted;
  }

  return {
    state: getStateAfterEdit(storedReminder ?? initialReminder, now),
    isDeletedElsewhere: initialReminder !== undefined && !storedReminder && !isDeleting,
    deleteStoredReminder,
  };
}
