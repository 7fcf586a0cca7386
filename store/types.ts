import type { StoreApi } from "zustand";

import type { Database } from "@/db/database";
import type { Services } from "@/services/types";

import type { BackupSlice } from "./backupSlice";
import type { CrashReportsSlice } from "./crashReportsSlice";
import type { CravingsSlice } from "./cravingsSlice";
import type { DatabaseSlice } from "./databaseSlice";
import type { DraftsSlice } from "./draftsSlice";
import type { EntitlementSlice } from "./entitlementSlice";
import type { FeedbackSlice } from "./feedbackSlice";
import type { ForecastSlice } from "./forecastSlice";
import type { GoalsSlice } from "./goalsSlice";
import type { PurchaseSlice } from "./purchaseSlice";
import type { RemindersSlice } from "./remindersSlice";
import type { SettingsSlice } from "./settingsSlice";
import type { StreaksSlice } from "./streaksSlice";

export type RootState = BackupSlice &
  CrashReportsSlice &
  CravingsSlice &
  DatabaseSlice &
  DraftsSlice &
  EntitlementSlice &
  FeedbackSlice &
  ForecastSlice &
  GoalsSlice &
  PurchaseSlice &
  RemindersSlice &
  SettingsSlice &
  StreaksSlice;

export type RootStore = StoreApi<RootState>;

export interface SliceContext {
  set: RootStore["setState"];
  get: RootStore["getState"];
  services: Services;
  database: Database;
}
