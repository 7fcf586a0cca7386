import { useCallback, useRef } from "react";

import type { Craving } from "@/domain/craving";

import { useFocusedQuery } from "./useFocusedQuery";
import { useActions } from "./useRootState";

/** Loads a craving once, so that its editor stays on screen while it is saved or deleted. Null if it does not exist. */
export function useCravingSnapshot(cravingId: string) {
  const { loadCraving } = useActions();
  const snapshot = useRef<Craving>(undefined);
  return useFocusedQuery(
    useCallback(async () => {
      snapshot.current ??= await loadCraving(cravingId);
      return snapshot.current ?? null;
    }, [cravingId, loadCraving]),
  );
}
