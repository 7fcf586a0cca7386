import { router } from "expo-router";
import X from "lucide-react-native/icons/x";

import { Button, IconButton } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import type { Craving, Outcome } from "@/domain/craving";
import { useFormatters } from "@/hooks/useFormatters";
import { useActions } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function FollowUpCard({ craving }: { craving: Craving }) {
  const { formatTime } = useFormatters();
  const { changeGoal, runWrite, saveCraving } = useActions();

  const dismissQuestion = () => changeGoal(craving.goalId, { followUpDismissedAt: craving.createdAt });

  async function answerQuestion(outcome: Outcome): Promise<void> {
    await saveCraving({ ...craving, outcome });
    router.navigate({ pathname: "/urge", params: { cravingId: craving.id } });
  }

  return (
    <ListCard>
      <ListRow
        title={t("home.followUp.title")}
        detail={t("home.followUp.detail", { time: formatTime(craving) })}
        trailing={<IconButton label={t("home.followUp.dismiss")} icon={X} onPress={() => runWrite(dismissQuestion)} />}
      >
        <Row>
          {(["resisted", "gave_in"] as const).map((outcome) => (
            <Button
              key={outcome}
              label={t(`craving.outcomes.${outcome}`)}
              variant="quiet"
              size="pill"
              isPaired
              onPress={() => runWrite(() => answerQuestion(outcome))}
            />
          ))}
        </Row>
      </ListRow>
    </ListCard>
  );
}
