import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import type { Patterns } from "@/domain/patterns";
import { useFormatters } from "@/hooks/useFormatters";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";

const MAX_BAR_HEIGHT = 112;
const MAX_LABELED_BARS = 7;

export function DailyChart({ days }: Pick<Patterns, "days">) {
  const { formatDay } = useFormatters();
  const palette = usePalette();
  const maxCount = Math.max(...days.map((day) => day.count));
  const showsCounts = days.length <= MAX_LABELED_BARS;

  return (
    <Card>
      <SectionHeading title={t("patterns.perDay")} />
      <View style={[styles.bars, { gap: showsCounts ? SPACE.sm : 2 }]}>
        {days.map(({ dayNumber, count }) => (
          <View
            key={dayNumber}
            accessible
            role="img"
            aria-label={t("patterns.dayCount", { date: formatDay(dayNumber), total: count })}
            style={styles.day}
          >
            {showsCounts && (
              <Text variant="footnote" color="inkSoft" isCentered>
                {count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: (MAX_BAR_HEIGHT * count) / maxCount,
                  backgroundColor: count > 0 ? palette.brand : palette.line,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <Row isSpread aria-hidden>
        <Text variant="footnote" color="inkSoft">
          {days[0] && formatDay(days[0].dayNumber)}
        </Text>
        <Text variant="footnote" color="inkSoft">
          {t("common.today")}
        </Text>
      </Row>
      {!showsCounts && (
        <Text variant="detail" color="inkSoft">
          {t("patterns.peak", { total: maxCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end" },
  day: { flex: 1, gap: SPACE.xs },
  bar: { minHeight: SPACE.xs, borderRadius: RADIUS.sm },
});
