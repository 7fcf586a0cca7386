import { createHash } from "node:crypto";

import type { Pool } from "pg";

import type { StorePurchase } from "./stores/store";

/** Records `purchase`, binds `installId` to it and returns the purchase id. Atomic and idempotent. */
export async function savePurchase(pool: Pool, purchase: StorePurchase, installId: string): Promise<string> {
  const purchaseId = derivePurchaseId(purchase);
  await pool.query(
    `WITH inserted_purchase AS (
       INSERT INTO purchases (id, store, is_sandbox, store_reference) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING
     )
     INSERT INTO purchase_installs (purchase_id, install_id) VALUES ($1, $5) ON CONFLICT DO NOTHING`,
    [purchaseId, purchase.store, purchase.isSandbox, purchase.storeReference, installId],
  );
  return purchaseId;
}

/** Returns the purchase only when `installId` is bound to it. */
export async function findBoundPurchase(
  pool: Pool,
  purchaseId: string,
  installId: string,
): Promise<StorePurchase | null> {
  const { rows } = await pool.query<StorePurchase>(
    `SELECT store, is_sandbox AS "isSandbox", store_reference AS "storeReference"
     FROM purchases JOIN purchase_installs ON purchase_id = id
     WHERE id = $1 AND install_id = $2`,
    [purchaseId, installId],
  );
  return rows[0] ?? null;
}

/** A digest is unique across stores and environments, and the app can keep it without keeping the purchase token. */
function derivePurchaseId({ store, isSandbox, storeReference }: StorePurchase): string {
  return createHash("sha256").update(`${store}:${isSandbox}:${storeReference}`).digest("hex");
}
