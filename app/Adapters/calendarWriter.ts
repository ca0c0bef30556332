import {
  type CalendarEvent,
  detachGapOccurrence,
  EVENT_DURATION_MINUTES,
  isDailyEvent,
  splitEventByWeekday,
} from '@Domain/calendar/calendarEvent';
import { MS_PER_MINUTE } from '@Domain/duration';
import { resolveWallTime } from '@Domain/wallTime';
import type { CalendarWriter } from '@Services/CalendarWriter';
import {
  AlarmMethod,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  Frequency,
  getCalendars,
  getDefaultCalendarSync,
  type RecurrenceRule,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

const NO_DEFAULT_CALENDAR_CODE = 'ERR_DEFAULT_CALENDAR_NOT_FOUND';

export function createCalendarWriter(): CalendarWriter {
  const isIos = Platform.OS === 'ios';
  return {
    async requestPermission() {
      // iOS grants write-only access; Android ignores the argument.
      const { granted } = await requestCalendarPermissions(true);
      return granted ? 'granted' : 'denied';
    },

    async addEvent(event) {
      const calendar = isIos ? findIosCalendar() : await findAndroidCalendar();
      if (!calendar) return 'noWritableCalendar';
      // On Android expo-calendar ignores `daysOfTheWeek` and repeats on the weekday of the start.
      const series = isIos ? [event] : splitEventByWeekday(event);
      await createEvents(calendar, series.flatMap(detachGapOccurrence));
      return 'added';
    },
  };
}

function findIosCalendar(): ExpoCalendar | undefined {
  try {
    return getDefaultCalendarSync();
  } catch (error) {
    if ((error as { code?: string }).code === NO_DEFAULT_CALENDAR_CODE) return undefined;
    throw error;
  }
}

/** Android has no default calendar, and shows neither the events nor the alarms of a hidden one. */
async function findAndroidCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await getCalendars();
  const candidates = calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  return candidates.find((calendar) => calendar.isPrimary) ?? candidates[0];
}

/** Deletes the events already created if one write fails, so that a retry adds no duplicates. */
async function createEvents(calendar: ExpoCalendar, events: CalendarEvent[]): Promise<void> {
  const createdEvents: ExpoCalendarEvent[] = [];
  try {
    for (const event of events) createdEvents.push(await createEvent(calendar, event));
  } catch (error) {
    await Promise.allSettled(createdEvents.map((createdEvent) => createdEvent.delete()));
    throw error;
  }
}

function createEvent(calendar: ExpoCalendar, event: CalendarEvent): Promise<ExpoCalendarEvent> {
  const startInstant = resolveWallTime(event.start, event.timeZone);
  return calendar.createEvent({
    title: event.title,
    notes: event.notes,
    timeZone: event.timeZone,
    startDate: new Date(startInstant),
    endDate: new Date(startInstant + EVENT_DURATION_MINUTES * MS_PER_MINUTE),
    // Subtracts from zero, because unary minus turns a lead time of 0 into -0.
    alarms: [{ relativeOffset: 0 - event.alarmLeadMinutes, method: AlarmMethod.ALERT }],
    ...(event.repeatDays.length > 0 && { recurrenceRule: buildRecurrenceRule(event) }),
  });
}

function buildRecurrenceRule(event: CalendarEvent): RecurrenceRule {
  if (isDailyEvent(event)) return { frequency: Frequency.DAILY };
  return {
    frequency: Frequency.WEEKLY,
    // The Swift enum that decodes this value is ISO (Monday is 1). The TypeScript enum
    // `DayOfTheWeek` starts at Sunday, so its members would move every event by one day.
    daysOfTheWeek: event.repeatDays.map((isoWeekday) => ({ dayOfTheWeek: isoWeekday })),
  };
}
