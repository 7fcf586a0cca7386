import { useLocalSearchParams } from "expo-router";

import { CravingEditor } from "@/components/log/CravingEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { StackScreen } from "@/components/shell/StackScreen";
import { Notice } from "@/components/ui/Notice";
import { useCravingSnapshot } from "@/hooks/useCravingSnapshot";
import { useGoal } from "@/hooks/useRootState";
import { t } from "@/i18n";

export default function EditCravingRoute() {
  const query = useCravingSnapshot(useLocalSearchParams<{ id: string }>().id);
  const goal = useGoal(query.data?.goalId ?? null);
  if (query.data === null) return <NotFoundScreen />;
  if (goal && query.data) return <CravingEditor goal={goal} initialCraving={query.data} />;
  return (
    query.hasError && (
      <StackScreen title={t("log.edit")}>
        <Notice message={t("problems.read.title")} onRetry={query.reload} />
      </StackScreen>
    )
  );
}
