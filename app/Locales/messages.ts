import type { Language } from '@Domain/language';

import { about } from './about';
import { calendar } from './calendar';
import { citySheet } from './citySheet';
import { clocks } from './clocks';
import { common } from './common';
import { editor } from './editor';
import { format } from './format';
import { notifications } from './notifications';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { sounds } from './sounds';
import { syncStatus } from './syncStatus';
import { widgetCities } from './widgetCities';
import { widgets } from './widgets';

const MESSAGES_BY_AREA = {
  about,
  calendar,
  citySheet,
  clocks,
  common,
  editor,
  format,
  notifications,
  reminders,
  search,
  settings,
  sounds,
  syncStatus,
  widgetCities,
  widgets,
};

export type AppMessages = {
  [Area in keyof typeof MESSAGES_BY_AREA]: (typeof MESSAGES_BY_AREA)[Area]['en'];
};

/** Returns the messages of all areas in `language`; a key has the form "<area>.<message>". */
export function getMessages(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(MESSAGES_BY_AREA).map(([area, messages]) => [area, messages[language]]),
  );
}
