import { useMemo } from "react";
import { useStore } from "zustand";

import { getDayNumber, toLocalInstant } from "@/domain/time";
import { clockStore } from "@/store/clockStore";

import { useLocale } from "./useRootState";

/** Updates once a minute and when the app returns to the foreground. */
export function useNow() {
  return useStore(clockStore, (state) => state.now);
}

export function useLocalNow() {
  const now = useNow();
  const { timeZone } = useLocale();
  return useMemo(() => toLocalInstant(now, timeZone), [now, timeZone]);
}

export function useTodayNumber() {
  return getDayNumber(useLocalNow());
}
