import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useRootStore } from "./useRootState";
import { useServices } from "./useServices";

/** Saving as the user types causes a burst of writes, which needs only one new reminder plan. */
const REMINDER_DEBOUNCE_MS = 1000;

/** Plans the reminders again when the records, the locale, the entitlement or the app state change. */
export function useReminderSync(): void {
  const store = useRootStore();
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
}

export function useReminderTaps(): void {
  const { notifications } = useServices();
  useEffect(() => {
    const openBreathing = () => router.navigate({ pathname: "/breathe", params: { tappedAt: Date.now() } });
    return notifications.subscribeToTaps(openBreathing);
  }, [notifications]);
}
