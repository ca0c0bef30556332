import type { KeyValueStorage } from '@Services/KeyValueStorage';
import type { OpenDatabase, SqlDatabase } from '@Services/SqlDatabase';
import { Asset } from 'expo-asset';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

import { SqlJsDatabase } from './SqlJsDatabase';

const USER_DATABASE_KEY = 'userDatabase';

/** Keys are prefixed with `namespace`, so that each scenario keeps its own data. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getString: (key) => localStorage.getItem(`${namespace}:${key}`) ?? undefined,
    setString: (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
  };
}

/** Returns sql.js databases. The user database is saved to `storage` after each transaction. */
export function createBrowserDatabases(storage: KeyValueStorage): {
  openUserDatabase: OpenDatabase;
  openCityDatabase: OpenDatabase;
} {
  const sqlJs: Promise<SqlJsStatic> = initSqlJs({
    locateFile: () => Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri,
  });

  async function openUserDatabase(): Promise<SqlDatabase> {
    const { Database } = await sqlJs;
    const fileContent = Uint8Array.from(atob(storage.getString(USER_DATABASE_KEY) ?? ''), (byte) =>
      byte.charCodeAt(0),
    );
    return new SqlJsDatabase(new Database(fileContent), (database) => {
      const bytes = Array.from(database.export(), (byte) => String.fromCharCode(byte));
      storage.setString(USER_DATABASE_KEY, btoa(bytes.join('')));
    });
  }

  async function openCityDatabase(): Promise<SqlDatabase> {
    const response = await fetch(Asset.fromModule(require('../assets/cities.db')).uri);
    const fileContent = new Uint8Array(await response.arrayBuffer());
    const { Database } = await sqlJs;
    return new SqlJsDatabase(new Database(fileContent));
  }

  return { openUserDatabase, openCityDatabase };
}
