import { PURCHASE_PATHS } from "@/contract/purchase";

import { createVerifyRequest, startTestServer, type TestServer, withTestServer } from "./support/testServer";

const CLIENT_ADDRESS = "192.0.2.77";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  server.logLines.length = 0;
});
afterAll(() => server.close());

describe.each(["apple", "google"] as const)("%s verification", (store) => {
  it.each([null, "drop", { status: 400 }, { status: 500 }] as const)(
    "logs no address, receipt, token or install id when the store's fault is %j",
    async (fault) => {
      const { receipt, storeReference } = server[store].addPurchase();
      const request = createVerifyRequest(receipt);
      server[store].setFault(fault);
      await server.postJson(PURCHASE_PATHS.verify, request, { "x-forwarded-for": CLIENT_ADDRESS });

      const log = server.logLines.join();
      const privateValues = [
        CLIENT_ADDRESS,
        "127.0.0.1",
        receipt,
        storeReference,
        request.installId,
        server.google.accessToken,
      ];
      expect(log).toContain(PURCHASE_PATHS.verify);
      expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
    },
  );
});

it.each(["/price?token=private-value", "/private-value"])("does not log the URL %s", async (path) => {
  await fetch(server.url + path);
  expect(server.logLines.join()).toContain("incoming request");
  expect(server.logLines.join()).not.toContain("private-value");
});

it("logs a database error without the row that caused it", () =>
  withTestServer({}, async ({ database, google, logLines, verifyReceipt }) => {
    await database.query("ALTER TABLE purchases ADD CONSTRAINT reject_all CHECK (false)");
    const { receipt } = google.addPurchase();
    await verifyReceipt(receipt);
    expect(logLines.join()).toContain("reject_all");
    // PostgreSQL truncates long values in an error's detail.
    expect(logLines.join()).not.toContain(receipt.slice(0, 24));
  }));
