import * as v from "valibot";

import { DAY_MS } from "./time";

export const ENTITLEMENT_STORAGE_KEY = "leeward.entitlement";

const RECHECK_INTERVAL_MS = 7 * DAY_MS;

const entitlementSchema = v.object({
  premium: v.boolean(),
  state: v.picklist(["none", "pending", "active", "failed"]),
  installId: v.string(),
  purchaseId: v.nullable(v.string()),
  verifiedAt: v.nullable(v.string()),
  /** Device time of the latest attempt to confirm an active entitlement, in epoch milliseconds. */
  checkedAt: v.optional(v.number(), 0),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export function createEntitlement(installId: string): Entitlement {
  return { premium: false, state: "none", installId, purchaseId: null, verifiedAt: null, checkedAt: 0 };
}

/** Returns null if `json` is not a valid entitlement. */
export function parseEntitlement(json: string): Entitlement | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), entitlementSchema), json);
  return result.success ? result.output : null;
}

export function isRecheckDue(entitlement: Entitlement, now: number): boolean {
  return Math.abs(now - entitlement.checkedAt) >= RECHECK_INTERVAL_MS;
}
