import { GoalEditor } from "@/components/goals/GoalEditor";
import { RouteGoal } from "@/components/goals/RouteGoal";

export default function OwnWordsRoute() {
  return <RouteGoal>{(goal) => <GoalEditor goal={goal} isOwnWordsOnly />}</RouteGoal>;
}
