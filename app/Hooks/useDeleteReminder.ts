import { useRuntime } from '@Contexts/RuntimeContext';
import type { Reminder } from '@Domain/reminder';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';

/** Returns a function that deletes a reminder with an undo toast and resolves to false on failure. */
export function useDeleteReminder(): (
  reminder: Pick<Reminder, 'id' | 'title'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const { attemptWrite, showUndoToast } = useToast();

  return useCallback(
    async ({ id, title }) => {
      const isDeleted = await attemptWrite(() => actions.deleteReminder(id));
      if (isDeleted) {
        showUndoToast(t('reminders.deleted', { title }), () => actions.restoreReminder(id));
      }
      return isDeleted;
    },
    [actions, attemptWrite, showUndoToast, t],
  );
}
