import { NoGoal } from "@/components/goals/NoGoal";
import { ShownGoalNote } from "@/components/goals/ShownGoalNote";
import { TabScreen } from "@/components/shell/TabScreen";
import { WeatherContent } from "@/components/weather/WeatherContent";
import { WeatherPreview } from "@/components/weather/WeatherPreview";
import { useIsPremium, useShownGoal } from "@/hooks/useRootState";
import { t } from "@/i18n";

export default function WeatherRoute() {
  const goal = useShownGoal();
  const isPremium = useIsPremium();
  const unlockedContent = goal ? <WeatherContent key={goal.id} goalId={goal.id} /> : <NoGoal />;
  return (
    <TabScreen title={t("tabs.weather")}>
      {isPremium && <ShownGoalNote />}
      {isPremium ? unlockedContent : <WeatherPreview />}
    </TabScreen>
  );
}
