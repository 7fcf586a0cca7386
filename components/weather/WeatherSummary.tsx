import { router } from "expo-router";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Lock from "lucide-react-native/icons/lock";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useForecast } from "@/hooks/useForecast";
import { useIsPremium } from "@/hooks/useRootState";
import { t } from "@/i18n";
import { formatForecastProgress } from "@/i18n/formatters";

import { OutlookRow } from "./OutlookRow";

const openWeather = () => router.navigate("/weather");

export function WeatherSummary({ goalId }: { goalId: string }) {
  const isPremium = useIsPremium();
  return (
    <ListCard>
      {isPremium ? (
        <ForecastRow goalId={goalId} />
      ) : (
        <ListRow icon={Lock} title={t("weather.title")} detail={t("premium.lockedDetail")} onPress={openWeather} />
      )}
    </ListCard>
  );
}

function ForecastRow({ goalId }: { goalId: string }) {
  const { data: forecast } = useForecast(goalId);
  if (forecast?.status === "ready") return <OutlookRow forecast={forecast} onPress={openWeather} />;

  const detail = forecast && formatForecastProgress(forecast.cravingCount);
  return <ListRow icon={CloudSun} title={t("weather.title")} detail={detail} onPress={openWeather} />;
}
