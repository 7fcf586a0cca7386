import { DraftsScreen } from "@/components/log/DraftsScreen";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useShownGoal } from "@/hooks/useRootState";

export default function DraftsRoute() {
  const goal = useShownGoal();
  return goal ? <DraftsScreen goalId={goal.id} /> : <NotFoundScreen />;
}
