import { router } from "expo-router";
import Sailboat from "lucide-react-native/icons/sailboat";

import { SupportRow } from "@/components/support/SupportRow";
import { ListRow } from "@/components/ui/ListRow";
import { useRootState } from "@/hooks/useRootState";
import { useServices } from "@/hooks/useServices";
import { t } from "@/i18n";

import { SettingsSection } from "./SettingsSection";

export function AboutSettings() {
  const { appVersion } = useServices().device.getVersions();
  const entitlementState = useRootState((state) => state.entitlement?.state ?? "none");
  return (
    <SettingsSection title={t("settings.sections.about")} note={t("settings.version", { version: appVersion })}>
      <SupportRow />
      <ListRow
        icon={Sailboat}
        title={t("premium.title")}
        detail={t(`premium.states.${entitlementState}`)}
        onPress={() => router.navigate("/paywall")}
      />
    </SettingsSection>
  );
}
