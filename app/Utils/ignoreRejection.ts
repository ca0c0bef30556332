/** Marks `operation` as best effort: nothing waits for it, and its failure has no effect. */
export function ignoreRejection(operation: Promise<unknown>): void {
  void Promise.allSettled([operation]);
}
