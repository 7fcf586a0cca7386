import { router } from "expo-router";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Lock from "lucide-react-native/icons/lock";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { MIN_FORECAST_CRAVINGS } from "@/domain/forecast";
import { useForecast } from "@/hooks/useForecast";
import { useIsPremium } from "@/hooks/useRootState";
import { t } from "@/i18n";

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

  const detail =
    forecast && t("weather.insufficientCount", { total: forecast.cravingCount, required: MIN_FORECAST_CRAVINGS });
  return <ListRow icon={CloudSun} title={t("weather.title")} detail={detail} onPress={openWeather} />;
}
