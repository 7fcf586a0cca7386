import { ResetStreakScreen } from "@/components/goals/ResetStreakScreen";
import { RouteGoal } from "@/components/goals/RouteGoal";

export default function ResetStreakRoute() {
  return <RouteGoal>{(goal) => <ResetStreakScreen goal={goal} />}</RouteGoal>;
}
