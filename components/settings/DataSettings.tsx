import { router } from "expo-router";
import Bug from "lucide-react-native/icons/bug";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";

import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { useCanExport } from "@/hooks/useCanExport";
import { useActions, useSetting } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { SettingsSection } from "./SettingsSection";

export function DataSettings() {
  const { confirmDeletion, deleteAllData, runWrite, setCrashReportsOn, shareCrashReports } = useActions();
  const crashReportsOn = useSetting("crashReportsOn");
  const canExport = useCanExport();

  return (
    <SettingsSection title={t("settings.sections.data")} note={t("settings.backupNote")}>
      <ListRow
        icon={Share}
        title={t("backup.export")}
        detail={canExport ? undefined : t("premium.lockedDetail")}
        onPress={() => router.navigate("/export")}
      />
      <SwitchRow
        icon={Bug}
        title={t("settings.crashReports")}
        detail={t("settings.crashReportsDetail")}
        value={crashReportsOn}
        onChange={(isOn) => runWrite(() => setCrashReportsOn(isOn))}
      />
      {crashReportsOn && (
        <ListRow icon={FileText} title={t("settings.shareCrashReports")} onPress={() => runWrite(shareCrashReports)} />
      )}
      <ListRow
        icon={Trash}
        title={t("settings.deleteAll")}
        isDestructive
        trailing={null}
        onPress={() => confirmDeletion(t("settings.confirmDeleteAll", { returnObjects: true }), deleteAllData)}
      />
    </SettingsSection>
  );
}
