import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { Goal } from "@/domain/goal";
import { getStreakHours } from "@/domain/streak";
import { useNow } from "@/hooks/useClock";
import { useActions, useIsPremium, useLatestSlip, useSetting } from "@/hooks/useRootState";
import { useSlipFeedback } from "@/hooks/useSlipFeedback";
import { t } from "@/i18n";
import { formatDuration } from "@/i18n/formatters";

export function GoalCard({ goal }: { goal: Goal }) {
  const { changeGoal, runWrite } = useActions();
  const streak = formatDuration(getStreakHours(goal.startAt, useNow()));
  const activity = t(goal.active ? "goals.status.active" : "goals.status.inactive");

  return (
    <Card role="group" aria-label={goal.label}>
      <Text role="heading" aria-level={2} variant="subhead">
        {goal.label}
      </Text>
      <Text variant="detail" color="inkSoft">
        {goal.archived ? t("goals.status.archived") : `${activity} · ${streak}`}
      </Text>
      <Row>
        {goal.archived ? (
          <ActionButton
            label={t("goals.unarchive")}
            onPress={() => runWrite(() => changeGoal(goal.id, { archived: false, active: true }))}
          />
        ) : (
          <GoalActions goal={goal} />
        )}
      </Row>
    </Card>
  );
}

function GoalActions({ goal }: { goal: Goal }) {
  const { changeGoal, runWrite, showGoal } = useActions();
  const { offerUndo } = useSlipFeedback();
  const latestSlip = useLatestSlip(goal.id);
  const isPremium = useIsPremium();
  const isShown = useSetting("shownGoalId") === goal.id;
  const toggleActive = () => (isPremium ? changeGoal(goal.id, { active: !goal.active }) : showGoal(goal.id));

  return (
    <>
      <ActionButton label={t("goals.edit")} onPress={() => router.navigate(`/goals/${goal.id}/edit`)} />
      <ActionButton label={t("slip.reset")} onPress={() => router.navigate(`/goals/${goal.id}/reset`)} />
      {latestSlip && <ActionButton label={t("slip.undo")} onPress={() => offerUndo(latestSlip)} />}
      {!isShown && (
        <ActionButton
          label={t(goal.active ? "goals.deactivate" : "goals.activate")}
          onPress={() => runWrite(toggleActive)}
        />
      )}
      <ActionButton
        label={t("goals.archive")}
        onPress={() => runWrite(() => changeGoal(goal.id, { archived: true }))}
      />
    </>
  );
}

function ActionButton(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="quiet" size="pill" isPaired />;
}
