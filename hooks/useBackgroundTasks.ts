import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/domain/time";
import { tickClock } from "@/store/clockStore";

import { useRootStore } from "./useRootState";
import { useServices } from "./useServices";

/** Saving as the user types causes a burst of writes, which needs only one new reminder plan. */
const REMINDER_DEBOUNCE_MS = 1000;

/** Runs the work that no screen asks for: the minute tick, milestones, reminders and the entitlement check. */
export function useBackgroundTasks(): void {
  const store = useRootStore();
  const { notifications, uncaughtErrors } = useServices();

  useEffect(() => {
    const { recordCrash, recordDueMilestones, refreshLocale } = store.getState();
    const handleTick = () => {
      tickClock();
      refreshLocale();
      recordDueMilestones().catch(recordCrash);
    };
    recordDueMilestones().catch(recordCrash);
    const timer = setInterval(handleTick, MINUTE_MS);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") handleTick();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [store]);

  useEffect(() => {
    const { recordCrash, syncReminders } = store.getState();
    const syncNow = () => void syncReminders().catch(recordCrash);
    let timer = setTimeout(syncNow, REMINDER_DEBOUNCE_MS);
    const unsubscribe = store.subscribe(({ revision, locale, entitlement }, previous) => {
      if (revision === previous.revision && locale === previous.locale && entitlement === previous.entitlement) return;
      clearTimeout(timer);
      timer = setTimeout(syncNow, REMINDER_DEBOUNCE_MS);
    });
    // Also runs on leaving the foreground, where a pending timer would not fire.
    const subscription = AppState.addEventListener("change", syncNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [store]);

  useEffect(() => {
    const { recordCrash, refreshEntitlement } = store.getState();
    refreshEntitlement().catch(recordCrash);
    return uncaughtErrors.subscribe(recordCrash);
  }, [store, uncaughtErrors]);

  useEffect(() => notifications.subscribeToTaps(() => router.navigate("/breathe")), [notifications]);
}
