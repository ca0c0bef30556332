import { createRecordRepository } from '@Services/userDatabase/recordRepository';
import { createUserDataStore } from '@Stores/userDataStore';
import { SERVICE_TIMEOUT_MS } from '@Utils/withTimeout';

import { buildReminder } from '../support/builders';
import { createTestDevice, loadTestStores, openTestDatabase } from '../support/createTestDevice';

const CORRUPT_FILE = new Uint8Array(4096).fill(7);
const NO_CHANGES = { upsertedRecords: [], purgedKeys: [] };

async function loadStore(openDatabase) {
  const store = createUserDataStore(createRecordRepository(openDatabase));
  await store.getState().loadRecords();
  return store;
}

const getCityIds = (store) => store.getState().savedCities.map(({ cityId }) => cityId);

afterEach(() => jest.useRealTimers());

describe('opening the database', () => {
  it('fails on a corrupt file without writing', async () => {
    const database = await openTestDatabase(CORRUPT_FILE);
    const executeTransaction = jest.spyOn(database, 'executeTransaction');

    const store = await loadStore(async () => database);

    expect(store.getState().loadStatus).toBe('failed');
    expect(executeTransaction).not.toHaveBeenCalled();
  });

  it('loads the records on a retry after a failure', async () => {
    const device = await createTestDevice();
    await (await loadTestStores(device)).actions.addCity(10);
    const openDatabase = jest
      .fn()
      .mockResolvedValueOnce(await openTestDatabase(CORRUPT_FILE))
      .mockResolvedValue(device.userDatabase);
    const store = await loadStore(openDatabase);

    await store.getState().loadRecords();

    expect(getCityIds(store)).toEqual([10]);
  });

  it('opens a new connection on a retry after a read hung', async () => {
    const device = await createTestDevice();
    await (await loadTestStores(device)).actions.addCity(10);
    const blockedConnection = {
      queryRows: jest.fn(() => new Promise(() => {})).mockResolvedValueOnce([{ user_version: 1 }]),
    };
    jest.useFakeTimers();
    const pendingStore = loadStore(
      jest.fn().mockResolvedValueOnce(blockedConnection).mockResolvedValue(device.userDatabase),
    );
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);
    const store = await pendingStore;

    await store.getState().loadRecords();

    expect(getCityIds(store)).toEqual([10]);
  });

  it('shares one read among concurrent loads, so that their timeouts do not accumulate', async () => {
    const openDatabase = jest.fn().mockRejectedValue(new Error('I/O error'));
    const { loadRecords } = createUserDataStore(createRecordRepository(openDatabase)).getState();

    expect(await Promise.all([loadRecords(), loadRecords()])).toEqual([false, false]);
    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it.each([2, -1])('fails on user_version %i without writing', async (userVersion) => {
    const database = await openTestDatabase();
    await database.executeTransaction([{ sql: `PRAGMA user_version = ${userVersion}` }]);
    const executeTransaction = jest.spyOn(database, 'executeTransaction');

    const store = await loadStore(async () => database);

    expect(store.getState().loadStatus).toBe('failed');
    expect(executeTransaction).not.toHaveBeenCalled();
  });

  it('fails when opening hangs', async () => {
    jest.useFakeTimers();

    const pendingStore = loadStore(() => new Promise(() => {}));
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect((await pendingStore).getState().loadStatus).toBe('failed');
  });

  it('rejects a write after a failure', async () => {
    const store = await loadStore(() => Promise.reject(new Error('I/O error')));

    await expect(store.getState().commitChanges(() => NO_CHANGES)).rejects.toThrow('loadStatus');
  });
});

describe('an invalid stored record', () => {
  async function createDeviceWithInvalidRecord() {
    const device = await createTestDevice();
    await (await loadTestStores(device)).actions.addCity(10);
    await device.userDatabase.executeTransaction([
      { sql: "INSERT INTO records VALUES ('reminder:invalid', '{')" },
    ]);
    const app = await loadTestStores(device);
    await app.actions.addCity(20);
    return { ...app, device };
  }

  it('does not affect the valid records', async () => {
    const { stores } = await createDeviceWithInvalidRecord();

    expect(getCityIds(stores.userData)).toEqual([10, 20]);
  });

  it('is counted', async () => {
    const { stores } = await createDeviceWithInvalidRecord();

    expect(stores.userData.getState().invalidRecordCount).toBe(1);
  });

  it('stays in the database after a write', async () => {
    const { device } = await createDeviceWithInvalidRecord();

    expect(await device.userDatabase.queryRows('SELECT key FROM records')).toContainEqual({
      key: 'reminder:invalid',
    });
  });
});

describe('writing', () => {
  it('stores no part of a write that fills the disk, and accepts the next write', async () => {
    const device = await createTestDevice();
    const { stores, actions } = await loadTestStores(device);
    // SQLite raises the limit to the current page count, so the file cannot grow.
    await device.userDatabase.queryRows('PRAGMA max_page_count = 1');
    const upsertedRecords = Array.from({ length: 100 }, (_, index) => ({
      kind: 'reminder',
      value: buildReminder({ id: `id-${index}` }),
    }));

    await expect(
      stores.userData.getState().commitChanges(() => ({ ...NO_CHANGES, upsertedRecords })),
    ).rejects.toThrow();
    await actions.addCity(10);

    const restartedApp = await loadTestStores(device);
    expect([...restartedApp.stores.userData.getState().records.keys()]).toEqual(['savedCity:10']);
  });

  it('rejects a record that could not be read back', async () => {
    const { actions } = await loadTestStores(await createTestDevice());

    await expect(actions.setWidgetCityIds([1, 2, 3, 4, 5])).rejects.toThrow();
  });

  it('shows a write that completes after its timeout', async () => {
    const device = await createTestDevice();
    const { stores, actions } = await loadTestStores(device);
    const { userDatabase } = device;
    jest.useFakeTimers();
    jest.spyOn(userDatabase, 'executeTransaction').mockImplementationOnce(async (statements) => {
      await new Promise((resolve) => setTimeout(resolve, 2 * SERVICE_TIMEOUT_MS));
      await userDatabase.executeTransaction(statements);
    });
    const timeoutError = actions.addCity(10).catch((error) => error);
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);
    expect((await timeoutError).message).toContain('writeChanges timed out');

    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(getCityIds(stores.userData)).toEqual([10]);
  });
});
