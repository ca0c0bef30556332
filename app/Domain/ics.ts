import {
  buildCalendarEvent,
  type CalendarEvent,
  EVENT_DURATION_MINUTES,
  isDailyEvent,
} from './calendar/calendarEvent';
import {
  buildComponent,
  escapeText,
  formatDateTime,
  formatUtcDateTime,
  getWeekdayCode,
  quoteParameter,
  serializeLines,
} from './calendar/icsSyntax';
import { buildTimeZoneComponent } from './calendar/icsTimeZone';
import { MS_PER_DAY } from './duration';
import type { Reminder } from './reminder';
import { resolveWallTime } from './wallTime';

export const ICS_MIME_TYPE = 'text/calendar';

/** Returns an iCalendar (RFC 5545) file with the event of `reminder` and the rules of its zone. */
export function buildIcsFile(reminder: Reminder, now: number): string {
  const event = buildCalendarEvent(reminder, now);
  // The margin includes the transition of a gap or overlap that the event starts in.
  const zoneStart = resolveWallTime(event.start, event.timeZone) - MS_PER_DAY;
  return serializeLines(
    buildComponent('VCALENDAR', [
      'VERSION:2.0',
      'PRODID:-//Noonward//Noonward//EN',
      'CALSCALE:GREGORIAN',
      ...buildTimeZoneComponent(event.timeZone, zoneStart),
      ...buildEventComponent(event, reminder.id, now),
    ]),
  );
}

/** Returns a file name that consists of the letters and digits of `title`, joined by hyphens. */
export function buildIcsFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['Noonward'];
  return `${words.join('-')}.ics`;
}

function buildEventComponent(event: CalendarEvent, reminderId: string, now: number): string[] {
  const title = escapeText(event.title);
  return buildComponent('VEVENT', [
    `UID:${escapeText(reminderId)}@noonward`,
    `DTSTAMP:${formatUtcDateTime(now)}`,
    `DTSTART;TZID=${quoteParameter(event.timeZone)}:${formatDateTime(event.start)}`,
    // A DTEND on the other side of a transition would change the length of every occurrence.
    `DURATION:PT${EVENT_DURATION_MINUTES}M`,
    ...(event.repeatDays.length > 0 ? [`RRULE:${formatRecurrence(event)}`] : []),
    `SUMMARY:${title}`,
    ...(event.notes === '' ? [] : [`DESCRIPTION:${escapeText(event.notes)}`]),
    ...buildComponent('VALARM', [
      'ACTION:DISPLAY',
      `DESCRIPTION:${title}`,
      `TRIGGER:${event.alarmLeadMinutes > 0 ? '-' : ''}PT${event.alarmLeadMinutes}M`,
    ]),
  ]);
}

function formatRecurrence(event: CalendarEvent): string {
  if (isDailyEvent(event)) return 'FREQ=DAILY';
  return `FREQ=WEEKLY;BYDAY=${event.repeatDays.map(getWeekdayCode).join(',')}`;
}
