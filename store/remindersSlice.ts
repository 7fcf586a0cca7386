import { shallow } from "zustand/shallow";

import { planReminders, type Reminder } from "@/domain/reminders";
import { createTaskQueue } from "@/domain/taskQueue";
import { getDayNumber, toLocalInstant } from "@/domain/time";
import { t } from "@/i18n";
import type { NotificationPermission } from "@/services/notifications";

import { selectIsPremium } from "./selectors";
import type { SliceContext } from "./types";

export interface RemindersSlice {
  /** Null until reminders have been switched on. */
  notificationPermission: NotificationPermission | null;
  /** Stores the choice even without permission, so reminders begin as soon as the user grants it. */
  enableReminders(): Promise<void>;
  disableReminders(): Promise<void>;
  /** Makes the scheduled notifications match the current forecasts, settings and time zone. */
  syncReminders(): Promise<void>;
}

const getReminderText = () => t("reminders.notification", { returnObjects: true });

export function createRemindersSlice({ set, get, services }: SliceContext): RemindersSlice {
  const enqueueTask = createTaskQueue();

  async function planForActiveGoals(now: number, lastDeliveredAt: number | undefined): Promise<Reminder[]> {
    const { goals, locale, loadForecast } = get();
    const todayNumber = getDayNumber(toLocalInstant(now, locale.timeZone));
    const activeGoals = goals.filter((goal) => goal.active);
    const allForecasts = await Promise.all(activeGoals.map((goal) => loadForecast(goal.id, todayNumber)));
    const forecasts = allForecasts.filter((forecast) => forecast.status === "ready");
    return planReminders({ forecasts, now, timeZone: locale.timeZone, lastDeliveredAt });
  }

  async function rescheduleReminders(): Promise<void> {
    const now = Date.now();
    const { reminderOn, reminderTimes } = get().settings;
    const hasScheduledReminders = reminderTimes.some((at) => at > now);
    if (!reminderOn && !hasScheduledReminders) return;

    const notificationPermission = await services.notifications.getPermission();
    set({ notificationPermission });
    const isEnabled = reminderOn && selectIsPremium(get()) && notificationPermission === "granted";
    const lastDeliveredTimes = reminderTimes.filter((at) => at <= now).slice(-1);
    const reminders = isEnabled ? await planForActiveGoals(now, lastDeliveredTimes[0]) : [];

    // Stored before scheduling, so that no notification can exist without a record of its date.
    const plannedTimes = [...lastDeliveredTimes, ...reminders.map((reminder) => reminder.at)];
    if (!shallow(plannedTimes, reminderTimes)) await get().updateSettings({ reminderTimes: plannedTimes });
    try {
      await services.notifications.scheduleReminders(reminders, getReminderText());
    } catch (error) {
      await get().updateSettings({ reminderTimes: lastDeliveredTimes });
      await services.notifications.clearReminders();
      throw error;
    }
  }

  return {
    notificationPermission: null,

    async enableReminders() {
      const wasBlocked = get().notificationPermission === "blocked";
      const notificationPermission = await services.notifications.requestPermission(getReminderText());
      set({ notificationPermission });
      await get().updateSettings({ reminderOn: true });
      await get().syncReminders();
      if (wasBlocked && notificationPermission === "blocked") await services.links.openSystemSettings();
    },

    async disableReminders() {
      await get().updateSettings({ reminderOn: false });
      await get().syncReminders();
    },

    syncReminders: () => enqueueTask(rescheduleReminders),
  };
}
