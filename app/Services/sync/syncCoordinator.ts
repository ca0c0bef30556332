import { MS_PER_MINUTE, MS_PER_SECOND } from '@Domain/duration';
import type { Stores } from '@Stores/createStores';
import { hasEnteredForeground } from '@Stores/deviceStore';
import type { SyncStatusState } from '@Stores/syncStatusStore';
import { createCoalescedTask } from '@Utils/coalescedTask';
import { combineSubscriptions, type Unsubscribe } from '@Utils/emitter';
import { ignoreRejection } from '@Utils/ignoreRejection';
import { withTimeout } from '@Utils/withTimeout';

import type { DeviceEnvironment } from '../DeviceEnvironment';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { PushGateway } from '../PushGateway';
import type { RemoteChange, SyncStore } from '../SyncStore';
import type { RecordRepository } from '../userDatabase/recordRepository';
import { createRecordSynchronizer } from './recordSynchronizer';
import { createSyncConsent } from './syncConsent';

const INITIAL_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

const STATUS_STATES = {
  syncing: { status: 'syncing', reason: null },
  synced: { status: 'synced', reason: null },
  offline: { status: 'offline', reason: null },
  off: { status: 'off', reason: null },
  accountChanged: { status: 'off', reason: 'accountChanged' },
  unsupportedPlatform: { status: 'unavailable', reason: 'unsupportedPlatform' },
  signedOut: { status: 'unavailable', reason: 'signedOut' },
  quotaExceeded: { status: 'unavailable', reason: 'quotaExceeded' },
  requestFailed: { status: 'unavailable', reason: 'requestFailed' },
} satisfies Record<string, SyncStatusState>;

type SyncOutcome = keyof typeof STATUS_STATES;

interface SyncCoordinatorDependencies {
  stores: Stores;
  recordRepository: RecordRepository;
  /** Null on a platform without iCloud. */
  syncStore: SyncStore | null;
  pushGateway: PushGateway | null;
  deviceEnvironment: DeviceEnvironment;
  keyValueStorage: KeyValueStorage;
}

export interface SyncCoordinator {
  /** Syncs now and after every edit, remote change, foreground event and push message. */
  start(): Unsubscribe;
  /** Resolves after a sync that starts later than this call. Never rejects. */
  syncRecords(): Promise<void>;
}

export function createSyncCoordinator(dependencies: SyncCoordinatorDependencies): SyncCoordinator {
  const { stores, syncStore, pushGateway } = dependencies;
  const consent = createSyncConsent(stores.settings, dependencies.keyValueStorage);
  const synchronizer = createRecordSynchronizer(
    stores.userData,
    dependencies.recordRepository,
    consent,
    dependencies.deviceEnvironment,
  );
  const { requestRun: syncRecords, isRunQueued } = createCoalescedTask(runSync);
  let isStarted = false;
  let hasQuotaViolation = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  /** Returns why sync is disabled, or null if it is enabled. */
  function getDisabledOutcome(): SyncOutcome | null {
    if (!syncStore) return 'unsupportedPlatform';
    if (stores.settings.getState().syncEnabled) return null;
    return consent.hasPendingAccountChange() ? 'accountChanged' : 'off';
  }

  function publishStatus(outcome: SyncOutcome): void {
    stores.syncStatus.setState(STATUS_STATES[getDisabledOutcome() ?? outcome]);
  }

  function handleAccountChange(): void {
    try {
      consent.beginAccountChange();
      publishStatus('accountChanged');
    } catch {
      // Nothing is uploaded: every sync compares the account id and repeats this call.
      publishStatus('requestFailed');
    }
  }

  async function skipSync(outcome: SyncOutcome): Promise<SyncOutcome> {
    await synchronizer.purgeLocalTombstones();
    return outcome;
  }

  async function attemptSync(): Promise<SyncOutcome> {
    const { loadStatus } = stores.userData.getState();
    if (loadStatus !== 'ready') return loadStatus === 'loading' ? 'syncing' : 'requestFailed';

    if (!syncStore || !stores.settings.getState().syncEnabled) return skipSync('off');
    const storeStatus = await withTimeout(syncStore.getStatus(), 'getStatus');
    if (storeStatus === 'offline' || storeStatus === 'signedOut') return skipSync(storeStatus);

    publishStatus('syncing');
    hasQuotaViolation = false;
    const result = await synchronizer.exchangeRecords(syncStore);
    if (result === 'accountChanged') consent.beginAccountChange();
    return result === 'synced' && hasQuotaViolation ? 'quotaExceeded' : result;
  }

  function updateRetryTimer(outcome: SyncOutcome): void {
    clearTimeout(retryTimer);
    if (outcome !== 'requestFailed') {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (isStarted) {
      retryTimer = setTimeout(syncRecords, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function runSync(): Promise<void> {
    const outcome = await attemptSync().catch((): SyncOutcome => 'requestFailed');
    // A queued sync supersedes this outcome.
    if (!isRunQueued()) publishStatus(outcome);
    updateRetryTimer(outcome);
  }

  function handleRemoteChange(change: RemoteChange): void {
    if (change === 'accountChanged') {
      handleAccountChange();
    } else if (change === 'quotaExceeded') {
      // A sync here would repeat the rejected push and receive this event again.
      hasQuotaViolation = true;
      publishStatus('quotaExceeded');
    } else {
      void syncRecords();
    }
  }

  function start(): Unsubscribe {
    isStarted = true;
    const unsubscribe = combineSubscriptions([
      syncStore?.onRemoteChange(handleRemoteChange),
      pushGateway?.onMessage(syncRecords),
      stores.userData.subscribe((state, previousState) => {
        if (
          state.records !== previousState.records ||
          state.loadStatus !== previousState.loadStatus
        ) {
          void syncRecords();
        }
      }),
      stores.device.subscribe((state, previousState) => {
        if (hasEnteredForeground(state, previousState)) void syncRecords();
      }),
      stores.settings.subscribe((state, previousState) => {
        if (state.syncEnabled === previousState.syncEnabled) return;
        publishStatus('syncing');
        void syncRecords();
      }),
    ]);
    publishStatus('syncing');
    void syncRecords();
    // Push messages only shorten the delay of a sync, so a failed registration is not reported.
    if (pushGateway) ignoreRejection(pushGateway.registerDevice());

    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { start, syncRecords };
}
