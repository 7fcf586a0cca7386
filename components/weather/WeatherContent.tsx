import CloudSun from "lucide-react-native/icons/cloud-sun";

import { QueryResult } from "@/components/shell/QueryResult";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { getForecastWeek, getTodayOutlook, type ReadyForecast } from "@/domain/forecast";
import { getDayNumber } from "@/domain/time";
import { useLocalNow } from "@/hooks/useClock";
import { useForecast } from "@/hooks/useForecast";
import { t } from "@/i18n";
import { formatForecastProgress, formatPluralWeekday } from "@/i18n/formatters";

import { ForecastGrid } from "./ForecastGrid";
import { OutlookRow } from "./OutlookRow";

export function WeatherContent({ goalId }: { goalId: string }) {
  return (
    <QueryResult query={useForecast(goalId)}>
      {(forecast) =>
        forecast.status === "ready" ? (
          <WeekForecast forecast={forecast} />
        ) : (
          <EmptyState
            icon={CloudSun}
            title={t("weather.insufficient")}
            body={formatForecastProgress(forecast.cravingCount)}
          />
        )
      }
    </QueryResult>
  );
}

function WeekForecast({ forecast }: { forecast: ReadyForecast }) {
  const now = useLocalNow();
  const days = getForecastWeek(forecast, getDayNumber(now));
  const unobservedWeekdays = days.filter((day) => !day.levels).map((day) => formatPluralWeekday(day.dayNumber));

  return (
    <>
      <ListCard>
        <OutlookRow forecast={forecast} />
      </ListCard>
      <ForecastGrid days={days} highlightedBlockIndex={getTodayOutlook(forecast, now).blockIndex} />
      <Text variant="detail" color="inkSoft">
        {unobservedWeekdays.length > 0 &&
          `${t("weather.unobservedNote", { weekdays: unobservedWeekdays.join(", ") })} `}
        {t("weather.explanation")}
      </Text>
    </>
  );
}
