import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { t } from "@/i18n";

import { useCloseScreen } from "./useCloseScreen";
import { useActions } from "./useRootState";

/** Asks before the screen is left with unsaved changes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { requestConfirmation } = useActions();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed =
      isClosing.current || (await requestConfirmation(t("problems.discard", { returnObjects: true })));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return () => {
    isClosing.current = true;
    closeScreen();
  };
}
