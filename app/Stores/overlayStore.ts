import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastOptions {
  message: string;
  kind: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

/** The toast and the sheets that are displayed above the screens. */
interface OverlayState {
  toast: Toast | null;
  /** From bottom to top. */
  openSheetIds: string[];
  /** Replaces the current toast. */
  showToast(options: ToastOptions): void;
  hideToast(): void;
  /** Adds `sheetId` on top and returns the function that removes it. */
  registerSheet(sheetId: string): () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let nextToastId = 1;
  return createStore<OverlayState>((setState, getState) => ({
    toast: null,
    openSheetIds: [],
    showToast: (options) => setState({ toast: { ...options, id: nextToastId++ } }),
    hideToast: () => setState({ toast: null }),
    registerSheet(sheetId) {
      setState({ openSheetIds: [...getState().openSheetIds, sheetId] });
      return () =>
        setState({ openSheetIds: getState().openSheetIds.filter((id) => id !== sheetId) });
    },
  }));
}
