import { openCityDatabase, openUserDatabase } from '@Adapters/sqlDatabase';
import { CITY_DATABASE_VERSION } from '@Constants/cityDatabase';

const CITY_DATABASE_URI = `cache/city-database/cities-${CITY_DATABASE_VERSION}.db`;

/** File contents by URI. A query returns the content of its file, and rejects for 'damaged'. */
const mockFiles = new Map<string, string>();
const mockStatementLog: string[] = [];
const mockCopyFile = jest.fn();

jest.mock('../../assets/cities.db', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'bundle/cities.db' }) }) },
}));

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((entry) => (entry instanceof Entry ? entry.uri : entry)).join('/');
    }
    get containedUris() {
      return [...mockFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.containedUris.length > 0;
    }
    create() {}
    delete() {
      this.containedUris.forEach((uri) => mockFiles.delete(uri));
    }
    copy(destination: Entry) {
      return mockCopyFile(destination.uri);
    }
    rename(name: string) {
      mockFiles.set(this.uri.replace(/[^/]+$/, name), mockFiles.get(this.uri)!);
      mockFiles.delete(this.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name: string, _options: unknown, directory = 'documents') {
    const content = mockFiles.get(`${directory}/${name}`);
    return {
      async getAllAsync(sql: string) {
        if (content === 'damaged') throw new Error('database disk image is malformed');
        mockStatementLog.push(sql);
        return [content];
      },
      runAsync: async (sql: string) => mockStatementLog.push(sql),
      async withTransactionAsync(task: () => Promise<void>) {
        mockStatementLog.push('BEGIN');
        await task();
        mockStatementLog.push('COMMIT');
      },
    };
  },
}));

async function queryCityDatabase() {
  return (await openCityDatabase()).queryRows('SELECT');
}

beforeEach(() => {
  mockFiles.clear();
  mockStatementLog.length = 0;
  mockCopyFile.mockReset().mockImplementation(async (uri) => mockFiles.set(uri, 'complete'));
});

describe('openCityDatabase', () => {
  it('copies the asset only on the first call', async () => {
    await openCityDatabase();

    await expect(queryCityDatabase()).resolves.toEqual(['complete']);
    expect(mockCopyFile).toHaveBeenCalledTimes(1);
  });

  it('deletes the copy of an older version', async () => {
    mockFiles.set('cache/city-database/cities-old.db', 'complete');

    await openCityDatabase();

    expect([...mockFiles.keys()]).toEqual([CITY_DATABASE_URI]);
  });

  it('never opens an interrupted copy', async () => {
    mockCopyFile.mockImplementationOnce(async (uri) => {
      mockFiles.set(uri, 'damaged');
      throw new Error('No space left on device');
    });

    await expect(openCityDatabase()).rejects.toThrow('No space left');
    await expect(queryCityDatabase()).resolves.toEqual(['complete']);
  });

  it('replaces a damaged copy after a failed query', async () => {
    mockFiles.set(CITY_DATABASE_URI, 'damaged');

    await expect(queryCityDatabase()).rejects.toThrow('malformed');
    await expect(queryCityDatabase()).resolves.toEqual(['complete']);
  });
});

describe('openUserDatabase', () => {
  it('keeps a damaged file', async () => {
    mockFiles.set('documents/user.db', 'damaged');
    const database = await openUserDatabase();

    await expect(database.queryRows('SELECT')).rejects.toThrow('malformed');
    expect(mockFiles.get('documents/user.db')).toBe('damaged');
  });

  it('runs a concurrent query outside an open transaction', async () => {
    const database = await openUserDatabase();

    await Promise.all([
      database.executeTransaction([{ sql: 'INSERT' }, { sql: 'DELETE' }]),
      database.queryRows('SELECT'),
    ]);

    expect(mockStatementLog).toEqual(['BEGIN', 'INSERT', 'DELETE', 'COMMIT', 'SELECT']);
  });
});
