import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import type { Goal } from "@/domain/goal";
import { useGoal } from "@/hooks/useRootState";

/** Looks up the goal that the route's `id` names. */
export function RouteGoal({ children }: { children: (goal: Goal) => ReactNode }) {
  const goal = useGoal(useLocalSearchParams<{ id: string }>().id);
  return goal ? children(goal) : <NotFoundScreen />;
}
