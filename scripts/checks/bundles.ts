// Checks dist/ after `expo export --platform ios --platform android --source-maps`.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { it } from 'node:test';

import { readProjectFile, resolveProjectPath } from '../projectFiles';

const EXPORT_DIRECTORY = 'dist';
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 6.5;

/** Source maps list paths from the project root, with a leading slash. */
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts|node_modules\/sql\.js)\//;

const { fileMetadata } = JSON.parse(readProjectFile(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = resolveProjectPath(EXPORT_DIRECTORY, fileMetadata[platform].bundle);

  it(`${platform}: the Hermes bundle is at most ${MAX_BUNDLE_MEGABYTES} MB`, (context) => {
    const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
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
