import { compareRecordVersions } from '@Domain/sync/syncMerge';

import { buildReminder } from '../../support/builders';

const LATER_TIMESTAMP = '2027-01-01T00:00:00.001Z';

const buildRecord = (overrides) => ({ kind: 'reminder', value: buildReminder(overrides) }) as const;

describe('compareRecordVersions', () => {
  it.each([
    ['a later edit over a deletion', { updatedAt: LATER_TIMESTAMP }, { deleted: true }],
    ['a deletion over an edit of the same instant', { deleted: true }, { title: 'Z' }],
    ['the greater of two edits of the same instant', { title: 'a' }, { title: 'B' }],
  ])('prefers %s on both devices', (_description, newerFields, olderFields) => {
    const [newerRecord, olderRecord] = [buildRecord(newerFields), buildRecord(olderFields)];

    expect(compareRecordVersions(newerRecord, olderRecord)).toBeGreaterThan(0);
    expect(compareRecordVersions(olderRecord, newerRecord)).toBeLessThan(0);
  });

  it('returns 0 for equal records', () => {
    expect(compareRecordVersions(buildRecord({}), buildRecord({}))).toBe(0);
  });
});
