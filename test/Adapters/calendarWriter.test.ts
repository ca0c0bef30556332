import { readFileSync } from 'node:fs';

import { createCalendarWriter } from '@Adapters/calendarWriter';
import { buildCalendarEvent } from '@Domain/calendar/calendarEvent';
import type { Reminder } from '@Domain/reminder';
import { requireNativeModule } from 'expo-modules-core';
import { Platform } from 'react-native';

import { buildReminder } from '../support/builders';

// expo-calendar replaces its native module with a stub in Expo Go, which jest-expo imitates.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  class ExpoCalendar {}
  class ExpoCalendarEvent {}
  Object.assign(ExpoCalendar.prototype, { createEvent: jest.fn() });
  Object.assign(ExpoCalendarEvent.prototype, { delete: jest.fn() });
  const calendarModule = {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendars: jest.fn(),
    getDefaultCalendarSync: jest.fn(),
    requestCalendarPermissions: jest.fn(),
  };
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      name === 'CalendarNext' ? calendarModule : actual.requireNativeModule(name),
  };
});

const nativeModule = requireNativeModule('CalendarNext');
const createNativeEvent = nativeModule.ExpoCalendar.prototype.createEvent;
const deleteNativeEvent = nativeModule.ExpoCalendarEvent.prototype.delete;

function buildCalendar(overrides = {}) {
  return { id: 'personal', allowsModifications: true, isVisible: true, ...overrides };
}

/** The default `now` is a Wednesday evening in Tokyo. */
function addReminder(overrides: Partial<Reminder> = {}, now = '2027-01-13T12:00Z') {
  return createCalendarWriter().addEvent(
    buildCalendarEvent(buildReminder(overrides), Date.parse(now)),
  );
}

function getNativeEvents() {
  return createNativeEvent.mock.calls.map(([event]) => event);
}

function describeSeries() {
  return getNativeEvents().map((event) => [event.startDate, event.recurrenceRule?.frequency]);
}

/** Returns the case of the Swift enum that decodes `rawValue` on the phone. */
function decodeSwiftWeekday(rawValue: number) {
  const source = readFileSync(
    'node_modules/expo-calendar/ios/Records/RecurrenceRuleRecords.swift',
    'utf8',
  );
  return new RegExp(`case (\\w+day) = ${rawValue}\\b`).exec(source)?.[1];
}

beforeEach(() => {
  createNativeEvent.mockReset().mockImplementation(async () => ({}));
  deleteNativeEvent.mockReset();
  nativeModule.getCalendars.mockResolvedValue([buildCalendar()]);
  nativeModule.getDefaultCalendarSync.mockImplementation(buildCalendar);
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps the write-only permission response granted=%s to %s', async (granted, expected) => {
    nativeModule.requestCalendarPermissions.mockResolvedValue({ granted });

    expect(await createCalendarWriter().requestPermission()).toBe(expected);
    expect(nativeModule.requestCalendarPermissions).toHaveBeenLastCalledWith(true);
  });

  it('creates a 30-minute event in the zone of the reminder with an alarm at its start', async () => {
    const result = await addReminder({ notes: 'Agenda', repeat: 'once', onceDate: '2027-02-01' });

    expect(result).toBe('added');
    expect(getNativeEvents()).toEqual([
      {
        title: 'Standup',
        notes: 'Agenda',
        timeZone: 'Asia/Tokyo',
        startDate: '2027-02-01T00:00:00.000Z',
        endDate: '2027-02-01T00:30:00.000Z',
        alarms: [{ relativeOffset: 0, method: 'alert' }],
      },
    ]);
  });

  it('starts at the event time with an earlier alarm in before-event mode', async () => {
    await addReminder({ mode: 'beforeEvent', eventTime: '00:10', minutesBefore: 30 });

    expect(getNativeEvents()).toMatchObject([
      { startDate: '2027-01-13T15:10:00.000Z', alarms: [{ relativeOffset: -30 }] },
    ]);
  });

  it('creates one series for a daily reminder', async () => {
    await addReminder({ repeat: 'daily' });

    expect(describeSeries()).toEqual([['2027-01-14T00:00:00.000Z', 'daily']]);
  });

  it('keeps the time of a series whose first occurrence is in a gap', async () => {
    await addReminder({ timeZone: 'America/New_York', time: '02:30' }, '2027-03-13T12:00Z');

    expect(describeSeries()).toEqual([
      ['2027-03-14T07:00:00.000Z', undefined],
      ['2027-03-15T06:30:00.000Z', 'daily'],
    ]);
  });

  it('passes a fixed offset in the spelling of the platform', async () => {
    await addReminder({ timeZone: 'UTC+3' });

    expect(getNativeEvents()).toMatchObject([{ timeZone: 'GMT+03:00' }]);
  });
});

