import { Text } from "@/components/ui/Text";
import { useIsPremium } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function GoalLimitNote() {
  if (useIsPremium()) return null;
  return (
    <Text variant="detail" color="inkSoft">
      {t("goals.limitNote")}
    </Text>
  );
}
