import { createPurchaseApi, type PurchaseApi } from "@/services/purchaseApi";

import { startFakeApi } from "./support/fakeApi";
import { createRefusal, SERVER_FAILURE } from "./support/results";

const ENTITLEMENT = { premium: true, purchaseId: "test-1", verifiedAt: "2025-01-01T00:00:00Z" };
const RESTORE_REQUEST = { installId: "5f0c1a52-8a4e-4b6f-9d3a-0c2f6a1e7b10", purchaseId: "test-1" };
const VERIFY_REQUEST = { ...RESTORE_REQUEST, receipt: "token" };

let api: Awaited<ReturnType<typeof startFakeApi>>;
let client: PurchaseApi;

beforeEach(async () => {
  api = await startFakeApi((app) => app.post("/entitlement/*", async () => ENTITLEMENT));
  client = createPurchaseApi(api.url);
});
afterEach(() => api.close());

it("returns a valid entitlement", async () => {
  expect(await client.verifyPurchase(VERIFY_REQUEST)).toEqual({ status: "ok", value: ENTITLEMENT });
});

it("sends only the contract's fields", async () => {
  const request = { ...VERIFY_REQUEST, note: "private" };
  await client.verifyPurchase(request);
  await client.restorePurchase(request);
  expect(api.requestBodies).toEqual([VERIFY_REQUEST, RESTORE_REQUEST]);
});

it.each([
  [{ status: 200, body: "<html>" }, SERVER_FAILURE],
  [{ status: 200, body: { ...ENTITLEMENT, premium: false } }, SERVER_FAILURE],
  [{ status: 408 }, SERVER_FAILURE],
  [{ status: 429 }, SERVER_FAILURE],
  [{ status: 500, body: { code: "purchase_refunded" } }, SERVER_FAILURE],
  [
    { status: 402, body: { code: "payment_pending" } },
    { status: "retryable", reason: "payment_pending" },
  ],
  [{ status: 402, body: { code: "purchase_refunded" } }, createRefusal("purchase_refunded")],
  [{ status: 402, body: { code: "future_code" } }, createRefusal(null)],
  [{ status: 404, body: "<html>" }, createRefusal(null)],
  ["drop", { status: "unreachable" }],
  ["hang", { status: "retryable", reason: "timeout" }],
] as const)("maps the response %j to %j", async (fault, expected) => {
  api.setFault(fault);
  expect(await client.verifyPurchase(VERIFY_REQUEST)).toEqual(expected);
});

it("reports a stopped server as unreachable", async () => {
  await api.close();
  expect(await client.getPrice()).toEqual({ status: "unreachable" });
});
