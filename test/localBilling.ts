import { TEST_PURCHASE_ID, TEST_RECEIPTS } from "@/dev/testPurchases";
import type { Billing, StorePurchase } from "@/services/billing";
import type { SecureStore } from "@/services/secureStore";

/** The store account's purchase. It survives Delete all data, as a real purchase would. */
const OWNED_RECEIPT_KEY = "local-billing.owned-receipt";

/** What `buy` does: "cancelled", "pending", or the receipt to issue. */
export const NEXT_PURCHASE_KEY = "local-billing.next-purchase";

function createPurchase(receipt: string): StorePurchase {
  return { store: "google", id: TEST_PURCHASE_ID, receipt, finish: async () => {} };
}

export function createLocalBilling(storage: SecureStore): Billing {
  return {
    getPrice: async () => "$14.99",

    async buy() {
      const nextPurchase = (await storage.getItem(NEXT_PURCHASE_KEY)) ?? TEST_RECEIPTS.valid;
      if (nextPurchase === "cancelled" || nextPurchase === "pending") return { status: nextPurchase };
      await storage.setItem(OWNED_RECEIPT_KEY, nextPurchase);
      return { status: "purchased", purchase: createPurchase(nextPurchase) };
    },

    async restore() {
      const receipt = await storage.getItem(OWNED_RECEIPT_KEY);
      return receipt ? [createPurchase(receipt)] : [];
    },
  };
}
