import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { BLOCK_INDEXES, FORECAST_LEVELS, type ForecastDay, type ForecastLevel } from "@/domain/forecast";
import { useFormatters } from "@/hooks/useFormatters";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";
import { formatPluralWeekday } from "@/i18n/formatters";

import { LEVEL_STYLES } from "./levelStyles";

/** A column cannot widen, and each cell's label gives its hours in full. */
const MAX_HEADER_FONT_SCALE = 1.3;

/** `days` starts today. `highlightedBlockIndex` is a block of that first day. */
export function ForecastGrid({ days, highlightedBlockIndex }: { days: ForecastDay[]; highlightedBlockIndex?: number }) {
  const { formatBlockHeader, formatWeekday } = useFormatters();

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row gap="xs" aria-hidden>
          <View style={styles.dayLabel} />
          <View style={styles.cells}>
            {BLOCK_INDEXES.map((blockIndex) => (
              <Text
                key={blockIndex}
                variant="footnote"
                color="inkSoft"
                isCentered
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.header}
              >
                {formatBlockHeader(blockIndex)}
              </Text>
            ))}
          </View>
        </Row>
        {days.map((day, index) => (
          <Row key={day.dayNumber} gap="xs">
            <Text aria-hidden variant="detailStrong" color="inkSoft" style={styles.dayLabel}>
              {index === 0 ? t("common.today") : formatWeekday(day.dayNumber)}
            </Text>
            <DayCells day={day} highlightedBlockIndex={index === 0 ? highlightedBlockIndex : undefined} />
          </Row>
        ))}
      </Column>
      <Row gap="lg" style={styles.legend}>
        {FORECAST_LEVELS.map((level) => (
          <Row key={level} gap="xs">
            <Icon source={LEVEL_STYLES[level].icon} color="inkSoft" size="sm" />
            <Text variant="detail" color="inkSoft">
              {t(`weather.levels.${level}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function DayCells({ day, highlightedBlockIndex }: { day: ForecastDay; highlightedBlockIndex?: number }) {
  const { formatBlockRange, formatLongWeekday } = useFormatters();
  const palette = usePalette();

  if (!day.levels) {
    const label = t("weather.unobserved", { weekdays: formatPluralWeekday(day.dayNumber) });
    return (
      <View accessible role="img" aria-label={label} style={styles.cells}>
        {BLOCK_INDEXES.map((blockIndex) => (
          <View key={blockIndex} style={[styles.cell, styles.unobserved, { borderColor: palette.outline }]} />
        ))}
      </View>
    );
  }

  const weekday = formatLongWeekday(day.dayNumber);
  const getCellLabel = (level: ForecastLevel, blockIndex: number) =>
    t("weather.cell", { day: weekday, hours: formatBlockRange(blockIndex), level: t(`weather.levels.${level}`) });

  return (
    <View style={styles.cells}>
      {day.levels.map((level, blockIndex) => {
        const { icon, background, foreground } = LEVEL_STYLES[level];
        const highlight = blockIndex === highlightedBlockIndex && [styles.highlighted, { outlineColor: palette.ink }];
        return (
          <View
            key={blockIndex}
            accessible
            role="img"
            aria-label={getCellLabel(level, blockIndex)}
            style={[styles.cell, { backgroundColor: palette[background] }, highlight]}
          >
            <Icon source={icon} color={foreground} size="sm" />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.md },
  // A label too wide to fit beside the cells takes its own line, and the cells below it keep their columns.
  dayLabel: { flexGrow: 1 },
  cells: { width: "83%", marginLeft: "auto", flexDirection: "row", gap: SPACE.xs },
  header: { flex: 1, minWidth: 0, marginHorizontal: -SPACE.xs / 2 },
  cell: { flex: 1, height: 44, borderRadius: RADIUS.sm, alignItems: "center", justifyContent: "center" },
  unobserved: { borderWidth: 1, borderStyle: "dashed" },
  highlighted: { outlineWidth: 2, outlineOffset: 1, outlineStyle: "solid" },
  legend: { justifyContent: "center" },
});
