import { resolveLanguage } from '@Domain/language';
import { createFormatter, type Formatter } from '@Locales/formatter';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from './deviceStore';
import type { SettingsStore } from './settingsStore';

export type FormatterStore = StoreApi<{ formatter: Formatter }>;

/** Holds a formatter that is replaced only when the language or the 12/24 h setting changes. */
export function createFormatterStore(
  i18n: I18n,
  deviceStore: DeviceStore,
  settingsStore: SettingsStore,
): FormatterStore {
  function resolveFormatter(currentFormatter?: Formatter): Formatter {
    const { languageCodes, uses24HourClock } = deviceStore.getState();
    const language = resolveLanguage(settingsStore.getState().language, languageCodes);
    if (
      currentFormatter?.language === language &&
      currentFormatter.uses24HourClock === uses24HourClock
    ) {
      return currentFormatter;
    }
    void i18n.changeLanguage(language);
    return createFormatter(i18n.getFixedT(language), language, uses24HourClock);
  }

  const store = createStore(() => ({ formatter: resolveFormatter() }));

  function updateFormatter(): void {
    const formatter = resolveFormatter(store.getState().formatter);
    if (formatter !== store.getState().formatter) store.setState({ formatter });
  }

  deviceStore.subscribe(updateFormatter);
  settingsStore.subscribe(updateFormatter);
  return store;
}
