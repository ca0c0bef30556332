import type { CalendarEvent } from '@Domain/calendar/calendarEvent';
import type { AddEventResult, CalendarWriter } from '@Services/CalendarWriter';
import type { PermissionStatus } from '@Services/PermissionStatus';

/** An in-memory calendar. A request grants a permission that is still 'unknown'. */
export class FakeCalendarWriter implements CalendarWriter {
  readonly events: CalendarEvent[] = [];
  hasWritableCalendar = true;

  constructor(public permission: PermissionStatus) {}

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'unknown') this.permission = 'granted';
    return this.permission;
  }

  async addEvent(event: CalendarEvent): Promise<AddEventResult> {
    if (this.permission !== 'granted') {
      throw new Error(`addEvent requires permission "granted", received "${this.permission}"`);
    }
    if (!this.hasWritableCalendar) return 'noWritableCalendar';
    this.events.push(event);
    return 'added';
  }
}
