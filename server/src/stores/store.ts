import type { StoreName } from "@/contract/purchase";

/** Timeout of one HTTP request to a store. */
export const STORE_TIMEOUT_MS = 5_000;

/** What a store needs to look a purchase up. */
export interface StorePurchase {
  store: StoreName;
  /** True for Apple's Sandbox environment, which has its own API host and its own transaction ids. */
  isSandbox: boolean;
  /** Apple's transaction id or Google's purchase token. */
  storeReference: string;
}

/** Both methods resolve only for a paid, unrefunded purchase. Otherwise they throw RefusalError or StoreError. */
export interface Store {
  verifyReceipt(receipt: string): Promise<StorePurchase>;
  recheckPurchase(purchase: StorePurchase): Promise<void>;
}
