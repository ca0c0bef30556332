import type { ToastOptions } from '@Stores/overlayStore';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlayStore } from './useStores';

interface ToastActions {
  showToast(options: ToastOptions): void;
  /** Shows `message` with an Undo button that runs the write `undoChange`. */
  showUndoToast(message: string, undoChange: () => Promise<void>): void;
  /** Runs `operation` and resolves to true, or shows `errorMessage` and resolves to false. */
  attemptOperation(operation: () => unknown, errorMessage: string): Promise<boolean>;
  /** `attemptOperation` with the save error. */
  attemptWrite(writeData: () => unknown): Promise<boolean>;
  /** `attemptOperation` with the error for a link, a share sheet or the system settings. */
  attemptOpen(openTarget: () => Promise<void>): Promise<boolean>;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const showToast = useOverlayStore((state) => state.showToast);

  return useMemo(() => {
    async function attemptOperation(
      operation: () => unknown,
      errorMessage: string,
    ): Promise<boolean> {
      try {
        await operation();
        return true;
      } catch {
        showToast({ kind: 'error', message: errorMessage });
        return false;
      }
    }

    function attemptWrite(writeData: () => unknown): Promise<boolean> {
      return attemptOperation(writeData, t('common.saveFailed'));
    }

    return {
      showToast,
      attemptOperation,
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
