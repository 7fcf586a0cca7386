import { Text } from "@/components/ui/Text";
import { useIsPremium } from "@/hooks/useRootState";
import { useTranslation } from "@/i18n";

export function GoalLimitNote() {
  const { t } = useTranslation();
  if (useIsPremium()) return null;
  return (
    <Text variant="detail" color="inkSoft">
      {t("goals.limitNote")}
    </Text>
  );
}
