import type { Unsubscribe } from '@Utils/emitter';

export type QuickActionId = 'new-reminder' | 'add-city';

export interface QuickAction {
  id: QuickActionId;
  title: string;
}

/** The menu that a long press on the app icon opens. */
export interface QuickActionMenu {
  setActions(actions: QuickAction[]): Promise<void>;
  /** Fires once per selection, including the selection that launched the app. */
  onSelect(listener: (actionId: string) => void): Unsubscribe;
}
