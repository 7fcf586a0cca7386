import { View } from "react-native";

import { LockedFeature } from "@/components/premium/LockedFeature";
import { Text } from "@/components/ui/Text";
import type { ForecastLevel } from "@/domain/forecast";
import { useTodayNumber } from "@/hooks/useClock";
import { t } from "@/i18n";

import { ForecastGrid } from "./ForecastGrid";

const EXAMPLE_LEVELS: ForecastLevel[][] = [
  ["calm", "calm", "breezy", "calm", "calm", "calm", "breezy", "stormy"],
  ["calm", "calm", "breezy", "calm", "breezy", "calm", "stormy", "breezy"],
  ["breezy", "calm", "calm", "calm", "calm", "breezy", "stormy", "calm"],
];

export function WeatherPreview() {
  const todayNumber = useTodayNumber();
  return (
    <>
      <View aria-hidden>
        <ForecastGrid days={EXAMPLE_LEVELS.map((levels, offset) => ({ dayNumber: todayNumber + offset, levels }))} />
      </View>
      <Text variant="detail" color="inkSoft" isCentered>
        {t("weather.example")}
      </Text>
      <LockedFeature title={t("weather.locked.title")} body={t("weather.locked.body")} />
    </>
  );
}
