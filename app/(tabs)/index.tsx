import { router } from "expo-router";
import Waves from "lucide-react-native/icons/waves-horizontal";

import { GoalSwitcher } from "@/components/goals/GoalSwitcher";
import { NoGoal } from "@/components/goals/NoGoal";
import { HomeContent } from "@/components/home/HomeContent";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { useShownGoal } from "@/hooks/useRootState";
import { t } from "@/i18n";

export default function HomeRoute() {
  const goal = useShownGoal();
  return (
    <TabScreen
      hasGradient
      title={goal ? <GoalSwitcher shownGoal={goal} /> : t("common.appName")}
      footer={<Button label={t("urge.start")} icon={Waves} size="large" onPress={() => router.navigate("/urge")} />}
    >
      {goal ? <HomeContent key={goal.id} goal={goal} /> : <NoGoal />}
    </TabScreen>
  );
}
