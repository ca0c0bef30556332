import ICAL from 'ical.js';

/** ical.js bundles no zone data, so it resolves a TZID only through the VTIMEZONE of the file. */
export function parseIcsFile(content: string) {
  const calendar = new ICAL.Component(ICAL.parse(content));
  return {
    calendar,
    event: new ICAL.Event(calendar.getFirstSubcomponent('vevent')!),
    zone: calendar.getFirstSubcomponent('vtimezone')!,
  };
}

/** Returns the first `count` start times of the event as ISO instants. */
export function expandIcsFile(content: string, count: number) {
  const iterator = parseIcsFile(content).event.iterator();
  const instants: string[] = [];
  for (let time = iterator.next(); time && instants.length < count; time = iterator.next()) {
    instants.push(formatInstant(time.toUnixTime() * 1000));
  }
  return instants;
}

/** Returns for example "2027-05-06T16:00Z". */
export function formatInstant(instant: number) {
  return new Date(instant).toISOString().replace(':00.000Z', 'Z');
}
