import { useEffect } from "react";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Toast } from "@/components/ui/Toast";
import { DURATION_MS } from "@/constants/durations";
import { useActions, useRootState } from "@/hooks/useRootState";
import { useServices } from "@/hooks/useServices";

export function FeedbackHost() {
  const { screenReader } = useServices();
  const { hideToast } = useActions();
  const toast = useRootState((state) => state.toast);
  const confirmation = useRootState((state) => state.confirmation);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    screenReader.announceText(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_MS.toastWithAction : DURATION_MS.toast);
    return () => clearTimeout(timer);
  }, [hideToast, screenReader, toast]);

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <>
      {toast && <Toast message={toast.message} actionLabel={toast.action?.label} onAction={handleAction} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
