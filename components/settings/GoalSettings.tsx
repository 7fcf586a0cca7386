import { router } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import Compass from "lucide-react-native/icons/compass";

import { ListRow } from "@/components/ui/ListRow";
import { useCurrency } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { ReminderRow } from "./ReminderRow";
import { SettingsSection } from "./SettingsSection";

export function GoalSettings() {
  const currency = useCurrency();
  return (
    <SettingsSection title={t("settings.sections.goals")}>
      <ListRow
        icon={Compass}
        title={t("goals.title")}
        detail={t("settings.goalsDetail")}
        onPress={() => router.navigate("/goals")}
      />
      <ListRow
        icon={Coins}
        title={t("currency.title")}
        detail={currency}
        onPress={() => router.navigate("/currency")}
      />
      <ReminderRow />
    </SettingsSection>
  );
}
