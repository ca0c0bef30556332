import { statSync } from 'node:fs';

import { readProjectFile, resolveProjectPath } from '../projectFiles';

export const MAX_BUNDLE_MEGABYTES = 6.5;

const EXPORT_DIRECTORY = 'dist';
const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns the path and the size of the bundle that `expo export` wrote for `platform`. */
export function readExportedBundle(platform: string): { bundlePath: string; megabytes: number } {
  const { fileMetadata } = JSON.parse(readProjectFile(EXPORT_DIRECTORY, 'metadata.json'));
  const bundlePath = resolveProjectPath(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  return { bundlePath, megabytes: statSync(bundlePath).size / BYTES_PER_MEGABYTE };
}
