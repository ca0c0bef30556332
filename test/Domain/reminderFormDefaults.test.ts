import { getOnceFireInstant } from '@Domain/occurrences';
import { buildReminderContent } from '@Domain/reminderForm';
import {
  buildDraftFormValues,
  buildEditFormValues,
  buildNewFormValues,
} from '@Domain/reminderFormDefaults';

import { buildReminder } from '../support/builders';

describe('buildNewFormValues', () => {
  it.each([
    ['2027-01-11T14:20+05:30', '15:00', '2027-01-11'],
    ['2027-01-11T14:50+05:30', '15:00', '2027-01-11'],
    ['2027-01-11T14:51+05:30', '16:00', '2027-01-11'],
    ['2027-01-11T23:20+05:30', '00:00', '2027-01-12'],
  ])('at %s suggests %s on %s', (isoInstant, time, onceDate) => {
    const now = Date.parse(isoInstant);

    const values = buildNewFormValues({ cityId: null, timeZone: 'Asia/Kolkata' }, now);

    expect(buildReminderContent(values, now)).toMatchObject({ time, onceDate });
  });
});

describe('buildDraftFormValues', () => {
  it.each([
    ['Asia/Tokyo', '2027-01-11T19:20Z', 'exact'],
    ['America/New_York', '2027-03-14T07:00Z', 'exact'],
    ['America/New_York', '2027-11-07T05:30Z', 'exact'],
    ['America/New_York', '2027-11-07T06:00Z', 'beforeEvent'],
    ['America/New_York', '2027-11-07T06:59Z', 'beforeEvent'],
    ['America/New_York', '2027-11-07T07:00Z', 'exact'],
    ['Australia/Lord_Howe', '2027-04-03T15:15Z', 'beforeEvent'],
    ['America/Santiago', '2027-04-04T03:30Z', 'beforeEvent'],
  ])('in %s fires at exactly %s in mode %s', (timeZone, isoInstant, expectedMode) => {
    const instant = Date.parse(isoInstant);

    const content = buildReminderContent(
      buildDraftFormValues({ cityId: null, timeZone }, instant),
      0,
    );

    expect([getOnceFireInstant(content), content.mode]).toEqual([instant, expectedMode]);
  });

  it('ignores the seconds of the instant', () => {
    const instant = Date.parse('2027-01-11T19:20:45Z');

    const values = buildDraftFormValues({ cityId: null, timeZone: 'UTC' }, instant);

    expect(values).toMatchObject({ mode: 'exact', time: '19:20' });
  });
});

describe('buildEditFormValues', () => {
  it('converts back to the content of the reminder', () => {
    const reminder = buildReminder({ repeat: 'once', onceDate: '2027-05-06', minutesBefore: 45 });

    const content = buildReminderContent(buildEditFormValues(reminder), 0);

    expect(reminder).toMatchObject(content);
  });

  it('drops the date of a repeating reminder', () => {
    expect(buildEditFormValues(buildReminder({ onceDate: '2020-01-01' })).onceDate).toBeNull();
  });
});