describe('on iOS only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('creates one weekly series whose days the Swift module decodes as the repeat days', async () => {
    await addReminder({ repeat: 'custom', customDays: [7, 1, 3] });

    const weekdays = getNativeEvents().map((event) =>
      event.recurrenceRule.daysOfTheWeek.map((day) => decodeSwiftWeekday(day.dayOfTheWeek)),
    );
    expect(weekdays).toEqual([['monday', 'wednesday', 'sunday']]);
  });

  it('reports a phone without a default calendar', async () => {
    nativeModule.getDefaultCalendarSync.mockImplementation(() => {
      throw Object.assign(new Error('No calendar'), { code: 'ERR_DEFAULT_CALENDAR_NOT_FOUND' });
    });

    expect(await addReminder()).toBe('noWritableCalendar');
  });

  it('rejects if the default calendar cannot be read', async () => {
    nativeModule.getDefaultCalendarSync.mockImplementation(() => {
      throw new Error('Permission revoked');
    });

    await expect(addReminder()).rejects.toThrow('Permission revoked');
  });
});

describe('on Android only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('starts one weekly series on the next date of each repeat day', async () => {
    await addReminder({ repeat: 'custom', customDays: [1, 3, 4] });

    expect(describeSeries()).toEqual([
      ['2027-01-18T00:00:00.000Z', 'weekly'],
      ['2027-01-20T00:00:00.000Z', 'weekly'],
      ['2027-01-14T00:00:00.000Z', 'weekly'],
    ]);
  });

  it('keeps the time of a later series that starts in a gap', async () => {
    await addReminder(
      { timeZone: 'America/New_York', time: '02:30', repeat: 'weekends' },
      '2027-03-12T12:00Z',
    );

    expect(describeSeries()).toEqual([
      ['2027-03-13T07:30:00.000Z', 'weekly'],
      ['2027-03-14T07:00:00.000Z', undefined],
      ['2027-03-21T06:30:00.000Z', 'weekly'],
    ]);
  });

  it('prefers the primary calendar', async () => {
    nativeModule.getCalendars.mockResolvedValue([
      buildCalendar(),
      buildCalendar({ id: 'primary', isPrimary: true }),
    ]);

    await addReminder();

    expect(createNativeEvent.mock.contexts).toMatchObject([{ id: 'primary' }]);
  });

  it('reports a phone with only read-only and hidden calendars', async () => {
    nativeModule.getCalendars.mockResolvedValue([
      buildCalendar({ allowsModifications: false }),
      buildCalendar({ isVisible: false }),
    ]);

    expect(await addReminder()).toBe('noWritableCalendar');
  });

  it('deletes the series already created when a later write fails', async () => {
    createNativeEvent
      .mockResolvedValueOnce({})
      .mockResolvedValueOnce({})
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(addReminder({ repeat: 'weekdays' })).rejects.toThrow('Disk full');
    expect(deleteNativeEvent).toHaveBeenCalledTimes(2);
  });
});
