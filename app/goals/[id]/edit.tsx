import { GoalEditor } from "@/components/goals/GoalEditor";
import { RouteGoal } from "@/components/goals/RouteGoal";

export default function EditGoalRoute() {
  return <RouteGoal>{(goal) => <GoalEditor goal={goal} />}</RouteGoal>;
}
