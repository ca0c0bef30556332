/** Resolves to true if `operation` fulfills and to false if it rejects. */
export function isFulfilled(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
