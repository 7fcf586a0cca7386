import { randomBytes, randomUUID } from "node:crypto";

import type { androidpublisher_v3 } from "@googleapis/androidpublisher";

import { startFakeApi } from "./fakeApi";
import { APP_ID, PRODUCT_ID } from "./identifiers";

interface PurchaseOptions {
  packageName?: string;
  productId?: string;
  record?: androidpublisher_v3.Schema$ProductPurchase;
  acknowledgeStatus?: number;
}

export function createGoogleError(status: number, reason: string) {
  return { status, body: { error: { code: status, message: reason, errors: [{ message: reason, reason }] } } };
}

/** Serves purchases.products.get and acknowledge, and the OAuth token exchange on a second port. */
export async function startFakeGoogle() {
  const accessToken = randomUUID();
  const purchases = new Map<string, Required<PurchaseOptions>>();

  const tokenApi = await startFakeApi((app) => {
    app.addContentTypeParser("application/x-www-form-urlencoded", async () => null);
    app.post("/", async () => ({ access_token: accessToken, token_type: "Bearer", expires_in: 3600 }));
  });

  const api = await startFakeApi((app) => {
    app.all<{ Params: { packageName: string; productId: string; resource: string } }>(
      "/androidpublisher/v3/applications/:packageName/purchases/products/:productId/tokens/:resource",
      async ({ method, headers, params }, reply) => {
        const sendError = (status: number, reason: string) =>
          reply.code(status).send(createGoogleError(status, reason).body);
        const [token = "", action] = params.resource.split(":");
        const purchase = purchases.get(token);

        if (headers.authorization !== `Bearer ${accessToken}`) return sendError(401, "authError");
        if (!purchase) return sendError(400, "invalid");
        if (purchase.packageName !== params.packageName) return sendError(400, "purchaseTokenDoesNotMatchPackageName");
        if (purchase.productId !== params.productId) return sendError(400, "purchaseTokenDoesNotMatchProductId");
        if (method === "GET" && action === undefined) return purchase.record;
        if (method !== "POST" || action !== "acknowledge") return sendError(404, "notFound");
        if (purchase.record.acknowledgementState === 1) return sendError(409, "concurrentUpdate");
        if (purchase.acknowledgeStatus === 204) purchase.record.acknowledgementState = 1;
        return reply.code(purchase.acknowledgeStatus).send();
      },
    );
  });

  function addPurchase(options: PurchaseOptions = {}) {
    const token = `${randomBytes(12).toString("hex")}.AO-J1O${randomBytes(90).toString("base64url")}`;
    const record = { purchaseState: 0, acknowledgementState: 0, ...options.record };
    purchases.set(token, { packageName: APP_ID, productId: PRODUCT_ID, acknowledgeStatus: 204, ...options, record });
    return {
      record,
      receipt: token,
      storeReference: token,
      refund() {
        record.purchaseState = 1;
      },
      remove: () => purchases.delete(token),
    };
  }

  return { ...api, tokenApi, accessToken, addPurchase, close: () => Promise.all([api.close(), tokenApi.close()]) };
}
