import CircleDashed from "lucide-react-native/icons/circle-dashed";

import { ListRow } from "@/components/ui/ListRow";
import { getBusiestBlocks, getTodayOutlook, type ReadyForecast } from "@/domain/forecast";
import { getDayNumber } from "@/domain/time";
import { useLocalNow } from "@/hooks/useClock";
import { useFormatters } from "@/hooks/useFormatters";
import { t } from "@/i18n";
import { formatPluralWeekday } from "@/i18n/formatters";

import { LEVEL_STYLES } from "./levelStyles";

export function OutlookRow({ forecast, onPress }: { forecast: ReadyForecast; onPress?: () => void }) {
  const { formatBlockRange } = useFormatters();
  const now = useLocalNow();
  const outlook = getTodayOutlook(forecast, now);
  const [first = "", second] = getBusiestBlocks(forecast).map(formatBlockRange);

  function getTitle(): string {
    if (outlook.blockIndex !== undefined) {
      const values = { level: t(`weather.levels.${outlook.level}`), hours: formatBlockRange(outlook.blockIndex) };
      return t(outlook.isCurrent ? "weather.currentBlock" : "weather.nextBlock", values);
    }
    if (outlook.level === "incomplete") return t("weather.incomplete");
    if (outlook.level === "calm") return t("weather.calmRest");
    return t("weather.unobserved", { weekdays: formatPluralWeekday(getDayNumber(now)) });
  }

  return (
    <ListRow
      icon={
        outlook.level === "unknown" || outlook.level === "incomplete" ? CircleDashed : LEVEL_STYLES[outlook.level].icon
      }
      title={getTitle()}
      detail={second ? t("weather.busiestTwo", { first, second }) : t("weather.busiestOne", { first })}
      onPress={onPress}
    />
  );
}
