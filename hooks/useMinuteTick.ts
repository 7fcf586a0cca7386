import { useEffect } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/domain/time";
import { tickClock } from "@/store/clockStore";

import { useRootStore } from "./useRootState";

/** Keeps the first milestone write from delaying Home's queries at launch. */
const FIRST_TICK_DELAY_MS = 5000;

/** Updates the clock, the locale and the milestone hits every minute and on return to the foreground. */
export function useMinuteTick(): void {
  const store = useRootStore();
  useEffect(() => {
    const { recordCrash, recordDueMilestones, refreshLocale } = store.getState();
    const handleTick = () => {
      tickClock();
      refreshLocale();
      recordDueMilestones().catch(recordCrash);
    };
    const firstTickTimer = setTimeout(handleTick, FIRST_TICK_DELAY_MS);
    const timer = setInterval(handleTick, MINUTE_MS);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") handleTick();
    });
    return () => {
      clearTimeout(firstTickTimer);
      clearInterval(timer);
      subscription.remove();
    };
  }, [store]);
}
