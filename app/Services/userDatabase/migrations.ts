import type { OpenDatabase, SqlDatabase } from '../SqlDatabase';

/** Entry `index` upgrades `user_version` from `index` to `index + 1`. Released entries never change. */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE records (key TEXT PRIMARY KEY NOT NULL, payload TEXT NOT NULL)',
    'CREATE TABLE sync_checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), payload TEXT NOT NULL)',
  ],
];

/** Opens and migrates the user database. A database that fails to open is never replaced. */
export async function openMigratedDatabase(openDatabase: OpenDatabase): Promise<SqlDatabase> {
  const database = await openDatabase();
  const [versionRow] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const version = versionRow?.user_version;
  if (version === undefined || version < 0 || version > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be between 0 and ${MIGRATIONS.length}, received ${version}`,
    );
  }

  const pendingSql = MIGRATIONS.slice(version).flat();
  if (pendingSql.length > 0) {
    await database.executeTransaction(
      [...pendingSql, `PRAGMA user_version = ${MIGRATIONS.length}`].map((sql) => ({ sql })),
    );
  }
  return database;
}
