import { AboutSettings } from "@/components/settings/AboutSettings";
import { DataSettings } from "@/components/settings/DataSettings";
import { GoalSettings } from "@/components/settings/GoalSettings";
import { PreferenceSettings } from "@/components/settings/PreferenceSettings";
import { TabScreen } from "@/components/shell/TabScreen";
import { useTranslation } from "@/i18n";

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.settings")}>
      <GoalSettings />
      <PreferenceSettings />
      <DataSettings />
      <AboutSettings />
    </TabScreen>
  );
}
