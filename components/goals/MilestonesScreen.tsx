import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { useCallback } from "react";

import { QueryResult } from "@/components/shell/QueryResult";
import { StackScreen } from "@/components/shell/StackScreen";
import { ListCard } from "@/components/ui/Card";
import { Figures } from "@/components/ui/Figures";
import { ListRow } from "@/components/ui/ListRow";
import { Meter } from "@/components/ui/Meter";
import { Text } from "@/components/ui/Text";
import type { Goal } from "@/domain/goal";
import { getMilestoneHits, MILESTONES, type Milestone, type MilestoneHit } from "@/domain/milestones";
import type { Slip } from "@/domain/slip";
import { getStreakHours, getUnitsAvoided, summarizeStreaks } from "@/domain/streak";
import { useNow } from "@/hooks/useClock";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { useFormatters } from "@/hooks/useFormatters";
import { useActions } from "@/hooks/useRootState";
import { t } from "@/i18n";
import { formatDuration } from "@/i18n/formatters";

export function MilestonesScreen({ goal }: { goal: Goal }) {
  const { loadStreakHistory } = useActions();
  const query = useFocusedQuery(useCallback(() => loadStreakHistory(goal.id), [goal.id, loadStreakHistory]));

  return (
    <StackScreen title={t("milestones.title")} body={goal.label}>
      <QueryResult query={query}>
        {({ slips, hits }) => (
          <>
            <StreakTotals goal={goal} slips={slips} />
            <ListCard>
              {MILESTONES.map((milestone) => (
                <MilestoneRow key={milestone.id} goal={goal} milestone={milestone} hits={hits} />
              ))}
            </ListCard>
          </>
        )}
      </QueryResult>
    </StackScreen>
  );
}

function StreakTotals({ goal, slips }: { goal: Goal; slips: Slip[] }) {
  const { formatMoney } = useFormatters();
  const now = useNow();
  const { longestHours, totalSaved } = summarizeStreaks(goal, slips, now);
  const unitsAvoided = getUnitsAvoided(goal, getStreakHours(goal.startAt, now));
  const hasSlips = slips.length > 0;

  return (
    <Figures
      figures={[
        { label: t("milestones.longestRun"), value: hasSlips ? formatDuration(longestHours) : null },
        {
          label: t("milestones.savedInAll"),
          value: hasSlips && totalSaved !== null ? formatMoney(totalSaved, goal.currency) : null,
        },
        {
          label: t(goal.kind === "smoking" ? "milestones.cigarettesAvoided" : "milestones.unitsAvoided"),
          value: unitsAvoided?.toString() ?? null,
        },
      ]}
    />
  );
}

function MilestoneRow({ goal, milestone, hits }: { goal: Goal; milestone: Milestone; hits: MilestoneHit[] }) {
  const { formatDate } = useFormatters();
  const now = useNow();
  const streakHours = getStreakHours(goal.startAt, now);
  const name = t(`milestones.names.${milestone.id}`);
  const isThisMilestone = (hit: MilestoneHit) => hit.milestoneId === milestone.id;
  const currentHit = getMilestoneHits(goal.id, goal.startAt, now).find(isThisMilestone);
  const earlierHits = hits.filter((hit) => isThisMilestone(hit) && hit.streakStartAt !== goal.startAt);
  const lastEarlierHit = earlierHits.at(-1);
  const detail = currentHit
    ? t("milestones.reachedOn", { date: formatDate(currentHit.reachedAt) })
    : t("milestones.toGo", { duration: formatDuration(milestone.hours - streakHours) });

  return (
    <ListRow icon={currentHit || lastEarlierHit ? CircleCheck : CircleDashed} title={name} detail={detail}>
      {!currentHit && <Meter label={t("milestones.progress", { name })} fraction={streakHours / milestone.hours} />}
      {lastEarlierHit && (
        <Text variant="detail" color="brand">
          {t("milestones.reachedEarlier", { count: earlierHits.length, date: formatDate(lastEarlierHit.reachedAt) })}
        </Text>
      )}
    </ListRow>
  );
}
