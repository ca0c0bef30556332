import { THEME_SETTINGS } from '@Constants/theme';
import { LANGUAGES } from '@Domain/language';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import { readStoredValue, writeStoredValue } from '@Services/storedValue';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  theme: z.catch(z.enum(THEME_SETTINGS), 'system'),
  language: z.catch(z.enum(['system', ...LANGUAGES]), 'system'),
  syncEnabled: z.catch(z.boolean(), true),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  /** Throws, and leaves the state unchanged, if the write fails. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>((setState, getState) => ({
    ...readStoredValue(storage, SETTINGS_KEY, settingsSchema, settingsSchema.parse({})),
    updateSettings(changes) {
      const settings = settingsSchema.parse({ ...getState(), ...changes });
      writeStoredValue(storage, SETTINGS_KEY, settings);
      setState(settings);
    },
  }));
}
