import { useRuntime } from '@Contexts/RuntimeContext';
import type { Reminder, ReminderContent } from '@Domain/reminder';
import { useToast } from '@Hooks/useToast';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { EditorSession } from './useEditorSession';
import type { EditorNavigation, ExitGuard } from './useExitGuard';
import type { ReminderForm } from './useReminderForm';

interface SaveAction {
  isSaving: boolean;
  /** Stores `content` and closes the editor. If the write fails, the form keeps its values. */
  saveReminder(content: ReminderContent, state: Reminder['state']): Promise<void>;
}

export function useSaveReminder(
  { reminderId, initialReminder }: EditorSession,
  form: ReminderForm,
  exitEditor: ExitGuard['exitEditor'],
): SaveAction {
  const { t } = useTranslation();
  const navigation = useNavigation<EditorNavigation>();
  const { actions, scheduleCoordinator } = useRuntime();
  const { attemptWrite, showToast } = useToast();
  const [isSaving, setIsSaving] = useState(false);

  function navigateAway(): void {
    // Returning to the tabs would also close an editor below this one.
    const { routes } = navigation.getState();
    const isOnlyEditor = routes.filter(({ name }) => name === 'ReminderEditor').length === 1;
    if (initialReminder === undefined && isOnlyEditor) {
      const params = { confirmedReminderId: reminderId };
      navigation.popTo('Tabs', { screen: 'Reminders', params });
    } else {
      navigation.goBack();
      showToast({ kind: 'success', message: t('editor.saved') });
    }
  }

  async function saveReminder(content: ReminderContent, state: Reminder['state']): Promise<void> {
    setIsSaving(true);
    Keyboard.dismiss();
    const savedValues = form.getValues();
    const isSaved = await attemptWrite(() => actions.saveReminder(reminderId, content, state));
    if (!isSaved) return setIsSaving(false);

    form.reset(savedValues);
    // The write precedes the prompt, because the system can terminate the app during the prompt.
    await scheduleCoordinator.requestPermission();
    exitEditor(navigateAway);
  }

  return { isSaving, saveReminder };
}
