import { useEffect, useState } from "react";

import { t } from "@/i18n";
import type { Offer, PurchaseOutcome, PurchaseProblem } from "@/store/purchaseSlice";

import { useCloseScreen } from "./useCloseScreen";
import { useActions, useRootState } from "./useRootState";

const RETRYABLE_PROBLEMS: PurchaseProblem[] = ["offline", "slow", "unconfirmed", "payment_pending"];

export function usePaywall() {
  const { buyPremium, loadOffer, restorePremium, showToast } = useActions();
  const closeScreen = useCloseScreen();
  const isPending = useRootState((state) => state.entitlement?.state === "pending");
  const [offer, setOffer] = useState<Offer | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | "in_progress" | null>(null);

  useEffect(() => {
    if (offer === null) void loadOffer().then(setOffer);
  }, [loadOffer, offer]);

  async function runPurchaseAction(action: () => Promise<PurchaseOutcome>): Promise<void> {
    setOutcome("in_progress");
    const newOutcome = await action().catch((): PurchaseOutcome => "store_error");
    setOutcome(newOutcome);
    if (newOutcome === "unlocked") {
      showToast(t("premium.unlocked"));
      closeScreen();
    }
  }

  function getProblem(): PurchaseProblem | undefined {
    if (offer === null || outcome === "in_progress" || outcome === "unlocked") return undefined;
    if (offer.problem === "offline") return "offline";
    if (outcome !== null && outcome !== "cancelled") return outcome;
    return offer.problem ?? (isPending ? "unconfirmed" : undefined);
  }

  const problem = getProblem();
  const isBusy = offer === null || outcome === "in_progress";

  return {
    price: offer?.price,
    problem,
    isBusy,
    canBuy: !isBusy && !offer.problem && problem !== "offline",
    canRetry: problem !== undefined && RETRYABLE_PROBLEMS.includes(problem),
    buyPremium: () => runPurchaseAction(buyPremium),
    restorePremium: () => runPurchaseAction(restorePremium),
    retryRequest() {
      setOffer(null);
      setOutcome(null);
      if (isPending) void runPurchaseAction(restorePremium);
    },
  };
}
