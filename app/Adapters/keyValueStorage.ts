import type { KeyValueStorage } from '@Services/KeyValueStorage';
import { createMMKV } from 'react-native-mmkv';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV();
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
  };
}
