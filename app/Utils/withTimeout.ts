export const SERVICE_TIMEOUT_MS = 8000;

/** Settles like `operation`, or rejects after `timeoutMs` with an error naming `operationName`. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  timeoutMs: number = SERVICE_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
