import { PURCHASE_PATHS } from "@/contract/purchase";

import { UNLOCKED } from "./support/results";
import { createVerifyRequest, startTestServer, type TestServer, withTestServer } from "./support/testServer";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it("returns the configured price", async () => {
  expect(await server.client.getPrice()).toEqual({ status: "ok", value: { price: 14.99, currency: "USD" } });
});

it("passes the health check", async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

describe("request validation", () => {
  it.each([
    ["installId", "not-a-uuid"],
    ["purchaseId", ""],
    ["purchaseId", "null\u0000byte"],
    ["receipt", undefined],
    ["receipt", 42],
    ["store", "other"],
  ])("names the field when %s is %j", async (field, value) => {
    const response = await server.postJson(PURCHASE_PATHS.verify, { ...createVerifyRequest("token"), [field]: value });
    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ code: "invalid_request", message: `${field} is missing or invalid` });
  });

  it.each(["", "{", "null", "[]"])("responds 400 to the body %j", async (body) => {
    expect((await server.postJson(PURCHASE_PATHS.restore, body)).status).toBe(400);
  });

  it.each([
    [32_768, 402],
    [32_769, 413],
  ])("responds to an unknown token in a body of %i bytes with %i", async (byteCount, expectedStatus) => {
    const body = JSON.stringify(createVerifyRequest("token")).padEnd(byteCount);
    expect((await server.postJson(PURCHASE_PATHS.verify, body)).status).toBe(expectedStatus);
  });
});

describe("database outage", () => {
  afterEach(() => server.database.allowConnections());

  it("responds 503 on every route that needs the database", async () => {
    const { receipt } = server.apple.addPurchase();
    const binding = await server.bindInstall(receipt);
    await server.database.blockConnections();
    expect((await server.postJson(PURCHASE_PATHS.verify, createVerifyRequest(receipt))).status).toBe(503);
    expect((await server.postJson(PURCHASE_PATHS.restore, binding)).status).toBe(503);
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
  });

  it("recovers without a restart", async () => {
    const binding = await server.bindInstall(server.apple.addPurchase().receipt);
    await server.database.blockConnections();
    await server.client.restorePurchase(binding);
    await server.database.allowConnections();
    expect(await server.client.restorePurchase(binding)).toEqual(UNLOCKED);
  });
});

describe("rate limit", () => {
  async function fetchStatuses(url: string, forwardedForValues: string[]) {
    const statuses = [];
    for (const forwardedFor of forwardedForValues) {
      statuses.push((await fetch(url, { headers: { "x-forwarded-for": forwardedFor } })).status);
    }
    return statuses;
  }

  it("counts each client behind a trusted proxy separately", () =>
    withTestServer({ rateLimitPerMinute: 1 }, async ({ url }) => {
      expect(await fetchStatuses(`${url}/price`, ["192.0.2.1", "192.0.2.1", "192.0.2.2"])).toEqual([200, 429, 200]);
    }));

  it("ignores addresses that the client put before the proxy's entry", () =>
    withTestServer({ rateLimitPerMinute: 1 }, async ({ url }) => {
      expect(await fetchStatuses(`${url}/price`, ["192.0.2.1", "192.0.2.2, 192.0.2.1"])).toEqual([200, 429]);
    }));

  it("ignores X-Forwarded-For from a peer that is not a trusted proxy", () =>
    withTestServer({ rateLimitPerMinute: 1, trustedProxies: ["198.51.100.0/24"] }, async ({ url }) => {
      expect(await fetchStatuses(`${url}/price`, ["192.0.2.1", "192.0.2.2"])).toEqual([200, 429]);
    }));

  it("exempts the health check", () =>
    withTestServer({ rateLimitPerMinute: 1 }, async ({ url }) => {
      expect(await fetchStatuses(`${url}/health`, ["192.0.2.1", "192.0.2.1"])).toEqual([200, 200]);
    }));
});
