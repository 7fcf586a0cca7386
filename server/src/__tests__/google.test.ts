import { createGoogleError } from "./support/fakeGoogle";
import { createRefusal, SERVER_FAILURE, UNLOCKED } from "./support/results";
import { startTestServer, type TestServer, withTestServer } from "./support/testServer";

const INVALID_RECEIPT = createRefusal("invalid_receipt");
const PENDING_PURCHASE = { record: { purchaseState: 2 } };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.google.setFault(null));
afterAll(() => server.close());

it("acknowledges a new purchase", async () => {
  const { receipt, record } = server.google.addPurchase();
  await server.verifyReceipt(receipt);
  expect(record.acknowledgementState).toBe(1);
});

it("sends only the lookup for a purchase that is already acknowledged", async () => {
  const previousRequestCount = server.google.requestBodies.length;
  await server.verifyReceipt(server.google.addPurchase({ record: { acknowledgementState: 1 } }).receipt);
  expect(server.google.requestBodies).toHaveLength(previousRequestCount + 1);
});

it.each([400, 409, 500])("is retryable when the acknowledgement fails with %i", async (acknowledgeStatus) => {
  expect(await server.verifyReceipt(server.google.addPurchase({ acknowledgeStatus }).receipt)).toEqual(SERVER_FAILURE);
});

it("reports a pending payment without acknowledging it", async () => {
  const { receipt, record } = server.google.addPurchase(PENDING_PURCHASE);
  expect(await server.verifyReceipt(receipt)).toEqual({ status: "retryable", reason: "payment_pending" });
  expect(record.acknowledgementState).toBe(0);
});

it("unlocks premium once a pending payment completes", async () => {
  const { receipt, record } = server.google.addPurchase(PENDING_PURCHASE);
  await server.verifyReceipt(receipt);
  record.purchaseState = 0;
  expect(await server.verifyReceipt(receipt)).toEqual(UNLOCKED);
});

it.each([
  { packageName: "com.example.other" },
  { productId: "other_product" },
  { record: { productId: "other_product" } },
])("refuses a purchase with %j", async (options) => {
  expect(await server.verifyReceipt(server.google.addPurchase(options).receipt)).toEqual(INVALID_RECEIPT);
});

it.each([400, 404, 410])("refuses a token that Google answers with %i", async (status) => {
  server.google.setFault(createGoogleError(status, "invalid"));
  expect(await server.verifyReceipt("unknown-token")).toEqual(INVALID_RECEIPT);
});

it("does not let path characters in a token select another product", async () => {
  const { receipt } = server.google.addPurchase({ productId: "other_product" });
  expect(await server.verifyReceipt(`../../other_product/tokens/${receipt}`)).toEqual(INVALID_RECEIPT);
});

it("is retryable when Google does not know the configured package name", async () => {
  server.google.setFault(createGoogleError(404, "applicationNotFound"));
  expect(await server.verifyReceipt(server.google.addPurchase().receipt)).toEqual(SERVER_FAILURE);
});

it("is retryable when the token exchange rejects the server's credentials with 400", () =>
  withTestServer({}, async ({ google, verifyReceipt }) => {
    google.tokenApi.setFault({ status: 400, body: { error: "invalid_grant" } });
    expect(await verifyReceipt(google.addPurchase().receipt)).toEqual(SERVER_FAILURE);
  }));
