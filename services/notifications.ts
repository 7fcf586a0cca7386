import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminder } from "@/domain/reminders";

/** `blocked` can only be changed in the system settings. */
export type NotificationPermission = "granted" | "denied" | "blocked";

interface ReminderText {
  title: string;
  body: string;
  channelName: string;
  silentChannelName: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(text: ReminderText): Promise<NotificationPermission>;
  /** Replaces every scheduled notification. */
  scheduleReminders(reminders: Reminder[], text: ReminderText): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  clearReminders(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

const CHANNEL_ID = "reminders";
const SILENT_CHANNEL_ID = "silent-reminders";
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPermission(response: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === "granted") return "granted";
  // Android can report `granted` with a denied `status`: notifications are then off in the system settings.
  return response.canAskAgain && !response.granted ? "denied" : "blocked";
}

/** Android needs a channel before it shows the permission prompt, and takes the sound from the channel. */
async function createAndroidChannels(text: ReminderText): Promise<void> {
  if (Platform.OS !== "android") return;
  const { DEFAULT, LOW } = ExpoNotifications.AndroidImportance;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name: text.channelName, importance: DEFAULT });
  await ExpoNotifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: text.silentChannelName,
    importance: LOW,
    sound: null,
  });
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission(text) {
    await createAndroidChannels(text);
    return toPermission(
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async scheduleReminders(reminders, text) {
    // Without a handler, a notification that is due while the app is open is dropped.
    ExpoNotifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    await createAndroidChannels(text);
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    for (const { at, isSilent } of reminders) {
      await ExpoNotifications.scheduleNotificationAsync({
        content: {
          title: text.title,
          body: text.body,
          sound: !isSilent,
          interruptionLevel: isSilent ? "passive" : "active",
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: isSilent ? SILENT_CHANNEL_ID : CHANNEL_ID,
        },
      });
    }
  },

  async clearReminders() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    const handleTap = () => {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    };
    if (ExpoNotifications.getLastNotificationResponse()) handleTap();
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
