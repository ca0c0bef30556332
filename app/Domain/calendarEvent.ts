export interface CalendarEvent {
  title: string;
  notes: string;
  timeZone: string;
  /** The alarm precedes the start of the event by this many elapsed minutes. */
  alarmLeadMinutes: number;
  /** ISO weekdays in `timeZone`, ascending; empty for a one-time event. */
  repeatDays: readonly number[];
}
