import {
  getRecordKey,
  parseRecord,
  type RecordChanges,
  serializeRecord,
  type UserRecord,
} from '@Domain/userRecord';
import { withTimeout } from '@Utils/withTimeout';

import type { OpenDatabase, SqlDatabase } from './SqlDatabase';
import { openMigratedDatabase } from './userDatabase';

export interface StoredRecords {
  records: Map<string, UserRecord>;
  /** Rows that failed validation. They stay in the database unchanged. */
  invalidRecordCount: number;
}

export interface RecordRepository {
  readRecords(): Promise<StoredRecords>;
  writeChanges(changes: RecordChanges): Promise<void>;
}

export function createRecordRepository(openDatabase: OpenDatabase): RecordRepository {
  let database: SqlDatabase | undefined;

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await openMigratedDatabase(openDatabase);
    return database;
  }

  async function readRecords(): Promise<StoredRecords> {
    const userDatabase = await getDatabase();
    const rows = await userDatabase.queryRows<{ key: string; payload: string }>(
      'SELECT key, payload FROM records',
    );
    const records = new Map<string, UserRecord>();
    for (const { key, payload } of rows) {
      const record = parseRecord(key, payload);
      if (record) records.set(key, record);
    }
    return { records, invalidRecordCount: rows.length - records.size };
  }

  async function writeChanges({ upsertedRecords, purgedKeys }: RecordChanges): Promise<void> {
    const userDatabase = await getDatabase();
    await userDatabase.executeTransaction([
      ...upsertedRecords.map((record) => ({
        sql: 'INSERT OR REPLACE INTO records (key, payload) VALUES (?, ?)',
        parameters: [getRecordKey(record), serializeRecord(record)],
      })),
      ...purgedKeys.map((key) => ({ sql: 'DELETE FROM records WHERE key = ?', parameters: [key] })),
    ]);
  }

  return {
    readRecords: () => withTimeout(readRecords(), 'readRecords'),
    writeChanges: (changes) => withTimeout(writeChanges(changes), 'writeChanges'),
  };
}
