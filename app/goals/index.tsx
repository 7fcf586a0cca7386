import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { GoalCard } from "@/components/goals/GoalCard";
import { GoalLimitNote } from "@/components/goals/GoalLimitNote";
import { StackScreen } from "@/components/shell/StackScreen";
import { Button } from "@/components/ui/Button";
import { useGoals } from "@/hooks/useRootState";
import { t } from "@/i18n";

export default function GoalsRoute() {
  const goals = useGoals();
  return (
    <StackScreen
      title={t("goals.title")}
      footer={<Button label={t("goals.add")} icon={Plus} onPress={() => router.navigate("/goals/new")} />}
    >
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      <GoalLimitNote />
    </StackScreen>
  );
}
