import type { EntitlementResponse } from "@/contract/purchase";
import { isRecheckDue } from "@/domain/entitlement";
import { getFormatters } from "@/i18n/formatters";
import type { StorePurchase } from "@/services/billing";
import type { PurchaseApi, PurchaseApiResult } from "@/services/purchaseApi";

import { selectIsPremium } from "./selectors";
import type { SliceContext } from "./types";

export type PurchaseProblem =
  | "offline"
  | "unavailable"
  | "slow"
  | "unconfirmed"
  | "payment_pending"
  | "refused"
  | "refunded"
  | "nothing_to_restore"
  | "store_error";

export type PurchaseOutcome = "unlocked" | "cancelled" | PurchaseProblem;

export interface Offer {
  price?: string;
  /** Set if the product cannot be bought now. */
  problem?: PurchaseProblem;
}

export interface PurchaseSlice {
  loadOffer(): Promise<Offer>;
  buyPremium(): Promise<PurchaseOutcome>;
  /** Also completes a pending purchase. */
  restorePremium(): Promise<PurchaseOutcome>;
  /** At launch: retries a pending purchase, or confirms an active one if a week has passed. */
  refreshEntitlement(): Promise<void>;
}

type EntitlementResult = PurchaseApiResult<EntitlementResponse>;

const isRefunded = (result: EntitlementResult) => result.status === "refused" && result.code === "purchase_refunded";

function toOutcome(result: EntitlementResult): PurchaseOutcome {
  switch (result.status) {
    case "ok":
      return "unlocked";
    case "unreachable":
      return "offline";
    case "retryable":
      return result.reason === "payment_pending" ? "payment_pending" : "unconfirmed";
    case "refused":
      return isRefunded(result) ? "refunded" : "refused";
  }
}

export function createPurchaseSlice({ get, services }: SliceContext): PurchaseSlice {
  const { billing, getPurchaseApi } = services;

  /** An active entitlement ends only on a refund. */
  async function applyResult(result: EntitlementResult): Promise<PurchaseOutcome> {
    if (result.status === "ok") {
      const { purchaseId, verifiedAt } = result.value;
      await get().updateEntitlement({ state: "active", purchaseId, verifiedAt, checkedAt: Date.now() });
    } else if (isRefunded(result) || !selectIsPremium(get())) {
      await get().updateEntitlement({ state: result.status === "refused" ? "failed" : "pending" });
    }
    return toOutcome(result);
  }

  async function verifyPurchase(api: PurchaseApi, purchase: StorePurchase): Promise<PurchaseOutcome> {
    // Stored first, so that the next launch retries if the app is killed during the request.
    const { installId } = await get().updateEntitlement({ state: "pending" });
    const { id: purchaseId, receipt, store } = purchase;
    const result = await api.verifyPurchase({ installId, purchaseId, receipt, store });
    const outcome = await applyResult(result);
    // The store delivers an unfinished transaction again, so a failure here does not undo the unlock.
    if (result.status === "ok") await purchase.finish().catch(get().recordCrash);
    return outcome;
  }

  /** Returns undefined if the store account owns no purchase. */
  async function restoreFromStore(api: PurchaseApi): Promise<PurchaseOutcome | undefined> {
    let outcome: PurchaseOutcome | undefined;
    for (const purchase of (await billing?.restore()) ?? []) {
      outcome = await verifyPurchase(api, purchase);
      if (outcome !== "refused" && outcome !== "refunded") break;
    }
    return outcome;
  }

  /** Returns undefined if no purchase id is stored. */
  async function requestStoredPurchase(api: PurchaseApi): Promise<EntitlementResult | undefined> {
    const { installId, purchaseId } = get().entitlement ?? {};
    return installId && purchaseId ? api.restorePurchase({ installId, purchaseId }) : undefined;
  }

  return {
    async loadOffer() {
      if (!getPurchaseApi) return { problem: "unavailable" };
      const [result, storePrice] = await Promise.all([
        getPurchaseApi().getPrice(),
        billing?.getPrice().catch(() => undefined),
      ]);
      if (result.status === "unreachable") return { price: storePrice, problem: "offline" };
      if (result.status !== "ok") return { price: storePrice, problem: billing ? "slow" : "unavailable" };

      const price = storePrice ?? getFormatters(get().locale).formatMoney(result.value.price, result.value.currency);
      return { price, problem: billing ? undefined : "unavailable" };
    },

    async buyPremium() {
      if (!billing || !getPurchaseApi) return "unavailable";
      const result = await billing.buy();
      if (result.status === "purchased") return verifyPurchase(getPurchaseApi(), result.purchase);
      if (result.status === "cancelled") return "cancelled";
      // The id of an earlier, refunded purchase would otherwise fail the retry of this one.
      await get().updateEntitlement({ state: "pending", purchaseId: null });
      return "payment_pending";
    },

    async restorePremium() {
      if (!getPurchaseApi) return "unavailable";
      const api = getPurchaseApi();
      const result = await requestStoredPurchase(api);
      if (result && result.status !== "refused") return applyResult(result);

      // After a refund the account may own a newer purchase, so the store is asked for any refusal.
      const storeOutcome = await restoreFromStore(api);
      if (storeOutcome) return storeOutcome;
      if (result) return applyResult(result);
      if (!billing) return "unavailable";
      return get().entitlement?.state === "pending" ? "payment_pending" : "nothing_to_restore";
    },

    async refreshEntitlement() {
      const { entitlement } = get();
      if (!entitlement || !getPurchaseApi) return;
      if (entitlement.state === "pending") {
        await get().restorePremium();
      } else if (entitlement.state === "active" && isRecheckDue(entitlement, Date.now())) {
        await get().updateEntitlement({ checkedAt: Date.now() });
        const result = await requestStoredPurchase(getPurchaseApi());
        if (result) await applyResult(result);
      }
    },
  };
}
