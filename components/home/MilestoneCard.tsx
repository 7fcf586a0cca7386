import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Meter } from "@/components/ui/Meter";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getAdjacentMilestones, type Milestone } from "@/domain/milestones";
import { t } from "@/i18n";
import { formatDuration } from "@/i18n/formatters";

export function MilestoneCard({ streakHours }: { streakHours: number }) {
  const { last, next } = getAdjacentMilestones(streakHours);
  const getName = (milestone: Milestone) => t(`milestones.names.${milestone.id}`);
  const caption = last ? t("milestones.lastReached", { name: getName(last) }) : t("milestones.title");
  const title = next ? t("milestones.next", { name: getName(next).toLowerCase() }) : t("milestones.allReached");
  const remainder = next ? t("milestones.toGo", { duration: formatDuration(next.hours - streakHours) }) : "";

  return (
    <Touchable
      aria-label={[...new Set([t("milestones.title"), caption, title, remainder])].join(". ")}
      onPress={() => router.navigate("/milestones")}
    >
      <Card>
        <Row isSpread>
          <Column gap="xs">
            <Text variant="detail" color="inkSoft">
              {caption}
            </Text>
            <Text variant="bodyStrong">{title}</Text>
          </Column>
          <Row gap="xs">
            <Text variant="detail" color="inkSoft" isNumeric>
              {remainder}
            </Text>
            <Icon source={ChevronRight} color="inkSoft" />
          </Row>
        </Row>
        {next && (
          <Meter label={t("milestones.progress", { name: getName(next) })} fraction={streakHours / next.hours} />
        )}
      </Card>
    </Touchable>
  );
}
