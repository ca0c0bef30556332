/** Synchronous device-only storage. `setString` throws if the write fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}
