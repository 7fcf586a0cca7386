import { createStore } from "zustand";

import { createDatabase } from "@/db/database";
import type { Services } from "@/services/types";

import { createBackupSlice } from "./backupSlice";
import { createCrashReportsSlice } from "./crashReportsSlice";
import { createCravingsSlice } from "./cravingsSlice";
import { createDatabaseSlice } from "./databaseSlice";
import { createDraftsSlice } from "./draftsSlice";
import { createEntitlementSlice } from "./entitlementSlice";
import { createFeedbackSlice } from "./feedbackSlice";
import { createForecastSlice } from "./forecastSlice";
import { createGoalsSlice } from "./goalsSlice";
import { createPurchaseSlice } from "./purchaseSlice";
import { createRemindersSlice } from "./remindersSlice";
import { createSettingsSlice } from "./settingsSlice";
import { createStreaksSlice } from "./streaksSlice";
import type { RootState, RootStore } from "./types";

export function createRootStore(services: Services): RootStore {
  const database = createDatabase(services.databaseFile);
  return createStore<RootState>((set, get) => {
    const context = { set, get, services, database };
    return {
      ...createBackupSlice(context),
      ...createCrashReportsSlice(context),
      ...createCravingsSlice(context),
      ...createDatabaseSlice(context),
      ...createDraftsSlice(context),
      ...createEntitlementSlice(context),
      ...createFeedbackSlice(context),
      ...createForecastSlice(context),
      ...createGoalsSlice(context),
      ...createPurchaseSlice(context),
      ...createRemindersSlice(context),
      ...createSettingsSlice(context),
      ...createStreaksSlice(context),
    };
  });
}
