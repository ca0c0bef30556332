import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import type { StackScreenProps } from '@Routes/routeParams';
import { useEffect, useState } from 'react';

export type EditorNavigation = StackScreenProps<'ReminderEditor'>['navigation'];

export interface ExitGuard {
  isConfirmationVisible: boolean;
  confirmExit(): void;
  cancelExit(): void;
  /** Disables the guard, then calls `navigateAway` as soon as the editor is the top screen. */
  exitEditor(navigateAway: () => void): void;
}

/** Intercepts every removal of the editor, including Android's back, while it has unsaved changes. */
export function useExitGuard(hasUnsavedChanges: boolean): ExitGuard {
  const navigation = useNavigation<EditorNavigation>();
  const route = useRoute();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigateAway(): void } | null>(null);

  usePreventRemove(hasUnsavedChanges && exit === null, ({ data }) => {
    setBlockedAction(data.action);
    const { routes, index } = navigation.getState();
    const coveringScreenCount = index - routes.findIndex(({ key }) => key === route.key);
    if (coveringScreenCount > 0) navigation.pop(coveringScreenCount);
  });

  useEffect(() => {
    if (isFocused) exit?.navigateAway();
  }, [exit, isFocused]);

  function exitEditor(navigateAway: () => void): void {
    setExit((pendingExit) => pendingExit ?? { navigateAway });
  }

  return {
    isConfirmationVisible: blockedAction !== null && exit === null,
    confirmExit: () => blockedAction && exitEditor(() => navigation.dispatch(blockedAction)),
    cancelExit: () => setBlockedAction(null),
    exitEditor,
  };
}
