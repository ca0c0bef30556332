import { CITY_DATABASE_VERSION } from '@Constants/cityDatabase';
import type { SqlDatabase, SqlValue } from '@Services/SqlDatabase';
import { createSerialQueue } from '@Utils/serialQueue';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const USER_DATABASE_NAME = 'user.db';
const CITY_DATABASE_NAME = `cities-${CITY_DATABASE_VERSION}.db`;
const CITY_DIRECTORY_NAME = 'city-database';

export async function openUserDatabase(): Promise<SqlDatabase> {
  return wrapConnection(await openDatabaseAsync(USER_DATABASE_NAME));
}

/**
 * Opens a copy of the bundled city database in the cache directory, which backups exclude. A failed
 * query deletes the copy, so that the next call replaces a corrupt file.
 */
export async function openCityDatabase(): Promise<SqlDatabase> {
  const directory = new Directory(Paths.cache, CITY_DIRECTORY_NAME);
  const file = new File(directory, CITY_DATABASE_NAME);
  if (!file.exists) await installCityDatabase(directory);

  // A cached connection would still refer to the deleted file.
  const database = wrapConnection(
    await openDatabaseAsync(CITY_DATABASE_NAME, { useNewConnection: true }, directory.uri),
  );
  return {
    ...database,
    async queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      try {
        return await database.queryRows<Row>(sql, parameters);
      } catch (error) {
        if (file.exists) file.delete();
        throw error;
      }
    },
  };
}

/** Replaces the content of `directory`. The file gets its final name only when it is complete. */
async function installCityDatabase(directory: Directory): Promise<void> {
  const { localUri } = await Asset.fromModule(require('../../assets/cities.db')).downloadAsync();
  if (localUri === null) throw new Error('localUri of assets/cities.db is null after download');

  if (directory.exists) directory.delete();
  directory.create();
  const temporaryFile = new File(directory, `${CITY_DATABASE_NAME}.tmp`);
  await new File(localUri).copy(temporaryFile);
  temporaryFile.rename(CITY_DATABASE_NAME);
}

/** Serializes all calls: any statement on `connection` would join an open transaction. */
function wrapConnection(connection: SQLiteDatabase): SqlDatabase {
  const enqueueTask = createSerialQueue();
  return {
    queryRows: (sql, parameters = []) => enqueueTask(() => connection.getAllAsync(sql, parameters)),
    executeTransaction: (statements) =>
      enqueueTask(() =>
        connection.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements) {
            await connection.runAsync(sql, parameters);
          }
        }),
      ),
  };
}
