import { NoGoal } from "@/components/goals/NoGoal";
import { LogContent } from "@/components/log/LogContent";
import { TabScreen } from "@/components/shell/TabScreen";
import { useShownGoal } from "@/hooks/useRootState";
import { t } from "@/i18n";

export default function LogRoute() {
  const goal = useShownGoal();
  return (
    <TabScreen title={t("tabs.log")} isScrollable={!goal}>
      {goal ? <LogContent key={goal.id} goal={goal} /> : <NoGoal />}
    </TabScreen>
  );
}
