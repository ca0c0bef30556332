import { useState } from 'react';

/** An action that fails at once would otherwise look like an ignored press. */
const MIN_BUSY_DURATION_MS = 500;

interface BusyPress {
  isBusy: boolean;
  handlePress(): void;
}

/** Reports `isBusy`, and ignores presses, while a promise returned by `onPress` is pending. */
export function useBusyPress(onPress: (() => unknown) | undefined): BusyPress {
  const [isBusy, setIsBusy] = useState(false);

  function handlePress(): void {
    if (isBusy) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;

    setIsBusy(true);
    const minimumDelay = new Promise((resolve) => setTimeout(resolve, MIN_BUSY_DURATION_MS));
    void Promise.allSettled([result, minimumDelay]).then(() => setIsBusy(false));
  }

  return { isBusy, handlePress };
}
