import { getRecordEntry } from '@Domain/userRecord';
import {
  type RemoteChange,
  type RemoteSnapshot,
  SyncQuotaError,
  type SyncStore,
} from '@Services/SyncStore';
import { compareStrings } from '@Utils/compareStrings';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

/**
 * The library exposes no account identity, and drops an account change that occurs while the app
 * is closed. A random marker key, written once per store, identifies the account instead.
 */
const ACCOUNT_MARKER_PREFIX = 'account:';
const ACCOUNT_MARKER_VALUE = '1';

const CHANGE_BY_REASON: Record<CloudKVChangeReason, RemoteChange> = {
  [CloudKVChangeReason.ServerChange]: 'recordsChanged',
  [CloudKVChangeReason.InitialSync]: 'recordsChanged',
  [CloudKVChangeReason.QuotaViolation]: 'quotaExceeded',
  [CloudKVChangeReason.AccountChange]: 'accountChanged',
};

/** Returns the iCloud store, or null on Android, where the library would use Google Drive. */
export function createSyncStore(): SyncStore | null {
  if (Platform.OS !== 'ios') return null;

  /** The marker that this process wrote, which iCloud can discard in its first download. */
  let createdMarker: string | null = null;
  let markerToRestore: string | null = null;

  async function writeMarker(marker: string): Promise<string> {
    await CloudKVStorage.setItem(marker, ACCOUNT_MARKER_VALUE);
    createdMarker = marker;
    markerToRestore = null;
    return marker;
  }

  async function pullRecords(sinceToken: string | null): Promise<RemoteSnapshot | null> {
    await CloudKVStorage.sync();
    const items = await CloudKVStorage.getAllItems();
    if (markerToRestore) {
      const marker = await writeMarker(markerToRestore);
      items[marker] = ACCOUNT_MARKER_VALUE;
    }

    const entries = Object.entries(items).sort(([first], [second]) =>
      compareStrings(first, second),
    );
    const [firstMarker, ...otherMarkers] = entries.map(([key]) => key).filter(isAccountMarker);
    const accountIds: RemoteSnapshot['accountIds'] = [
      firstMarker ?? (await writeMarker(ACCOUNT_MARKER_PREFIX + randomUUID())),
      ...otherMarkers,
    ];
    const recordEntries = entries.filter(([key]) => !isAccountMarker(key));
    const content = JSON.stringify([accountIds, recordEntries]);
    const token = await digestStringAsync(CryptoDigestAlgorithm.SHA256, content);
    return token === sinceToken ? null : { token, accountIds, payloads: new Map(recordEntries) };
  }

  return {
    pullRecords,

    async getStatus() {
      if (!(await CloudStorage.isCloudAvailable())) return 'signedOut';
      const { isConnected } = await getNetworkStateAsync();
      return isConnected ? 'available' : 'offline';
    },

    async pushRecords(records) {
      try {
        await CloudKVStorage.multiSet(records.map(getRecordEntry));
      } catch (error) {
        throw isQuotaError(error) ? new SyncQuotaError(records.length) : error;
      }
    },

    purgeRecords: (keys) => CloudKVStorage.multiRemove(keys),

    onRemoteChange(listener) {
      function handleExternalChange({ reason }: CloudKVExternalChangeEvent): void {
        if (reason === CloudKVChangeReason.AccountChange) {
          createdMarker = null;
          markerToRestore = null;
        }
        if (reason === CloudKVChangeReason.InitialSync) markerToRestore = createdMarker;
        listener(CHANGE_BY_REASON[reason]);
      }
      const handleStatusChange = (): void => listener('statusChanged');

      CloudKVStorage.subscribeToExternalChanges(handleExternalChange);
      CloudStorage.getDefaultInstance().subscribeToCloudAvailability(handleStatusChange);
      const networkSubscription = addNetworkStateListener(handleStatusChange);
      return () => {
        CloudKVStorage.unsubscribeFromExternalChanges(handleExternalChange);
        CloudStorage.getDefaultInstance().unsubscribeFromCloudAvailability(handleStatusChange);
        networkSubscription.remove();
      };
    },
  };
}

function isAccountMarker(key: string): boolean {
  return key.startsWith(ACCOUNT_MARKER_PREFIX);
}

function isQuotaError(error: unknown): boolean {
  return (
    error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED
  );
}
