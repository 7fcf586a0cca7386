import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { QueryResult } from "@/components/shell/QueryResult";
import { Figures } from "@/components/ui/Figures";
import { Column, Spacer } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { WeatherSummary } from "@/components/weather/WeatherSummary";
import { SPACE } from "@/constants/spacing";
import type { GoalActivity } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import { getMoneySaved, getStreakHours } from "@/domain/streak";
import { useNow, useTodayNumber } from "@/hooks/useClock";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { useFormatters } from "@/hooks/useFormatters";
import { useActions } from "@/hooks/useRootState";
import { t } from "@/i18n";
import { formatDuration } from "@/i18n/formatters";

import { FollowUpCard } from "./FollowUpCard";
import { MilestoneCard } from "./MilestoneCard";
import { OwnWordsPrompt } from "./OwnWordsPrompt";

/** The streak is already far larger than body text at its maximum scale. */
const MAX_STREAK_FONT_SCALE = 1.1;

export function HomeContent({ goal }: { goal: Goal }) {
  const { loadFollowUpCraving, loadGoalActivity } = useActions();
  const now = useNow();
  const todayNumber = useTodayNumber();
  const streakHours = getStreakHours(goal.startAt, now);
  const query = useFocusedQuery(
    useCallback(
      () => Promise.all([loadGoalActivity(goal.id, todayNumber), loadFollowUpCraving(goal, now)]),
      [goal, loadFollowUpCraving, loadGoalActivity, now, todayNumber],
    ),
  );

  return (
    <QueryResult query={query}>
      {([activity, followUpCraving]) => (
        <>
          <Column>
            <StreakSummary goal={goal} activity={activity} streakHours={streakHours} />
            {followUpCraving && <FollowUpCard craving={followUpCraving} />}
            <MilestoneCard streakHours={streakHours} />
            <WeatherSummary goalId={goal.id} />
            {!goal.ownWordsPromptDismissed && !followUpCraving && <OwnWordsPrompt goalId={goal.id} />}
          </Column>
          <Spacer />
          <Text variant="detail" color="inkSoft" isCentered>
            {t("home.tagline")}
          </Text>
        </>
      )}
    </QueryResult>
  );
}

function StreakSummary({ goal, activity, streakHours }: { goal: Goal; activity: GoalActivity; streakHours: number }) {
  const { formatDateTime, formatMoney } = useFormatters();
  const moneySaved = getMoneySaved(goal, streakHours);
  return (
    <>
      <View accessible style={styles.streak}>
        <Text color="inkSoft" isCentered>
          {t(activity.hasGaveInDuringStreak ? "home.neutralStreakLabel" : `home.streakLabels.${goal.kind}`)}
        </Text>
        <Text variant="hero" maxFontSizeMultiplier={MAX_STREAK_FONT_SCALE} isCentered isNumeric>
          {formatDuration(streakHours)}
        </Text>
        <Text variant="detail" color="inkSoft" isCentered>
          {t("home.since", { dateTime: formatDateTime(goal.startAt) })}
        </Text>
      </View>
      <Figures
        figures={[
          { label: t("home.moneySaved"), value: moneySaved === null ? null : formatMoney(moneySaved, goal.currency) },
          { label: t("home.urgesResisted"), value: String(activity.resistedCount) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ streak: { paddingVertical: SPACE.md } });
