import { createEntitlement, ENTITLEMENT_STORAGE_KEY, parseEntitlement, type Entitlement } from "@/domain/entitlement";

import { selectIsPremium } from "./selectors";
import type { SliceContext } from "./types";

export interface EntitlementSlice {
  /** Null until the first purchase or restore creates an install id. */
  entitlement: Entitlement | null;
  /** Never rejects: an unreadable secure store means no premium until Restore. */
  loadEntitlement(): Promise<void>;
  updateEntitlement(changes: Partial<Omit<Entitlement, "premium" | "installId">>): Promise<Entitlement>;
  /** Keeps the install id and the purchase id, for Restore. */
  clearEntitlement(): Promise<void>;
}

export function createEntitlementSlice({ set, get, services }: SliceContext): EntitlementSlice {
  return {
    entitlement: null,

    async loadEntitlement() {
      const json = await services.secureStore.getItem(ENTITLEMENT_STORAGE_KEY).catch(() => null);
      if (json !== null) set({ entitlement: parseEntitlement(json) });
    },

    async updateEntitlement(changes) {
      const wasPremium = selectIsPremium(get());
      const merged = { ...(get().entitlement ?? createEntitlement(services.device.createId())), ...changes };
      const entitlement = { ...merged, premium: merged.state === "active" };
      await services.secureStore.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
      set({ entitlement });
      if (wasPremium && !entitlement.premium) await get().enforceGoalLimit();
      return entitlement;
    },

    async clearEntitlement() {
      if (get().entitlement) await get().updateEntitlement({ state: "none", verifiedAt: null, checkedAt: 0 });
    },
  };
}
