import type { SecureStore } from "@/services/secureStore";
import type { RootStore } from "@/store/types";
import { NEXT_PURCHASE_KEY } from "@/test/localBilling";

import { createSampleHistory } from "./sampleHistory";
import { TEST_RECEIPTS } from "./testPurchases";

export interface DevAction {
  id: string;
  label: string;
  run: () => Promise<unknown>;
}

export function createDevActions(store: RootStore, storage: SecureStore): DevAction[] {
  const { clearEntitlement, importBackup, openDatabase, showToast, updateEntitlement } = store.getState();
  const grantPremium = () => updateEntitlement({ state: "active", checkedAt: Date.now() });

  async function loadSampleHistory(): Promise<void> {
    await openDatabase();
    const { goals, locale } = store.getState();
    if (goals.length > 0) return showToast("Sample history loads into an empty app. Delete all data first.");
    await grantPremium();
    const options = { seed: 1, cravingCount: 90, dayCount: 24, now: Date.now(), timeZone: locale.timeZone };
    await importBackup(createSampleHistory(options), () => {});
  }

  const purchaseResults = Object.entries({ ...TEST_RECEIPTS, pending: "pending", cancelled: "cancelled" });
  return [
    { id: "sample", label: "Load sample history", run: loadSampleHistory },
    { id: "premium", label: "Premium on", run: grantPremium },
    { id: "free", label: "Premium off", run: clearEntitlement },
    ...purchaseResults.map(([id, result]) => ({
      id,
      label: `Purchases: ${id}`,
      run: () => storage.setItem(NEXT_PURCHASE_KEY, result),
    })),
  ];
}
