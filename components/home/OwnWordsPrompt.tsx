import { router } from "expo-router";
import PenLine from "lucide-react-native/icons/pen-line";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SPACE } from "@/constants/spacing";
import { useActions } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function OwnWordsPrompt({ goalId }: { goalId: string }) {
  const { changeGoal, runWrite } = useActions();
  return (
    <Card style={styles.card}>
      <View style={styles.prompt}>
        <ListRow
          icon={PenLine}
          title={t("home.ownWordsPrompt.title")}
          detail={t("home.ownWordsPrompt.detail")}
          trailing={null}
          onPress={() => router.navigate(`/goals/${goalId}/words`)}
        />
      </View>
      <IconButton
        label={t("common.notNow")}
        icon={X}
        onPress={() => runWrite(() => changeGoal(goalId, { ownWordsPromptDismissed: true }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: SPACE.xs, gap: 0 },
  prompt: { flex: 1 },
});
