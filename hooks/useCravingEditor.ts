import { useState } from "react";

import type { Craving } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import { canOfferReset, matchesSlip } from "@/domain/slip";
import { isTooLong, MAX_LENGTH } from "@/domain/text";
import { t } from "@/i18n";

import { useDiscardGuard } from "./useDiscardGuard";
import { useActions, useLatestSlip } from "./useRootState";
import { useSlipFeedback } from "./useSlipFeedback";
import { useWrite } from "./useWrite";

export function useCravingEditor(goal: Goal, initialCraving: Craving) {
  const { confirmDeletion, removeCraving, saveCraving, saveCravingWithReset, showToast } = useActions();
  const { offerUndo, showResetToast } = useSlipFeedback();
  const latestSlip = useLatestSlip(goal.id);
  const write = useWrite();
  const [changes, setChanges] = useState<Partial<Craving>>({});
  const [isInFuture, setIsInFuture] = useState(false);
  const [resetsStreak, setResetsStreak] = useState(false);
  const closeWithoutAsking = useDiscardGuard(Object.keys(changes).length > 0 || resetsStreak);

  const craving = { ...initialCraving, ...changes };
  const linkedSlip = latestSlip?.cravingId === craving.id ? latestSlip : undefined;
  const offersReset = canOfferReset(craving, goal, latestSlip);

  async function saveAndClose(): Promise<void> {
    if (isInFuture) return showToast(t("validation.future"));
    if (isTooLong(craving.note, MAX_LENGTH.note)) return showToast(t("validation.tooLong", { max: MAX_LENGTH.note }));

    if (offersReset && resetsStreak) {
      await saveCravingWithReset(craving);
      showResetToast(goal.id);
    } else {
      await saveCraving(craving);
      showToast(t("common.saved"));
    }
    closeWithoutAsking();
    if (linkedSlip && !matchesSlip(craving, linkedSlip)) void offerUndo(linkedSlip, t("slip.linkedMessage"));
  }

  async function deleteAndClose(): Promise<void> {
    await removeCraving(craving.id);
    showToast(t("log.deleted"));
    closeWithoutAsking();
    if (linkedSlip) void offerUndo(linkedSlip, t("slip.linkedMessage"));
  }

  return {
    craving,
    isInFuture,
    offersReset,
    resetsStreak,
    failure: write.failure,
    setResetsStreak,
    changeCraving(newChanges: Partial<Craving>) {
      setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
      if (newChanges.at !== undefined) setIsInFuture(newChanges.at > Date.now());
    },
    submitCraving: () => write.submit(saveAndClose),
    deleteCraving: () => confirmDeletion(t("log.confirmDelete", { returnObjects: true }), deleteAndClose),
  };
}
