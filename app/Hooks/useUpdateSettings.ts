import type { Settings } from '@Stores/settingsStore';

import { useSettingsStore } from './useStores';
import { useToast } from './useToast';

/** Returns a function that stores settings and reports a failed write with a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { attemptWrite } = useToast();
  return (changes) => void attemptWrite(() => updateSettings(changes));
}
