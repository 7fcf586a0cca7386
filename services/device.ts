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
      timeZone: calendar.timeZone ?? "UTC",
    };
  },

  getVersions: () => ({
    appVersion: Constants.expoConfig?.version ?? "unknown",
    systemVersion: `${Platform.OS} ${Platform.Version}`,
  }),
};
