import type { CalendarEvent } from '@Domain/calendar/calendarEvent';

import type { PermissionStatus } from './PermissionStatus';

export type AddEventResult = 'added' | 'noWritableCalendar';

export interface CalendarWriter {
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Adds `event` to the default calendar. Rejects without permission or if the write fails. */
  addEvent(event: CalendarEvent): Promise<AddEventResult>;
}
