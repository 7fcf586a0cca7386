import { useLocalSearchParams } from "expo-router";

import { CravingEditor } from "@/components/log/CravingEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { QueryResult } from "@/components/shell/QueryResult";
import { useCravingSnapshot } from "@/hooks/useCravingSnapshot";
import { useGoal } from "@/hooks/useRootState";

export default function EditCravingRoute() {
  const query = useCravingSnapshot(useLocalSearchParams<{ id: string }>().id);
  const goal = useGoal(query.data?.goalId ?? null);
  return (
    <QueryResult query={query}>
      {(craving) => (goal && craving ? <CravingEditor goal={goal} initialCraving={craving} /> : <NotFoundScreen />)}
    </QueryResult>
  );
}
