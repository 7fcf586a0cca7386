import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import type { Craving } from "@/domain/craving";
import { canOfferReset } from "@/domain/slip";
import { isTooLong, MAX_LENGTH } from "@/domain/text";
import { selectSavedLine } from "@/domain/voice/lines";
import { t } from "@/i18n";
import { createUrgeFlowStore, selectBreathingSeconds } from "@/store/urgeFlowStore";

import { useCloseScreen } from "./useCloseScreen";
import { useDiscardGuard } from "./useDiscardGuard";
import { useDraft } from "./useDraft";
import { useLatestSlip, useRootStore, useShownGoal } from "./useRootState";
import { useSlipFeedback } from "./useSlipFeedback";
import { useWrite } from "./useWrite";

export type UrgeFlow = ReturnType<typeof useUrgeFlow>;

/** With `resumedCravingId`, the flow opens at the step that follows that craving's outcome. */
export function useUrgeFlow(resumedCravingId: string | undefined) {
  const rootStore = useRootStore();
  const goal = useShownGoal();
  const write = useWrite();
  const closeFlow = useCloseScreen();
  const draft = useDraft(goal?.id);
  const { showResetToast } = useSlipFeedback();
  const [flowStore] = useState(() => createUrgeFlowStore(rootStore, resumedCravingId ? "loading" : "breathing"));
  const flow = useStore(flowStore);
  const [isResetChosen, setIsResetChosen] = useState(false);
  const latestSlip = useLatestSlip(goal?.id);

  const offersReset = goal !== undefined && flow.craving !== null && canOfferReset(flow.craving, goal, latestSlip);
  const resetsStreak = offersReset && isResetChosen;
  const isNoteTooLong = isTooLong(flow.craving?.note ?? "", MAX_LENGTH.note);
  const closeWithoutAsking = useDiscardGuard(
    write.failure !== null || isNoteTooLong || draft.hasUnsavedText || resetsStreak,
  );

  const handleOpen = useEffectEvent(() => {
    rootStore.getState().hideToast();
    if (resumedCravingId) void flow.resumeCraving(resumedCravingId);
  });
  useEffect(() => handleOpen(), []);

  async function saveAndClose(craving: Craving): Promise<void> {
    const root = rootStore.getState();
    if (resetsStreak) {
      await root.saveCravingWithReset(craving);
      showResetToast(craving.goalId);
    } else {
      await root.saveCraving(craving);
      const lineId = selectSavedLine(craving.outcome, craving.intensity, root.settings.lineHistory);
      root.recordShownLine(lineId);
      root.showToast(t(`voice.${lineId}`));
    }
    closeWithoutAsking();
  }

  function finishFlow(): void {
    const { craving } = flow;
    if (!craving) return;
    if (draft.hasUnsavedText) {
      draft.openEditor();
    } else if (isNoteTooLong) {
      rootStore.getState().showToast(t("validation.tooLong", { max: MAX_LENGTH.note }));
    } else {
      write.submit(() => saveAndClose(craving));
    }
  }

  return {
    ...flow,
    breathingSeconds: selectBreathingSeconds(flow),
    goal,
    write,
    draft,
    offersReset,
    resetsStreak,
    setIsResetChosen,
    returnToOutcome: () => flow.goToStep("outcome"),
    closeFlow,
    finishFlow,
  };
}
