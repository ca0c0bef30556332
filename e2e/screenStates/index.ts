import { CLOCKS_STATES } from './clocksStates';
import { FAILURE_STATES } from './failureStates';
import { REMINDER_STATES } from './reminderStates';
import { SEARCH_STATES } from './searchStates';
import { SETTINGS_STATES } from './settingsStates';

/** Every screen, sheet and state of the app. */
export const SCREEN_STATES = [
  ...CLOCKS_STATES,
  ...SEARCH_STATES,
  ...REMINDER_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
];
