import { writeFileSync } from 'node:fs';

import { format } from 'prettier';

import { buildLicenseNotices } from './licenses/licenseNotices';
import { resolveProjectPath } from './projectFiles';

const OUTPUT_PATH = resolveProjectPath('app/Screens/About/licenseNotices.json');

async function writeLicenseNotices(): Promise<void> {
  const json = JSON.stringify(buildLicenseNotices());
  writeFileSync(OUTPUT_PATH, await format(json, { parser: 'json', printWidth: 100 }));
  console.log(`Wrote ${OUTPUT_PATH}`);
}

void writeLicenseNotices();
