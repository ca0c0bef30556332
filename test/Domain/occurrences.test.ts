import { getNextOccurrences } from '@Domain/occurrences';

import occurrenceCases from '../fixtures/occurrenceCases.json';
import { buildReminder } from '../support/builders';

describe('getNextOccurrences', () => {
  it.each(occurrenceCases)('$name', ({ reminder, now, count, expected }) => {
    const occurrences = getNextOccurrences(buildReminder(reminder), Date.parse(now), count);

    expect(occurrences).toEqual(expected.map(Date.parse));
  });
});
