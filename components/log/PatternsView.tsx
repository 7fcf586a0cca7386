import ChartColumn from "lucide-react-native/icons/chart-column";
import { useCallback, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { LockedFeature } from "@/components/premium/LockedFeature";
import { QueryResult } from "@/components/shell/QueryResult";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Figures } from "@/components/ui/Figures";
import { SectionHeading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Layout";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/spacing";
import { PATTERN_DAY_COUNTS, type PatternDayCount, type Patterns } from "@/domain/patterns";
import { useTodayNumber } from "@/hooks/useClock";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { useActions, useIsPremium } from "@/hooks/useRootState";
import { t } from "@/i18n";
import { formatTrigger } from "@/i18n/formatters";

import { DailyChart } from "./DailyChart";

export function PatternsView({ goalId }: { goalId: string }) {
  const isPremium = useIsPremium();
  const [dayCount, setDayCount] = useState<PatternDayCount>(7);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Segments
        label={t("patterns.period")}
        options={PATTERN_DAY_COUNTS}
        value={dayCount}
        getOptionLabel={(option) => t("patterns.days", { dayCount: option })}
        onChange={setDayCount}
      />
      {dayCount === 30 && !isPremium ? (
        <LockedFeature title={t("patterns.locked.title")} body={t("patterns.locked.body")} />
      ) : (
        <PatternsQuery goalId={goalId} dayCount={dayCount} />
      )}
    </ScrollView>
  );
}

function PatternsQuery({ goalId, dayCount }: { goalId: string; dayCount: PatternDayCount }) {
  const { loadPatterns } = useActions();
  const todayNumber = useTodayNumber();
  const query = useFocusedQuery(
    useCallback(() => loadPatterns(goalId, todayNumber, dayCount), [dayCount, goalId, loadPatterns, todayNumber]),
  );
  return <QueryResult query={query}>{(patterns) => <PatternCards patterns={patterns} />}</QueryResult>;
}

function PatternCards({ patterns }: { patterns: Patterns }) {
  const { days, cravingCount, resistedCount, decidedCount, resistedPercent, topTriggers } = patterns;
  if (cravingCount === 0)
    return <EmptyState icon={ChartColumn} title={t("patterns.empty.title")} body={t("patterns.empty.body")} />;

  const percentText =
    resistedPercent === null ? t("patterns.noPercent") : t("patterns.percent", { percent: resistedPercent });
  return (
    <>
      <Figures
        figures={[
          { label: t("patterns.cravings"), value: String(cravingCount) },
          {
            label: t("patterns.resisted"),
            value: resistedPercent === 0 ? null : percentText,
            detail: decidedCount > 0 ? t("patterns.resistedDetail", { resistedCount, decidedCount }) : undefined,
          },
        ]}
      />
      {resistedPercent === 0 && <Text color="inkSoft">{t("patterns.noneResisted")}</Text>}
      <DailyChart days={days} />
      <Card>
        <SectionHeading title={t("patterns.topTriggers")} />
        {topTriggers.length === 0 && <Text color="inkSoft">{t("patterns.noTriggers")}</Text>}
        {topTriggers.map(({ trigger, count }) => (
          <Row key={trigger} accessible isSpread>
            <Text>{formatTrigger(trigger)}</Text>
            <Text variant="bodyStrong" isNumeric>
              {count}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.md } });
