import type { ToastOptions } from '@Stores/overlayStore';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlayStore } from './useStores';

export interface ToastActions {
  showToast(options: ToastOptions): void;
  /** Shows `message` with an Undo button that runs the write `undoChange`. */
  showUndoToast(message: string, undoChange: () => Promise<void>): void;
  /** Runs `writeData` and resolves to true, or shows the save error and resolves to false. */
  attemptWrite(writeData: () => unknown): Promise<boolean>;
  /** Runs `openTarget`, which leaves the app, and shows an error if it rejects. */
  attemptOpen(openTarget: () => Promise<void>): Promise<boolean>;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const showToast = useOverlayStore((state) => state.showToast);

  return useMemo(() => {
    async function attemptOperation(operation: () => unknown, message: string): Promise<boolean> {
      try {
        await operation();
        return true;
      } catch {
        showToast({ kind: 'error', message });
        return false;
      }
    }

    function attemptWrite(writeData: () => unknown): Promise<boolean> {
      return attemptOperation(writeData, t('common.saveFailed'));
    }

    return {
      showToast,
      attemptWrite,
      attemptOpen: (openTarget) => attemptOperation(openTarget, t('common.openFailed')),
      showUndoToast: (message, undoChange) =>
        showToast({
          kind: 'info',
          message,
          action: { label: t('common.undo'), onPress: () => void attemptWrite(undoChange) },
        }),
    };
  }, [showToast, t]);
}
