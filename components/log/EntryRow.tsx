import { router } from "expo-router";
import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/Heading";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import type { Craving } from "@/domain/craving";
import type { LogRow } from "@/domain/logEntries";
import type { Slip } from "@/domain/slip";
import { useTodayNumber } from "@/hooks/useClock";
import { useFormatters } from "@/hooks/useFormatters";
import { usePalette } from "@/hooks/usePalette";
import { useLatestSlip } from "@/hooks/useRootState";
import { useSlipFeedback } from "@/hooks/useSlipFeedback";
import { t } from "@/i18n";
import { formatTrigger } from "@/i18n/formatters";

export function DayHeader({ dayNumber }: { dayNumber: number }) {
  const { formatDay } = useFormatters();
  const daysAgo = useTodayNumber() - dayNumber;
  const title = [t("common.today"), t("common.yesterday")][daysAgo] ?? formatDay(dayNumber);
  return (
    <View style={styles.dayHeader}>
      <SectionHeading title={title} />
    </View>
  );
}

/** Draws its own part of the day's card, since the list renders rows one by one. */
export function EntryRow({ row }: { row: Extract<LogRow, { type: "entry" }> }) {
  const palette = usePalette();
  const { entry, isFirstOfDay, isLastOfDay } = row;
  const colors = { backgroundColor: palette.card, borderColor: palette.line };
  return (
    <View style={[styles.cardPart, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom, colors]}>
      {entry.type === "craving" ? <CravingEntry craving={entry} /> : <SlipEntry slip={entry} />}
      {!isLastOfDay && <Divider isInset />}
    </View>
  );
}

function CravingEntry({ craving }: { craving: Craving }) {
  const { formatTime } = useFormatters();
  const palette = usePalette();
  const intensity = t(`craving.intensities.${craving.intensity}`);
  const triggers = craving.triggers.map(formatTrigger).join(", ");

  return (
    <Touchable
      accessibilityHint={t("log.edit")}
      onPress={() => router.navigate(`/cravings/${craving.id}`)}
      style={styles.entry}
    >
      <Row isSpread>
        <Text variant="bodyStrong">{formatTime(craving)}</Text>
        <Text variant="detailStrong" style={[styles.badge, { backgroundColor: palette.wash }]}>
          {t(`craving.outcomes.${craving.outcome}`)}
        </Text>
      </Row>
      <Text variant="detail" color="inkSoft">
        {triggers ? `${intensity} · ${triggers}` : intensity}
      </Text>
      {craving.note ? (
        <Text variant="detail" numberOfLines={2}>
          {craving.note}
        </Text>
      ) : null}
    </Touchable>
  );
}

function SlipEntry({ slip }: { slip: Slip }) {
  const { formatTime } = useFormatters();
  const { offerUndo } = useSlipFeedback();
  const isLatest = useLatestSlip(slip.goalId)?.id === slip.id;

  return (
    <View style={styles.entry}>
      <Row isSpread>
        <Row>
          <Icon source={Sunrise} />
          <Text variant="bodyStrong" color="brand">
            {t("slip.title")}
          </Text>
          <Text variant="detail" color="inkSoft">
            {formatTime(slip)}
          </Text>
        </Row>
        {isLatest && (
          <Button
            label={t("common.undo")}
            aria-label={t("slip.undo")}
            variant="link"
            size="small"
            onPress={() => offerUndo(slip)}
          />
        )}
      </Row>
      {slip.note ? <Text variant="detail">{slip.note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  cardPart: { borderLeftWidth: 1, borderRightWidth: 1 },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  cardBottom: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  entry: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  badge: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.lg, overflow: "hidden" },
});
