import { buildCalendarEvent } from '@Domain/calendar/calendarEvent';
import type { Reminder } from '@Domain/reminder';
import { recordAddedEvent, wasEventAdded } from '@Services/calendarHistory';

import { MemoryKeyValueStorage } from '../../dev/MemoryKeyValueStorage';
import { buildReminder } from '../support/builders';

function buildEvent(overrides: Partial<Reminder> = {}, now = '2027-01-11T12:00Z') {
  return buildCalendarEvent(buildReminder(overrides), Date.parse(now));
}

function createStorageWithEvent(overrides: Partial<Reminder> = {}) {
  const storage = new MemoryKeyValueStorage();
  recordAddedEvent(storage, buildEvent(overrides));
  return storage;
}

it('recognizes a series after its next occurrence has advanced', () => {
  expect(wasEventAdded(createStorageWithEvent(), buildEvent({}, '2027-06-01T12:00Z'))).toBe(true);
});

it.each<Partial<Reminder>>([
  { updatedAt: '2027-02-02T00:00:00.000Z' },
  { id: 'reminder-2' },
  { sound: 'harp' },
  { state: 'paused' },
])('treats a change of %j as the same event', (change) => {
  expect(wasEventAdded(createStorageWithEvent(), buildEvent(change))).toBe(true);
});

it.each<Partial<Reminder>>([
  { title: 'Retro' },
  { notes: 'Agenda' },
  { time: '09:30' },
  { timeZone: 'Asia/Seoul' },
  { repeat: 'weekdays' },
  { mode: 'beforeEvent' },
])('treats a change of %j as another event', (change) => {
  expect(wasEventAdded(createStorageWithEvent(), buildEvent(change))).toBe(false);
});

it('treats another date of a one-time reminder as another event', () => {
  const storage = createStorageWithEvent({ repeat: 'once', onceDate: '2027-02-01' });

  expect(wasEventAdded(storage, buildEvent({ repeat: 'once', onceDate: '2027-02-02' }))).toBe(
    false,
  );
});

it('drops the oldest of more than 200 events', () => {
  const storage = createStorageWithEvent();

  for (let index = 0; index < 200; index += 1) {
    recordAddedEvent(storage, buildEvent({ title: `Call ${index}` }));
  }

  expect(wasEventAdded(storage, buildEvent())).toBe(false);
  expect(wasEventAdded(storage, buildEvent({ title: 'Call 0' }))).toBe(true);
});
