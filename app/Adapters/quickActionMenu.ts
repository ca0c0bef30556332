import type { QuickActionId, QuickActionMenu } from '@Services/QuickActionMenu';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

/** An SF Symbol on iOS; on Android, a resource that app.config.ts generates. */
const ICON_NAMES: Record<QuickActionId, { ios: string; android: string }> = {
  'new-reminder': { ios: 'symbol:bell', android: 'shortcut_new_reminder' },
  'add-city': { ios: 'symbol:globe', android: 'shortcut_add_city' },
};

/** Keeps a selection that arrives without a listener and passes it to the next listener. */
export function createQuickActionMenu(): QuickActionMenu {
  const listeners = new Set<(actionId: string) => void>();
  let pendingActionId = QuickActions.initial?.id;

  function deliverPendingAction(): void {
    const actionId = pendingActionId;
    if (actionId === undefined || listeners.size === 0) return;
    pendingActionId = undefined;
    listeners.forEach((listener) => listener(actionId));
  }

  QuickActions.addListener(({ id }) => {
    pendingActionId = id;
    deliverPendingAction();
  });

  return {
    setActions: (actions) =>
      QuickActions.setItems(
        actions.map((action) => ({ ...action, icon: Platform.select(ICON_NAMES[action.id]) })),
      ),
    onSelect(listener) {
      listeners.add(listener);
      deliverPendingAction();
      return () => listeners.delete(listener);
    },
  };
}
