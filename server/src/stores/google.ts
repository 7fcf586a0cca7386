import { androidpublisher, type auth } from "@googleapis/androidpublisher";
import * as v from "valibot";

import type { RefusalCode } from "@/contract/purchase";

import { RefusalError, StoreError } from "../errors";
import { type Store, STORE_TIMEOUT_MS } from "./store";

export const GOOGLE_API_URL = "https://androidpublisher.googleapis.com";
export const GOOGLE_API_SCOPE = "https://www.googleapis.com/auth/androidpublisher";

/** Options for the auth client, which sends both the token exchange and the API requests. */
export const GOOGLE_TRANSPORTER_OPTIONS = { timeout: STORE_TIMEOUT_MS, fetchImplementation: fetch };

const LOOKUP_OPERATION = "Google purchases.products.get";
const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 };
const ACKNOWLEDGED = 1;
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const httpErrorSchema = v.object({ response: v.object({ status: v.number(), data: v.optional(v.unknown()) }) });
const errorBodySchema = v.object({ error: v.object({ errors: v.tuple([v.object({ reason: v.string() })]) }) });

export interface GoogleStoreOptions {
  authClient: InstanceType<typeof auth.OAuth2>;
  packageName: string;
  productId: string;
  apiUrl: string;
}

export function createGoogleStore({ authClient, packageName, productId, apiUrl }: GoogleStoreOptions): Store {
  // The library's retries have no overall deadline. The app retries a 503 itself.
  const { products } = androidpublisher({ version: "v3", auth: authClient, rootUrl: apiUrl, retry: false }).purchases;

  /** Returns Google's current record of the purchase, or null when `token` is not valid for this product. */
  async function fetchPurchase(token: string) {
    // A separate call, because the token exchange answers a bad service account key with 400, like a bad `token`.
    await authClient.getAccessToken().catch((error: unknown) => {
      throw new StoreError("Google token exchange", describeError(error));
    });
    try {
      const { data } = await products.get({ packageName, productId, token });
      return data.productId && data.productId !== productId ? null : data;
    } catch (error) {
      if (isInvalidTokenError(error)) return null;
      throw new StoreError(LOOKUP_OPERATION, describeError(error));
    }
  }

  /** Google refunds a purchase that is not acknowledged within 3 days. */
  async function acknowledgePurchase(token: string) {
    try {
      await products.acknowledge({ packageName, productId, token, requestBody: {} });
    } catch (error) {
      // A concurrent request may have acknowledged it first.
      if ((await fetchPurchase(token))?.acknowledgementState === ACKNOWLEDGED) return;
      throw new StoreError("Google purchases.products.acknowledge", describeError(error));
    }
  }

  async function confirmPurchase(token: string, notFoundCode: RefusalCode) {
    const purchase = await fetchPurchase(token);
    if (!purchase) throw new RefusalError(notFoundCode, `Google has no purchase of ${productId} for the token`);

    switch (purchase.purchaseState) {
      case PURCHASE_STATE.purchased:
        if (purchase.acknowledgementState !== ACKNOWLEDGED) await acknowledgePurchase(token);
        return;
      case PURCHASE_STATE.cancelled:
        throw new RefusalError("purchase_refunded", "Google refunded or cancelled the purchase");
      case PURCHASE_STATE.pending:
        throw new RefusalError("payment_pending", "Google has not received the payment yet");
      default:
        throw new StoreError(LOOKUP_OPERATION, `unexpected purchaseState ${purchase.purchaseState}`);
    }
  }

  return {
    async verifyReceipt(token) {
      await confirmPurchase(token, "invalid_receipt");
      return { store: "google", isSandbox: false, storeReference: token };
    },

    recheckPurchase: ({ storeReference }) => confirmPurchase(storeReference, "purchase_unknown"),
  };
}

function parseHttpError(error: unknown): { status: number; reason: string | null } | null {
  if (!v.is(httpErrorSchema, error)) return null;
  const { status, data } = error.response;
  return { status, reason: v.is(errorBodySchema, data) ? data.error.errors[0].reason : null };
}

function isInvalidTokenError(error: unknown): boolean {
  const httpError = parseHttpError(error);
  // applicationNotFound is a 404 about our packageName, not about the token.
  return !!httpError && INVALID_TOKEN_STATUSES.includes(httpError.status) && httpError.reason !== "applicationNotFound";
}

function describeError(error: unknown): string {
  const httpError = parseHttpError(error);
  return httpError ? `HTTP ${httpError.status}, reason ${httpError.reason}` : "no response";
}
