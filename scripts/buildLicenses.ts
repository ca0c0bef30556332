import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'prettier';

import { buildLicenseNotices } from './licenses/licenseNotices';

const OUTPUT_PATH = path.join(__dirname, '../app/Screens/About/licenseNotices.json');

void format(JSON.stringify(buildLicenseNotices()), { parser: 'json', printWidth: 100 }).then(
  (json) => {
    writeFileSync(OUTPUT_PATH, json);
    console.log(`Wrote ${OUTPUT_PATH}`);
  },
);
