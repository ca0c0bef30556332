import committedNotices from '@Screens/About/licenseNotices.json';

import { buildLicenseNotices } from '../../scripts/licenses/licenseNotices';

function findNotice(packageName: string) {
  return committedNotices.libraries.find(({ packageNames }) => packageNames.includes(packageName));
}

describe('licenseNotices.json', () => {
  it('matches the output of `npm run build:licenses`', () => {
    expect(committedNotices).toEqual(buildLicenseNotices());
  });

  it('keeps the copyright line of a package whose terms are shared', () => {
    expect(findNotice('zustand').copyrights).toContain('Copyright (c) 2019 Paul Henschel');
  });

  it('includes a transitive dependency', () => {
    expect(findNotice('@react-navigation/core').terms).toMatch(/^Permission is hereby granted/);
  });

  it.each(['jest', '@expo/cli', 'metro'])('excludes the build tool %s', (packageName) => {
    expect(findNotice(packageName)).toBeUndefined();
  });
});
