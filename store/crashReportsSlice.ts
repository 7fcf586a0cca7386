import { deleteCrashReports, insertCrashReport, queryCrashReports } from "@/db/crashReports";
import { upsertSettings } from "@/db/settings";
import { describeError, type CrashReport } from "@/domain/crashReport";
import { t } from "@/i18n";

import type { SliceContext } from "./types";

export interface CrashReportsSlice {
  /** Switching reports off deletes the stored ones. */
  setCrashReportsOn(crashReportsOn: boolean): Promise<void>;
  /** Never rejects, since it runs inside error handlers. */
  recordCrash(error: unknown): Promise<void>;
  loadCrashReports(): Promise<CrashReport[]>;
  shareCrashReports(): Promise<void>;
}

export function createCrashReportsSlice({ get, services, database }: SliceContext): CrashReportsSlice {
  return {
    setCrashReportsOn: (crashReportsOn) =>
      get().writeAndReload(async (connection) => {
        await upsertSettings(connection, { crashReportsOn });
        if (!crashReportsOn) await deleteCrashReports(connection);
      }),

    async recordCrash(error) {
      if (!get().settings.crashReportsOn || get().databaseStatus !== "ready") return;
      const report = { at: new Date().toISOString(), ...services.device.getVersions(), ...describeError(error) };
      await Promise.allSettled([database.write((connection) => insertCrashReport(connection, report))]);
    },

    loadCrashReports: () => database.read(queryCrashReports),

    async shareCrashReports() {
      const reports = await get().loadCrashReports();
      if (reports.length === 0) return get().showToast(t("settings.noCrashReports"));
      await services.files.shareJson("leeward-crash-reports.json", JSON.stringify(reports, null, 2));
    },
  };
}
