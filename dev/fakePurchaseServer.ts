import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json as readJson } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import * as v from "valibot";

import {
  PURCHASE_PATHS,
  restoreRequestSchema,
  verifyRequestSchema,
  type EntitlementResponse,
  type ErrorResponse,
  type PriceResponse,
} from "@/contract/purchase";

import { FAKE_SERVER_PORT, TEST_PURCHASE_ID, TEST_RECEIPTS } from "./testPurchases";

/** Longer than the client's timeout. */
const SLOW_RESPONSE_MS = 12_000;
const ENTITLEMENT: EntitlementResponse = {
  premium: true,
  purchaseId: TEST_PURCHASE_ID,
  verifiedAt: "2025-01-01T00:00:00Z",
};
const ACCEPTED_RECEIPTS: string[] = [TEST_RECEIPTS.valid, TEST_RECEIPTS.slow, TEST_RECEIPTS.dropped];

const verifiedInstallIds = new Set<string>();
const faultedInstallIds = new Set<string>();

function sendJson(
  response: ServerResponse,
  status: number,
  body: EntitlementResponse | ErrorResponse | PriceResponse,
): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

/** The slow and dropped receipts fault once per install, so that Retry then succeeds. */
async function handleVerify(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { installId, receipt } = v.parse(verifyRequestSchema, await readJson(request));
  if (!ACCEPTED_RECEIPTS.includes(receipt)) return sendJson(response, 402, { code: "invalid_receipt" });

  if (receipt !== TEST_RECEIPTS.valid && !faultedInstallIds.has(installId)) {
    faultedInstallIds.add(installId);
    if (receipt === TEST_RECEIPTS.dropped) return void response.destroy();
    await sleep(SLOW_RESPONSE_MS);
  }
  verifiedInstallIds.add(installId);
  sendJson(response, 200, ENTITLEMENT);
}

async function handleRestore(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { installId, purchaseId } = v.parse(restoreRequestSchema, await readJson(request));
  if (verifiedInstallIds.has(installId) && purchaseId === TEST_PURCHASE_ID) sendJson(response, 200, ENTITLEMENT);
  else sendJson(response, 402, { code: "purchase_unknown" });
}

async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method === "OPTIONS") return void response.writeHead(204).end();
  if (request.url === PURCHASE_PATHS.price) return sendJson(response, 200, { price: 14.99, currency: "USD" });
  if (request.url === PURCHASE_PATHS.verify) return handleVerify(request, response);
  if (request.url === PURCHASE_PATHS.restore) return handleRestore(request, response);
  sendJson(response, 404, { message: `No route for ${request.url}.` });
}

createServer((request, response) => {
  response.setHeader("Access-Control-Allow-Origin", "*");
  response.setHeader("Access-Control-Allow-Headers", "Content-Type");
  // A browser silently resends a request that is dropped on a reused connection.
  response.setHeader("Connection", "close");
  routeRequest(request, response).catch(() => sendJson(response, 400, { code: "invalid_request" }));
}).listen(FAKE_SERVER_PORT, process.argv.includes("--lan") ? "0.0.0.0" : "127.0.0.1");
