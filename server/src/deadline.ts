/** Below the app's 10 s timeout, so that the app receives the 503. */
const REQUEST_DEADLINE_MS = 7_000;

/**
 * Rejects when `operation` has not settled within REQUEST_DEADLINE_MS. The operation is not cancelled: each of its
 * steps is idempotent and has its own timeout. Fastify's `handlerTimeout` cannot do this, because its timer is cleared
 * once a request's body has been read.
 */
export function enforceDeadline<T>(operation: Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Deadline of ${REQUEST_DEADLINE_MS} ms exceeded`)), REQUEST_DEADLINE_MS);
  });
  return Promise.race([operation, deadline]).finally(() => clearTimeout(timer));
}
