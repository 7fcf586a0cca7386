export const FAKE_SERVER_PORT = 8787;

export const TEST_PURCHASE_ID = "test-1";

/** The fake server's response depends on the receipt. It refuses any receipt that it does not know. */
export const TEST_RECEIPTS = {
  valid: "test-token",
  slow: "test-token-slow",
  dropped: "test-token-dropped",
  refused: "test-token-bad",
} as const;
