import { MilestonesScreen } from "@/components/goals/MilestonesScreen";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useShownGoal } from "@/hooks/useRootState";

export default function MilestonesRoute() {
  const goal = useShownGoal();
  return goal ? <MilestonesScreen goal={goal} /> : <NotFoundScreen />;
}
