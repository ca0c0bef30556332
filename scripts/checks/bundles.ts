// Checks dist/ after `expo export --platform ios --platform android --source-maps`.
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { readProjectFile } from '../projectFiles';
import { MAX_BUNDLE_MEGABYTES, readExportedBundle } from './exportedBundle';

/** Source maps list paths from the project root, with a leading slash. */
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts|node_modules\/sql\.js)\//;

for (const platform of ['ios', 'android']) {
  const { bundlePath, megabytes } = readExportedBundle(platform);

  it(`${platform}: the Hermes bundle is at most ${MAX_BUNDLE_MEGABYTES} MB`, (context) => {
    context.diagnostic(`${platform}: ${megabytes.toFixed(2)} MB`);

    assert.match(bundlePath, /\.hbc$/);
    assert.ok(megabytes <= MAX_BUNDLE_MEGABYTES, `received ${megabytes} MB`);
  });

  it(`${platform}: the bundle contains no development tooling`, () => {
    const sources: string[] = JSON.parse(readProjectFile(`${bundlePath}.map`)).sources;

    assert.ok(sources.includes('/index.ts'), 'expected sources to include "/index.ts"');
    assert.deepEqual(
      sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
