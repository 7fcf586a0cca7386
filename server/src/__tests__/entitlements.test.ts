import { randomUUID } from "node:crypto";

import { createRefusal, SERVER_FAILURE, UNLOCKED } from "./support/results";
import { startTestServer, type TestServer } from "./support/testServer";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each(["apple", "google"] as const)("%s purchase", (store) => {
  afterEach(async () => {
    server[store].setFault(null);
    await server.database.query("DELETE FROM purchases");
  });

  describe("verify", () => {
    it("unlocks premium when the request names the store", async () => {
      expect(await server.verifyReceipt(server[store].addPurchase().receipt, { store })).toEqual(UNLOCKED);
    });

    it("detects the store from the receipt", async () => {
      expect(await server.verifyReceipt(server[store].addPurchase().receipt)).toEqual(UNLOCKED);
    });

    it("refuses the receipt when the request names the other store", async () => {
      const { receipt } = server[store].addPurchase();
      const result = await server.verifyReceipt(receipt, { store: store === "apple" ? "google" : "apple" });
      expect(result).toEqual(createRefusal("invalid_receipt"));
    });

    it("returns the same purchase id to a new install", async () => {
      const { receipt } = server[store].addPurchase();
      const firstInstall = await server.bindInstall(receipt);
      expect((await server.bindInstall(receipt)).purchaseId).toBe(firstInstall.purchaseId);
    });

    it("does not bind the purchase id that the request claims", async () => {
      const { purchaseId } = await server.bindInstall(server[store].addPurchase().receipt);
      const claim = { installId: randomUUID(), purchaseId };
      expect(await server.verifyReceipt(server[store].addPurchase().receipt, claim)).toEqual(UNLOCKED);
      expect(await server.client.restorePurchase(claim)).toEqual(createRefusal("purchase_unknown"));
    });

    it("refuses a receipt saved before a refund, and stores nothing", async () => {
      const purchase = server[store].addPurchase();
      purchase.refund();
      expect(await server.verifyReceipt(purchase.receipt)).toEqual(createRefusal("purchase_refunded"));
      expect(await server.database.query("SELECT id FROM purchases")).toEqual([]);
    });

    it.each([1, 50])("stores one purchase for 50 concurrent requests from %i install(s)", async (installCount) => {
      const { receipt } = server[store].addPurchase();
      const installIds = Array.from({ length: installCount }, () => randomUUID());
      const results = await Promise.all(
        Array.from({ length: 50 }, (_, index) =>
          server.verifyReceipt(receipt, { installId: installIds[index % installCount] }),
        ),
      );
      expect(results).toEqual(Array(50).fill(UNLOCKED));
      expect(await server.database.query("SELECT id FROM purchases")).toHaveLength(1);
      expect(await server.database.query("SELECT install_id FROM purchase_installs")).toHaveLength(installCount);
    });

    it.each([
      { status: 401 },
      { status: 403 },
      { status: 409 },
      { status: 429 },
      { status: 500 },
      { status: 200, body: {} },
      { status: 200, body: "<html>" },
      "drop",
    ] as const)("is retryable when the store's response is %j", async (fault) => {
      server[store].setFault(fault);
      expect(await server.verifyReceipt(server[store].addPurchase().receipt)).toEqual(SERVER_FAILURE);
    });
  });

  describe("restore", () => {
    it("unlocks premium for a bound install", async () => {
      const binding = await server.bindInstall(server[store].addPurchase().receipt);
      expect(await server.client.restorePurchase(binding)).toMatchObject({
        status: "ok",
        value: { premium: true, purchaseId: binding.purchaseId },
      });
    });

    it("refuses a real purchase id from an unbound install", async () => {
      const { purchaseId } = await server.bindInstall(server[store].addPurchase().receipt);
      const result = await server.client.restorePurchase({ installId: randomUUID(), purchaseId });
      expect(result).toEqual(createRefusal("purchase_unknown"));
    });

    it("refuses a store reference that was never verified", async () => {
      const { storeReference } = server[store].addPurchase();
      const result = await server.client.restorePurchase({ installId: randomUUID(), purchaseId: storeReference });
      expect(result).toEqual(createRefusal("purchase_unknown"));
    });

    it("reports a refund made after verification", async () => {
      const purchase = server[store].addPurchase();
      const binding = await server.bindInstall(purchase.receipt);
      purchase.refund();
      expect(await server.client.restorePurchase(binding)).toEqual(createRefusal("purchase_refunded"));
    });

    it("reports a purchase that the store no longer has as unknown", async () => {
      const purchase = server[store].addPurchase();
      const binding = await server.bindInstall(purchase.receipt);
      purchase.remove();
      expect(await server.client.restorePurchase(binding)).toEqual(createRefusal("purchase_unknown"));
    });

    it("is retryable during a store outage", async () => {
      const binding = await server.bindInstall(server[store].addPurchase().receipt);
      server[store].setFault({ status: 503 });
      expect(await server.client.restorePurchase(binding)).toEqual(SERVER_FAILURE);
    });
  });
});
