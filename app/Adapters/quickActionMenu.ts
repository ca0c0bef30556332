import type { QuickActionId, QuickActionMenu } from '@Services/QuickActionMenu';
import { createBufferedEmitter } from '@Utils/emitter';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

/** An SF Symbol on iOS; on Android, a resource that app.config.ts generates. */
const ICON_NAMES: Record<QuickActionId, { ios: string; android: string }> = {
  'new-reminder': { ios: 'symbol:bell', android: 'shortcut_new_reminder' },
  'add-city': { ios: 'symbol:globe', android: 'shortcut_add_city' },
};

export function createQuickActionMenu(): QuickActionMenu {
  const selectionEmitter = createBufferedEmitter<string>();
  if (QuickActions.initial) selectionEmitter.emitEvent(QuickActions.initial.id);
  QuickActions.addListener(({ id }) => selectionEmitter.emitEvent(id));

  return {
    onSelect: selectionEmitter.addListener,
    setActions: (actions) =>
      QuickActions.setItems(
        actions.map((action) => ({ ...action, icon: Platform.select(ICON_NAMES[action.id]) })),
      ),
  };
}
