import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCityRepository } from '@Services/cityDatabase/createCityRepository';

import { openTestDatabase } from './createTestDevice';

export function readCityDatabaseAsset() {
  return readFileSync(path.join(__dirname, '../../assets/cities.db'));
}

export function openTestCityDatabase() {
  return openTestDatabase(readCityDatabaseAsset());
}

/** Returns the app's city repository on the bundled database. */
export function createTestCityRepository() {
  return createCityRepository(openTestCityDatabase);
}
