import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { DeviceLocale } from "@/domain/locale";

export interface Device {
  createId(): string;
  getLocale(): DeviceLocale;
  getVersions(): { appVersion: string; systemVersion: string };
}

/** Hermes rejects some zone names that devices report. Its own name for the device's zone is used instead. */
function resolveTimeZone(reportedName: string | null): string {
  try {
    return new Intl.DateTimeFormat("en-US", { timeZone: reportedName ?? undefined }).resolvedOptions().timeZone;
  } catch {
    return new Intl.DateTimeFormat("en-US").resolvedOptions().timeZone;
  }
}

export const device: Device = {
  createId: () => randomUUID(),

  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      regionCode: locale.regionCode,
      currency: locale.currencyCode ?? "USD",
      decimalSeparator: locale.decimalSeparator ?? ".",
      uses24HourClock: calendar.uses24hourClock,
      timeZone: resolveTimeZone(calendar.timeZone),
    };
  },

  getVersions: () => ({
    appVersion: Constants.expoConfig?.version ?? "unknown",
    systemVersion: `${Platform.OS} ${Platform.Version}`,
  }),
};
