import type { StoreName } from "@/contract/purchase";

export interface StorePurchase {
  store: StoreName;
  id: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
  /** Completes the store transaction without consuming the product. Called once the server has verified it. */
  finish(): Promise<void>;
}

type BuyResult = { status: "purchased"; purchase: StorePurchase } | { status: "pending" | "cancelled" };

/** The app store's billing, for the one non-consumable product. */
export interface Billing {
  /** Returns the price as the store formats it. */
  getPrice(): Promise<string>;
  buy(): Promise<BuyResult>;
  /** Lists the purchases that the store account owns, without a prompt. */
  restore(): Promise<StorePurchase[]>;
}
