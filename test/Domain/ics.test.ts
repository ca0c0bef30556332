import { buildIcsFile, buildIcsFileName } from '@Domain/ics';
import type { Reminder } from '@Domain/reminder';
import fc from 'fast-check';

import { buildReminder } from '../support/builders';
import { expandIcsFile, parseIcsFile } from '../support/icsParser';

function buildFile(overrides: Partial<Reminder>, now = '2027-01-11T12:00Z') {
  return buildIcsFile(buildReminder(overrides), Date.parse(now));
}

function getAlarmOffsetSeconds(content: string) {
  const alarm = parseIcsFile(content).event.component.getFirstSubcomponent('valarm');
  return alarm.getFirstPropertyValue('trigger').toSeconds();
}

function getPropertyNames(content: string) {
  return content.split(/\r\n(?! )/).map((line) => line.split(/[:;]/)[0]);
}

describe('event times', () => {
  it('starts a one-time event at 18:00 in Vienna at 16:00 UTC', () => {
    const content = buildFile({
      timeZone: 'Europe/Vienna',
      time: '18:00',
      repeat: 'once',
      onceDate: '2027-05-06',
    });

    expect(expandIcsFile(content, 2)).toEqual(['2027-05-06T16:00Z']);
  });

  it('keeps Mondays at 10:00 in Berlin across the start of daylight time', () => {
    const content = buildFile(
      { timeZone: 'Europe/Berlin', time: '10:00', repeat: 'custom', customDays: [1] },
      '2027-03-17T12:00Z',
    );

    expect(expandIcsFile(content, 2)).toEqual(['2027-03-22T09:00Z', '2027-03-29T08:00Z']);
  });

  it('lasts 30 minutes', () => {
    expect(parseIcsFile(buildFile({})).event.duration.toSeconds()).toBe(1800);
  });

  it('has an alarm at its start', () => {
    expect(getAlarmOffsetSeconds(buildFile({}))).toBe(0);
  });

  it('starts at the time of a named moment', () => {
    const content = buildFile({ mode: 'moment', moment: 'noon' });

    expect(expandIcsFile(content, 1)).toEqual(['2027-01-12T03:00Z']);
  });

  it('exports a paused reminder like an active one', () => {
    expect(buildFile({ state: 'paused' })).toBe(buildFile({ state: 'active' }));
  });

  it('exports a past one-time reminder on its date', () => {
    const content = buildFile({
      timeZone: 'America/Sao_Paulo',
      repeat: 'once',
      onceDate: '2026-07-01',
    });

    expect(expandIcsFile(content, 1)).toEqual(['2026-07-01T12:00Z']);
  });

  it('rejects a custom repeat without days', () => {
    expect(() => buildFile({ repeat: 'custom', customDays: [] })).toThrow(RangeError);
  });
});

describe('before-event mode across midnight', () => {
  const mondayEvent = {
    mode: 'beforeEvent',
    eventTime: '00:10',
    minutesBefore: 30,
    repeat: 'custom',
    customDays: [1],
  } as Partial<Reminder>;

  it('repeats on the day and at the time of the event', () => {
    expect(expandIcsFile(buildFile(mondayEvent), 2)).toEqual([
      '2027-01-17T15:10Z',
      '2027-01-24T15:10Z',
    ]);
  });

  it('has an alarm minutesBefore earlier', () => {
    expect(getAlarmOffsetSeconds(buildFile(mondayEvent))).toBe(-1800);
  });

  it('skips an event whose alarm has passed', () => {
    const content = buildFile(mondayEvent, '2027-01-17T14:50Z');

    expect(expandIcsFile(content, 1)).toEqual(['2027-01-24T15:10Z']);
  });
});

describe('a first occurrence in a daylight-saving gap', () => {
  const gapTiming = { timeZone: 'America/New_York', time: '02:30' };

  it('starts a one-time event at the end of the gap', () => {
    const content = buildFile({ ...gapTiming, repeat: 'once', onceDate: '2027-03-14' });

    expect(expandIcsFile(content, 1)).toEqual(['2027-03-14T07:00Z']);
  });

  it('keeps the wall-clock time of a series', () => {
    const content = buildFile(gapTiming, '2027-03-13T12:00Z');

    expect(content).toContain('DTSTART;TZID=America/New_York:20270314T023000');
    expect(expandIcsFile(content, 2)[1]).toBe('2027-03-15T06:30Z');
  });

  it('keeps the weekday of a series when the gap ends at midnight', () => {
    const content = buildFile(
      { timeZone: 'America/Nuuk', time: '23:30', repeat: 'custom', customDays: [6] },
      '2027-03-25T12:00Z',
    );

    expect(content).toContain('DTSTART;TZID=America/Nuuk:20270327T233000');
  });
});

describe('identity', () => {
  it('derives the UID from the reminder id', () => {
    expect(parseIcsFile(buildFile({ id: 'abc' })).event.uid).toBe('abc@noonward');
  });

  it('sets DTSTAMP to the current instant', () => {
    expect(buildFile({}, '2027-02-03T04:05:06.789Z')).toContain('\r\nDTSTAMP:20270203T040506Z\r\n');
  });
});

describe('text', () => {
  const title = 'Созвон 👩‍👩‍👧 с командой; Токио, Берлин\\Москва\nEND:VEVENT\nещё одна строка 🌍🌏';
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom('\r', '\n', '\\', ';', '\0', 'X-A:'),
    ),
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });

  it('round-trips a long Cyrillic title with emoji, delimiters and line breaks', () => {
    expect(parseIcsFile(buildFile({ title })).event.summary).toBe(title);
  });

  it.each([
    ['CRLF', 'a\r\nb', 'a\nb'],
    ['CR', 'a\rb', 'a\nb'],
    ['a line separator', 'a\u2028b', 'a\nb'],
    ['a tab', 'a\tb', 'a\tb'],
    ['a literal backslash and n', 'a\\nb', 'a\\nb'],
    ['control characters', 'a\0\v\f\x1b\x7fb', 'ab'],
    ['an unpaired surrogate', 'a\ud83db', 'ab'],
  ])('writes notes with %s as valid text', (_name, notes, expected) => {
    expect(parseIcsFile(buildFile({ notes })).event.description).toBe(expected);
  });

  it('omits empty notes', () => {
    expect(parseIcsFile(buildFile({ notes: '' })).event.description).toBeNull();
  });

  it('cannot add a property', () => {
    const expectedNames = getPropertyNames(buildFile({ notes: 'Agenda' }));

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(getPropertyNames(buildFile({ id: text, title: text, notes: text }))).toEqual(
          expectedNames,
        );
      }),
      { seed: 1 },
    );
  });

  it('folds into CRLF-terminated lines of at most 75 octets of whole characters', () => {
    fc.assert(
      fc.property(textArbitrary, (notes) => {
        const lines = buildFile({ title, notes }).split('\r\n');

        expect(lines.pop()).toBe('');
        expect(
          lines.filter((line) => Buffer.byteLength(line) > 75 || /[\r\n\p{Cs}]/u.test(line)),
        ).toEqual([]);
      }),
      { seed: 2 },
    );
  });
});

describe('buildIcsFileName', () => {
  it.each([
    ['Standup', 'Standup.ics'],
    ['Созвон с Токио', 'Созвон-с-Токио.ics'],
    ['../Q1: plan/review #2?', 'Q1-plan-review-2.ics'],
    ['❤️ 🎉', 'Noonward.ics'],
  ])('names the file for "%s" %s', (title, expected) => {
    expect(buildIcsFileName(title)).toBe(expected);
  });
});
