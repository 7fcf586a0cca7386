import type { RefusalCode } from "@/contract/purchase";

/** A definite answer that the request unlocks nothing. `message` is sent to the client. */
export class RefusalError extends Error {
  override name = "RefusalError";
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}

/**
 * A store gave no usable answer. It replaces the library's error instead of wrapping it, because that error holds the
 * request URL and so the purchase token or transaction id. `message` is logged.
 */
export class StoreError extends Error {
  override name = "StoreError";

  constructor(operation: string, reason: string) {
    super(`${operation} failed: ${reason}`);
  }
}
