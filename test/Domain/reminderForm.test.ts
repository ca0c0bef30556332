import {
  createReminderFormSchema,
  getStateAfterEdit,
  parseMinutesBefore,
  type ReminderFormValues,
} from '@Domain/reminderForm';
import { buildEditFormValues } from '@Domain/reminderFormDefaults';

import { buildReminder } from '../support/builders';

/** Tuesday 08:00 in Tokyo. */
const OPENED_AT = Date.parse('2027-01-11T23:00Z');

type Overrides = Partial<ReminderFormValues>;

function parseForm(overrides: Overrides, now = OPENED_AT) {
  const schema = createReminderFormSchema({ openedAt: OPENED_AT, getNow: () => now });
  return schema.safeParse({ ...buildEditFormValues(buildReminder()), ...overrides });
}

function getInvalidFields(overrides: Overrides, now = OPENED_AT) {
  return parseForm(overrides, now).error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('the reminder form schema', () => {
  const onceToday = { repeat: 'once', onceDate: '2027-01-12' } as const;

  it.each<[string, Overrides, string[]]>([
    ['an empty title', { title: '' }, ['title']],
    ['a whitespace-only title', { title: ' \u00A0\t' }, ['title']],
    ['a title of invisible characters', { title: '\u200B \u200E\u2060' }, ['title']],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, ['title']],
    ['notes of 501 characters', { notes: 'a'.repeat(501) }, ['notes']],
    ['a custom repeat without days', { repeat: 'custom' }, ['customDays']],
    ['0 minutes before', { mode: 'beforeEvent', minutesBefore: '0' }, ['minutesBefore']],
    ['a one-time reminder in the current minute', { ...onceToday, time: '08:00' }, ['onceDate']],
    ['a past date', { repeat: 'once', onceDate: '2027-01-11' }, ['onceDate']],
    [
      'a future event whose fire time has passed',
      { ...onceToday, mode: 'beforeEvent', minutesBefore: '61' },
      ['onceDate'],
    ],
    [
      'only the minutes if they leave the fire time undefined',
      { ...onceToday, mode: 'beforeEvent', eventTime: '08:05', minutesBefore: '' },
      ['minutesBefore'],
    ],
    [
      'all invalid fields at once',
      { title: '', mode: 'beforeEvent', minutesBefore: '', repeat: 'custom' },
      ['title', 'minutesBefore', 'customDays'],
    ],
  ])('rejects %s', (_name, overrides, expectedFields) => {
    expect(getInvalidFields(overrides)).toEqual(expectedFields);
  });

  it.each<[string, Overrides]>([
    ['a title of 80 emoji', { title: '😀'.repeat(80) }],
    ['notes of 500 characters', { notes: 'a'.repeat(500) }],
    ['a one-time reminder exactly one minute ahead', { ...onceToday, time: '08:01' }],
    ['invalid minutes in another mode', { mode: 'exact', minutesBefore: 'abc' }],
    ['a past date with another repeat', { repeat: 'daily', onceDate: '2020-01-01' }],
  ])('accepts %s', (_name, overrides) => {
    expect(getInvalidFields(overrides)).toEqual([]);
  });

  it('rejects a time that is less than a minute ahead at submission', () => {
    const overrides = { repeat: 'once', onceDate: null, time: '08:01' } as const;

    expect(getInvalidFields(overrides, OPENED_AT + 1)).toEqual(['onceDate']);
  });

  it('trims the title and the notes', () => {
    const { data } = parseForm({ title: '  Call Mum ', notes: 'a\nb\n' });

    expect(data).toMatchObject({ title: 'Call Mum', notes: 'a\nb' });
  });

  it('replaces invalid minutes of another mode with the default', () => {
    expect(parseForm({ minutesBefore: '9999' }).data?.minutesBefore).toBe(15);
  });

  it.each<[Overrides, string]>([
    [{ time: '09:00' }, '2027-01-12'],
    [{ time: '08:00' }, '2027-01-13'],
    [{ mode: 'moment', moment: 'noon' }, '2027-01-12'],
    [{ mode: 'beforeEvent', eventTime: '00:10', minutesBefore: '30' }, '2027-01-13'],
    [{ mode: 'beforeEvent', eventTime: '07:00', minutesBefore: '1440' }, '2027-01-14'],
    [{ timeZone: 'America/New_York', time: '19:00' }, '2027-01-11'],
  ])('dates a one-time reminder with %j and no picked date on %s', (overrides, expectedDate) => {
    const { data } = parseForm({ repeat: 'once', onceDate: null, ...overrides });

    expect(data?.onceDate).toBe(expectedDate);
  });
});

describe('parseMinutesBefore', () => {
  it.each([
    ['1', 1],
    ['1440', 1440],
    [' 15', 15],
    ['015 ', 15],
    ['0', null],
    ['1441', null],
    ['', null],
    ['-5', null],
    ['1.5', null],
    ['1e2', null],
    ['1 5', null],
  ])('parses "%s" as %s', (text, expected) => {
    expect(parseMinutesBefore(text)).toBe(expected);
  });
});

describe('getStateAfterEdit', () => {
  it.each([
    ['a new reminder', undefined, 'active'],
    ['an active reminder', buildReminder(), 'active'],
    ['a paused reminder', buildReminder({ state: 'paused' }), 'paused'],
    [
      'a reminder that expired while paused',
      buildReminder({ state: 'paused', repeat: 'once', onceDate: '2027-01-01' }),
      'active',
    ],
  ])('returns the state of %s', (_name, reminder, expected) => {
    expect(getStateAfterEdit(reminder, OPENED_AT)).toBe(expected);
  });
});
