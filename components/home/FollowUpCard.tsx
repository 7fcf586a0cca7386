import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/spacing";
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
    <Card>
      <View style={styles.question}>
        <Text variant="bodyStrong">{t("home.followUp.title")}</Text>
        <Text variant="detail" color="inkSoft">
          {t("home.followUp.detail", { time: formatTime(craving) })}
        </Text>
      </View>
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
      <IconButton
        label={t("home.followUp.dismiss")}
        icon={X}
        onPress={() => runWrite(dismissQuestion)}
        style={styles.dismissButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { paddingRight: SPACE.xxl },
  dismissButton: { position: "absolute", top: SPACE.xs, right: SPACE.xs },
});
