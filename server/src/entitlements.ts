import type { Pool } from "pg";

import type { EntitlementResponse, RestoreRequest, StoreName, VerifyRequest } from "@/contract/purchase";

import { RefusalError } from "./errors";
import { findBoundPurchase, savePurchase } from "./purchases";
import type { Store } from "./stores/store";

// Google's tokens contain dots too, so the first segment must also start like a JSON object ("eyJ" encodes `{"`).
const JWS_PATTERN = /^eyJ[\w-]*\.[\w-]+\.[\w-]*$/;

export interface EntitlementDependencies {
  pool: Pool;
  stores: Record<StoreName, Store>;
}

/** Binds the install to the purchase that the store confirms for `receipt`. The request's `purchaseId` is not used. */
export async function verifyEntitlement(
  { pool, stores }: EntitlementDependencies,
  { installId, receipt, store = detectStore(receipt) }: VerifyRequest,
): Promise<EntitlementResponse> {
  const purchase = await stores[store].verifyReceipt(receipt);
  return createEntitlement(await savePurchase(pool, purchase, installId));
}

/** Asks the store again about a purchase that this install verified earlier. */
export async function restoreEntitlement(
  { pool, stores }: EntitlementDependencies,
  { installId, purchaseId }: RestoreRequest,
): Promise<EntitlementResponse> {
  const purchase = await findBoundPurchase(pool, purchaseId, installId);
  if (!purchase) throw new RefusalError("purchase_unknown", "installId is not bound to purchaseId");
  await stores[purchase.store].recheckPurchase(purchase);
  return createEntitlement(purchaseId);
}

function detectStore(receipt: string): StoreName {
  return JWS_PATTERN.test(receipt) ? "apple" : "google";
}

function createEntitlement(purchaseId: string): EntitlementResponse {
  return { premium: true, purchaseId, verifiedAt: new Date().toISOString() };
}
