import type { SettingsStore } from '@Stores/settingsStore';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '../KeyValueStorage';
import { readStoredValue, writeStoredValue } from '../storedValue';

const PENDING_ACCOUNT_CHANGE_KEY = 'pendingAccountChange';

/**
 * The user's permission to sync with the signed-in account. An account change turns `syncEnabled`
 * off, and turning it on again confirms the new account.
 */
export interface SyncConsent {
  /** True from an account change until the first sync with the confirmed account. */
  hasPendingAccountChange(): boolean;
  /** Turns sync off. Throws if a write fails. */
  beginAccountChange(): void;
  completeAccountChange(): void;
  /** Returns a function that throws once sync is off or the account has changed since this call. */
  captureConsent(): () => void;
}

export function createSyncConsent(settings: SettingsStore, storage: KeyValueStorage): SyncConsent {
  let accountChangeCount = 0;

  function hasPendingAccountChange(): boolean {
    return readStoredValue(storage, PENDING_ACCOUNT_CHANGE_KEY, z.boolean(), false);
  }

  return {
    hasPendingAccountChange,

    beginAccountChange() {
      accountChangeCount += 1;
      // In this order, a failed write cannot leave the state that means "confirmed".
      settings.getState().updateSettings({ syncEnabled: false });
      writeStoredValue(storage, PENDING_ACCOUNT_CHANGE_KEY, true);
    },

    completeAccountChange() {
      if (hasPendingAccountChange()) writeStoredValue(storage, PENDING_ACCOUNT_CHANGE_KEY, false);
    },

    captureConsent() {
      const capturedCount = accountChangeCount;
      return () => {
        if (!settings.getState().syncEnabled || accountChangeCount !== capturedCount) {
          throw new Error('Sync cancelled: syncEnabled is false or the account changed');
        }
      };
    },
  };
}
