import type { Notifications } from "@/services/notifications";

const SCHEDULED_NOTIFICATIONS_KEY = "dev.scheduled-notifications";

/** Grants permission and records the schedule in localStorage. It delivers nothing. */
export const notifications: Notifications = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  async scheduleReminders(reminders, { title, body }) {
    const scheduled = reminders.map((reminder) => ({ ...reminder, title, body }));
    localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify(scheduled));
  },
  clearReminders: async () => localStorage.removeItem(SCHEDULED_NOTIFICATIONS_KEY),
  subscribeToTaps: () => () => {},
};
