import { STORE_TIMEOUT_MS } from "../stores/store";
import { SERVER_FAILURE } from "./support/results";
import { withTestServer } from "./support/testServer";

// These tests wait for the real timeouts, so they run concurrently.

it.concurrent.each([
  ["apple", "Apple getTransactionInfo failed: request-timeout"],
  ["google", "Google purchases.products.get failed: no response"],
] as const)("times out a request that %s never answers", (store, expectedMessage) =>
  withTestServer({}, async (server) => {
    server[store].setFault("hang");
    expect(await server.verifyReceipt(server[store].addPurchase().receipt)).toEqual(SERVER_FAILURE);
    expect(server.logLines.join()).toContain(expectedMessage);
  }),
);

it.concurrent("responds at the deadline when store requests are each within their timeout", () =>
  withTestServer({}, async (server) => {
    server.google.setFault({ delayMs: STORE_TIMEOUT_MS * 0.75 });
    expect(await server.verifyReceipt(server.google.addPurchase().receipt)).toEqual(SERVER_FAILURE);
  }),
);
