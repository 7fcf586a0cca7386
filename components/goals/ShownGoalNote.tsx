import { Text } from "@/components/ui/Text";
import { useGoals, useShownGoal } from "@/hooks/useRootState";

/** Names the goal that a tab is about, once there is more than one. */
export function ShownGoalNote() {
  const goal = useShownGoal();
  if (useGoals().length < 2 || !goal) return null;
  return (
    <Text variant="detailStrong" color="inkSoft" numberOfLines={1}>
      {goal.label}
    </Text>
  );
}
