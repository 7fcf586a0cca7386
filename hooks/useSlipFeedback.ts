import type { Slip } from "@/domain/slip";
import { t } from "@/i18n";
import { selectLatestSlip } from "@/store/selectors";

import { useActions, useRootStore } from "./useRootState";

export function useSlipFeedback() {
  const store = useRootStore();
  const { requestConfirmation, runWrite, showToast, undoSlip } = useActions();

  function undoWithToast(slip: Slip): void {
    runWrite(async () => {
      await undoSlip(slip.id);
      showToast(t("slip.undone"));
    });
  }

  return {
    showResetToast(goalId: string): void {
      const slip = selectLatestSlip(store.getState(), goalId);
      showToast(t("slip.saved"), slip && { label: t("common.undo"), onPress: () => undoWithToast(slip) });
    },

    async offerUndo(slip: Slip, message?: string): Promise<void> {
      const request = t("slip.confirmUndo", { returnObjects: true });
      if (await requestConfirmation({ ...request, message: message ?? request.message })) undoWithToast(slip);
    },
  };
}
