import { parseCheckpoint, type SyncCheckpoint } from '@Domain/sync/syncCheckpoint';
import {
  getRecordEntry,
  parseRecord,
  type RecordChanges,
  type UserRecord,
} from '@Domain/userRecord';

import type { OpenDatabase, SqlDatabase } from '../SqlDatabase';
import { openMigratedDatabase } from './migrations';

interface StoredRecords {
  records: Map<string, UserRecord>;
  /** Rows that failed validation. They stay in the database unchanged. */
  invalidRecordCount: number;
}

/** The calls have no timeout, so that a caller can observe a write that completes late. */
export interface RecordRepository {
  readRecords(): Promise<StoredRecords>;
  writeChanges(changes: RecordChanges): Promise<void>;
  /** Resolves to null before the first sync. */
  readCheckpoint(): Promise<SyncCheckpoint | null>;
  writeCheckpoint(checkpoint: SyncCheckpoint): Promise<void>;
}

export function createRecordRepository(openDatabase: OpenDatabase): RecordRepository {
  let database: SqlDatabase | undefined;

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await openMigratedDatabase(openDatabase);
    return database;
  }

  async function readRecords(): Promise<StoredRecords> {
    // A connection whose read fails or hangs is not kept, so that a retry opens the file again.
    const userDatabase = database ?? (await openMigratedDatabase(openDatabase));
    const rows = await userDatabase.queryRows<{ key: string; payload: string }>(
      'SELECT key, payload FROM records',
    );
    database ??= userDatabase;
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
        parameters: getRecordEntry(record),
      })),
      ...purgedKeys.map((key) => ({ sql: 'DELETE FROM records WHERE key = ?', parameters: [key] })),
    ]);
  }

  async function readCheckpoint(): Promise<SyncCheckpoint | null> {
    const userDatabase = await getDatabase();
    const [row] = await userDatabase.queryRows<{ payload: string }>(
      'SELECT payload FROM sync_checkpoint',
    );
    return row ? parseCheckpoint(row.payload) : null;
  }

  async function writeCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    const userDatabase = await getDatabase();
    await userDatabase.executeTransaction([
      {
        sql: 'INSERT OR REPLACE INTO sync_checkpoint (id, payload) VALUES (1, ?)',
        parameters: [JSON.stringify(checkpoint)],
      },
    ]);
  }

  return { readRecords, writeChanges, readCheckpoint, writeCheckpoint };
}
