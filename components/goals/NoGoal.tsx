import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

export function NoGoal() {
  return (
    <EmptyState icon={Compass} title={t("goals.empty.title")} body={t("goals.empty.body")}>
      <Button label={t("goals.add")} variant="secondary" onPress={() => router.navigate("/goals/new")} />
      <Button label={t("goals.manage")} variant="link" onPress={() => router.navigate("/goals")} />
    </EmptyState>
  );
}
