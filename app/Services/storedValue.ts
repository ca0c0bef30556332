import type * as z from 'zod/mini';

import type { KeyValueStorage } from './KeyValueStorage';

/** Returns the JSON value of `key`, or `defaultValue` if it is missing, unreadable or invalid. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodMiniType<Value>,
  defaultValue: Value,
): Value {
  try {
    const json = storage.getString(key);
    return json === undefined ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setString(key, JSON.stringify(value));
}

/** For a value that the app works without: a failed write is logged instead of thrown. */
export function writeOptionalValue(storage: KeyValueStorage, key: string, value: unknown): void {
  try {
    writeStoredValue(storage, key, value);
  } catch (error) {
    console.warn(`Writing the storage key "${key}" failed`, error);
  }
}
