import type { CalendarEvent } from '@Domain/calendar/calendarEvent';
import * as z from 'zod/mini';

import type { KeyValueStorage } from './KeyValueStorage';
import { readStoredValue, writeOptionalValue } from './storedValue';

const STORAGE_KEY = 'addedCalendarEvents';
const MAX_EVENT_COUNT = 200;

/** Write-only calendar access cannot find an earlier event, so the app keeps its own record. */
export function wasEventAdded(storage: KeyValueStorage, event: CalendarEvent): boolean {
  return readEventKeys(storage).includes(getEventKey(event));
}

/** Never throws: the event is in the calendar even if this record cannot be written. */
export function recordAddedEvent(storage: KeyValueStorage, event: CalendarEvent): void {
  const eventKeys = new Set([getEventKey(event), ...readEventKeys(storage)]);
  writeOptionalValue(storage, STORAGE_KEY, [...eventKeys].slice(0, MAX_EVENT_COUNT));
}

function readEventKeys(storage: KeyValueStorage): string[] {
  return readStoredValue(storage, STORAGE_KEY, z.array(z.string()), []);
}

/** Omits the start date of a series, which advances while the series stays the same. */
function getEventKey(event: CalendarEvent): string {
  const { title, notes, timeZone, start, repeatDays, alarmLeadMinutes } = event;
  const days = repeatDays.length > 0 ? repeatDays : start.epochDay;
  return JSON.stringify([title, notes, timeZone, days, start.minuteOfDay, alarmLeadMinutes]);
}
