import { createSyncStore } from '@Adapters/syncStore';
import { SyncQuotaError } from '@Services/SyncStore';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform, TurboModuleRegistry } from 'react-native';

import { buildReminder, buildSavedCity } from '../support/builders';
import { createTestDevice } from '../support/createTestDevice';
import { launchSyncApp } from '../support/launchSyncApp';

// The library's JavaScript runs unchanged on these two native modules.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const items = new Map();
  const listeners = new Set();
  const modules = {
    CloudStorageKVStore: {
      items,
      listeners,
      kvSync: async () => true,
      kvGetAllItems: async () => [...items].map(([key, value]) => ({ key, value })),
      kvSetItem: async (key, value) => void items.set(key, value),
      kvRemoveItem: async (key) => void items.delete(key),
      onKVStoreChangedExternally: (listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
    CloudStorageCloudKit: {
      isCloudAvailable: jest.fn(),
      onCloudAvailabilityChanged: jest.fn(() => ({ remove: jest.fn() })),
    },
  };
  return { ...registry, get: (name) => modules[name] ?? registry.get(name) };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

const nativeStore = TurboModuleRegistry.get('CloudStorageKVStore');
const nativeCloudKit = TurboModuleRegistry.get('CloudStorageCloudKit');
const CITY_RECORD = { kind: 'savedCity', value: buildSavedCity({ cityId: 10 }) } as const;

let syncStore;
let handleChange;
let unsubscribe;

function emitExternalChange(reason) {
  nativeStore.listeners.forEach((listener) => listener({ reason, changedKeys: [] }));
}

beforeEach(() => {
  nativeStore.items.clear();
  nativeCloudKit.isCloudAvailable.mockResolvedValue(true);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  syncStore = createSyncStore();
  handleChange = jest.fn();
  unsubscribe = syncStore.onRemoteChange(handleChange);
});

afterEach(() => unsubscribe());

it('does not exist on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  expect(createSyncStore()).toBeNull();

  platform.restore();
});

it.each([
  ['available', true, true],
  ['offline', true, false],
  ['signedOut', false, true],
])('reports the status "%s"', async (expectedStatus, isSignedIn, isConnected) => {
  nativeCloudKit.isCloudAvailable.mockResolvedValue(isSignedIn);
  getNetworkStateAsync.mockResolvedValue({ isConnected });

  expect(await syncStore.getStatus()).toBe(expectedStatus);
});

describe('records', () => {
  it('pulls a pushed record without the account marker', async () => {
    await syncStore.pullRecords(null);
    await syncStore.pushRecords([CITY_RECORD]);

    const { payloads } = await syncStore.pullRecords(null);

    expect([...payloads.keys()]).toEqual(['savedCity:10']);
  });

  it('pulls nothing while the content matches the token', async () => {
    const { token } = await syncStore.pullRecords(null);

    expect(await syncStore.pullRecords(token)).toBeNull();
  });

  it('pulls a value that changed since the token', async () => {
    nativeStore.items.set('savedCity:10', 'old');
    const { token } = await syncStore.pullRecords(null);
    nativeStore.items.set('savedCity:10', 'new');

    expect((await syncStore.pullRecords(token)).payloads.get('savedCity:10')).toBe('new');
  });

  it('removes a purged key', async () => {
    await syncStore.pushRecords([CITY_RECORD]);

    await syncStore.purgeRecords(['savedCity:10']);

    expect(nativeStore.items.size).toBe(0);
  });

  it.each([
    ['1,024 keys', 1024, ''],
    ['1 MiB', 700, 'я'.repeat(500)],
  ])('refuses a push beyond %s and writes none of it', async (_limit, reminderCount, notes) => {
    await syncStore.pullRecords(null);
    const records = Array.from({ length: reminderCount }, (_, index) => ({
      kind: 'reminder',
      value: buildReminder({ id: `${index}`.padStart(36, '0'), title: 'я'.repeat(80), notes }),
    }));

    await expect(syncStore.pushRecords(records)).rejects.toThrow(SyncQuotaError);

    expect(nativeStore.items.size).toBe(1);
  });
});

describe('events', () => {
  it.each([
    ['server_change', 'recordsChanged'],
    ['initial_sync', 'recordsChanged'],
    ['quota_violation', 'quotaExceeded'],
    ['account_change', 'accountChanged'],
  ])('reports %s as %s', (reason, expectedChange) => {
    emitExternalChange(reason);

    expect(handleChange).toHaveBeenLastCalledWith(expectedChange);
  });

  it.each([
    ['network', addNetworkStateListener],
    ['iCloud availability', nativeCloudKit.onCloudAvailabilityChanged],
  ])('reports a %s change', (_source, addListener) => {
    handleChange.mockClear();

    addListener.mock.lastCall[0]({});

    expect(handleChange).toHaveBeenCalledWith('statusChanged');
  });

  it('removes its native listener', () => {
    unsubscribe();

    expect(nativeStore.listeners.size).toBe(0);
  });
});

describe('account identity', () => {
  it("adopts another device's marker without writing", async () => {
    nativeStore.items.set('account:other', '1');

    const { accountIds } = await syncStore.pullRecords(null);

    expect(accountIds).toEqual(['account:other']);
    expect(nativeStore.items.size).toBe(1);
  });

  it('restores a marker that the first download discarded', async () => {
    const [accountId] = (await syncStore.pullRecords(null)).accountIds;
    nativeStore.items.clear();
    nativeStore.items.set('account:other', '1');

    emitExternalChange('initial_sync');

    expect((await syncStore.pullRecords(null)).accountIds).toContain(accountId);
  });

  it("does not restore a marker in another account's store", async () => {
    const [accountId] = (await syncStore.pullRecords(null)).accountIds;
    nativeStore.items.clear();

    emitExternalChange('account_change');
    emitExternalChange('initial_sync');

    expect((await syncStore.pullRecords(null)).accountIds).not.toContain(accountId);
  });

  it('lets the coordinator detect an account change made while the app was closed', async () => {
    const device = await createTestDevice();
    const closedApp = await launchSyncApp(device, syncStore);
    await closedApp.actions.addCity(10);
    await closedApp.syncRecords();
    nativeStore.items.clear();

    const app = await launchSyncApp(device, createSyncStore());
    await app.syncRecords();

    expect(nativeStore.items.has('savedCity:10')).toBe(false);
    expect(app.getSyncStatus()).toEqual({ status: 'off', reason: 'accountChanged' });
  });
});
