import { useCallback } from "react";

import { useTodayNumber } from "./useClock";
import { useFocusedQuery } from "./useFocusedQuery";
import { useActions } from "./useRootState";

export function useForecast(goalId: string) {
  const { loadForecast } = useActions();
  const todayNumber = useTodayNumber();
  return useFocusedQuery(useCallback(() => loadForecast(goalId, todayNumber), [goalId, loadForecast, todayNumber]));
}
