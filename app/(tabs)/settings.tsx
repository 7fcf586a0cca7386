import { AboutSettings } from "@/components/settings/AboutSettings";
import { DataSettings } from "@/components/settings/DataSettings";
import { GoalSettings } from "@/components/settings/GoalSettings";
import { PreferenceSettings } from "@/components/settings/PreferenceSettings";
import { TabScreen } from "@/components/shell/TabScreen";
import { t } from "@/i18n";

export default function SettingsRoute() {
  return (
    <TabScreen title={t("tabs.settings")}>
      <GoalSettings />
      <PreferenceSettings />
      <DataSettings />
      <AboutSettings />
    </TabScreen>
  );
}
