import { createSerialQueue } from './serialQueue';

interface CoalescedTask {
  /** Settles with a run that starts after this call. */
  requestRun(): Promise<void>;
  /** True while a requested run has not started. */
  isRunQueued(): boolean;
}

/** Runs of `task` never overlap, and all requests made before a run starts share that run. */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
  const enqueueTask = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  return {
    requestRun() {
      queuedRun ??= enqueueTask(() => {
        queuedRun = null;
        return task();
      });
      return queuedRun;
    },
    isRunQueued: () => queuedRun !== null,
  };
}
