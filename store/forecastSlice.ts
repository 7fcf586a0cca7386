import { queryForecast } from "@/db/cravingStatistics";
import type { Forecast } from "@/domain/forecast";

import type { SliceContext } from "./types";

export interface ForecastSlice {
  /** Cached until the records or `todayNumber` change. */
  loadForecast(goalId: string, todayNumber: number): Promise<Forecast>;
}

export function createForecastSlice({ get, database }: SliceContext): ForecastSlice {
  const cacheByGoalId = new Map<string, { revision: number; todayNumber: number; forecast: Forecast }>();

  return {
    async loadForecast(goalId, todayNumber) {
      const { revision } = get();
      const cached = cacheByGoalId.get(goalId);
      if (cached?.revision === revision && cached.todayNumber === todayNumber) return cached.forecast;

      const forecast = await database.read((connection) => queryForecast(connection, goalId, Date.now()));
      cacheByGoalId.set(goalId, { revision, todayNumber, forecast });
      return forecast;
    },
  };
}
