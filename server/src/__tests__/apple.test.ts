import { Environment, Type } from "@apple/app-store-server-library";

import { createAppleSigner, createTransaction } from "./support/appleSigner";
import { createRefusal, SERVER_FAILURE, UNLOCKED } from "./support/results";
import { startTestServer, type TestServer } from "./support/testServer";

const INVALID_RECEIPT = createRefusal("invalid_receipt");
const untrustedSigner = createAppleSigner();
const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString("base64url");

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.apple.setFault(null));
afterAll(() => server.close());

it("verifies and restores a Sandbox purchase with the Sandbox API", async () => {
  const binding = await server.bindInstall(server.apple.addPurchase({ environment: Environment.SANDBOX }).receipt);
  expect(await server.client.restorePurchase(binding)).toEqual(UNLOCKED);
});

it("gives Sandbox and Production transactions with the same id different purchase ids", async () => {
  const { receipt, transaction } = server.apple.addPurchase();
  const sandboxPurchase = server.apple.addPurchase({ ...transaction, environment: Environment.SANDBOX });
  const { purchaseId } = await server.bindInstall(receipt);
  expect((await server.bindInstall(sandboxPurchase.receipt)).purchaseId).not.toBe(purchaseId);
});

it.each([
  { bundleId: "com.example.other" },
  { productId: "other_product" },
  { type: Type.CONSUMABLE },
  { environment: Environment.XCODE },
  { environment: Environment.LOCAL_TESTING },
])("refuses a correctly signed receipt with %j", async (overrides) => {
  expect(await server.verifyReceipt(server.apple.addPurchase(overrides).receipt)).toEqual(INVALID_RECEIPT);
});

it("refuses a real transaction signed under an untrusted root", async () => {
  const receipt = untrustedSigner.signTransaction(server.apple.addPurchase().transaction);
  expect(await server.verifyReceipt(receipt)).toEqual(INVALID_RECEIPT);
});

it("refuses a receipt whose payload was replaced after signing", async () => {
  const [header, , signature] = server.apple.addPurchase().receipt.split(".");
  const payload = encodeSegment(server.apple.addPurchase().transaction);
  expect(await server.verifyReceipt(`${header}.${payload}.${signature}`)).toEqual(INVALID_RECEIPT);
});

it.each([Environment.XCODE, Environment.PRODUCTION])("refuses an unsigned %s receipt", async (environment) => {
  const [header = "", payload] = server.apple.addPurchase({ environment }).receipt.split(".");
  const unsignedHeader = encodeSegment({ ...JSON.parse(Buffer.from(header, "base64url").toString()), alg: "none" });
  expect(await server.verifyReceipt(`${unsignedHeader}.${payload}.`, { store: "apple" })).toEqual(INVALID_RECEIPT);
});

it("refuses a bare transaction id as a receipt", async () => {
  const { transactionId } = server.apple.addPurchase().transaction;
  expect(await server.verifyReceipt(transactionId, { store: "apple" })).toEqual(INVALID_RECEIPT);
});

it("is retryable while Apple does not find a newly signed transaction", async () => {
  expect(await server.verifyReceipt(server.apple.signTransaction(createTransaction()))).toEqual(SERVER_FAILURE);
});

it("is retryable when Apple's response fails verification", async () => {
  const { receipt, transaction } = server.apple.addPurchase();
  server.apple.setFault({ status: 200, body: { signedTransactionInfo: untrustedSigner.signTransaction(transaction) } });
  expect(await server.verifyReceipt(receipt)).toEqual(SERVER_FAILURE);
});

it("is retryable when Apple's response is about another transaction", async () => {
  server.apple.setFault({ status: 200, body: { signedTransactionInfo: server.apple.addPurchase().receipt } });
  expect(await server.verifyReceipt(server.apple.addPurchase().receipt)).toEqual(SERVER_FAILURE);
});

describe("certificate chain cache", () => {
  it.each(["2019-01-01", "2051-01-01"])(
    "refuses a cached chain for a receipt dated %s, outside its validity",
    async (date) => {
      await server.bindInstall(server.apple.addPurchase().receipt);
      const { receipt } = server.apple.addPurchase({ signedDate: Date.parse(date) });
      expect(await server.verifyReceipt(receipt)).toEqual(INVALID_RECEIPT);
    },
  );

  it("does not cache a rejected chain", async () => {
    const receipt = untrustedSigner.signTransaction(server.apple.addPurchase().transaction);
    await server.verifyReceipt(receipt);
    expect(await server.verifyReceipt(receipt)).toEqual(INVALID_RECEIPT);
  });
});
