import { shallow } from "zustand/shallow";

import { updateAllGoalCurrencies } from "@/db/goals";
import { upsertSettings } from "@/db/settings";
import type { DeviceLocale } from "@/domain/locale";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { isBuiltInTrigger, resolveTrigger } from "@/domain/triggers";
import { appendToHistory } from "@/domain/voice/rotation";

import type { SliceContext } from "./types";

export interface SettingsSlice {
  settings: Settings;
  locale: DeviceLocale;
  refreshLocale(): void;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Relabels every goal and converts no amount. */
  changeCurrency(currency: string): Promise<void>;
  /** Returns the stored spelling, which is an existing trigger's if `input` differs only in case or spacing. */
  addCustomTrigger(input: string): Promise<string>;
  recordShownLine(lineId: string): void;
}

export function createSettingsSlice({ set, get, services, database }: SliceContext): SettingsSlice {
  const writeSettings = (changes: Partial<Settings>) =>
    database.write((connection) => upsertSettings(connection, changes));

  return {
    settings: DEFAULT_SETTINGS,
    locale: services.device.getLocale(),

    refreshLocale() {
      const locale = services.device.getLocale();
      if (!shallow(locale, get().locale)) set({ locale });
    },

    async updateSettings(changes) {
      await writeSettings(changes);
      set({ settings: { ...get().settings, ...changes } });
    },

    changeCurrency: (currency) =>
      get().writeAndReload(async (connection) => {
        await upsertSettings(connection, { currency });
        await updateAllGoalCurrencies(connection, currency);
      }),

    async addCustomTrigger(input) {
      const { customTriggers } = get().settings;
      const trigger = resolveTrigger(input, customTriggers);
      if (!isBuiltInTrigger(trigger)) {
        await get().updateSettings({ customTriggers: [...new Set([trigger, ...customTriggers])] });
      }
      return trigger;
    },

    recordShownLine(lineId) {
      // State changes first and a failed write is ignored: lines keep rotating without a database.
      const lineHistory = appendToHistory(get().settings.lineHistory, lineId);
      set({ settings: { ...get().settings, lineHistory } });
      if (get().databaseStatus === "ready") void Promise.allSettled([writeSettings({ lineHistory })]);
    },
  };
}
