import Vibrate from "lucide-react-native/icons/vibrate";

import { LengthControl } from "@/components/breathing/LengthControl";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { Segments } from "@/components/ui/Segments";
import { APPEARANCES, type Settings } from "@/domain/settings";
import { useActions, useSetting } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { SettingsSection } from "./SettingsSection";

export function PreferenceSettings() {
  const { runWrite, updateSettings } = useActions();
  const breathingMinutes = useSetting("breathingMinutes");
  const hapticsOn = useSetting("hapticsOn");
  const appearance = useSetting("appearance");
  const saveSettings = (changes: Partial<Settings>) => runWrite(() => updateSettings(changes));

  return (
    <SettingsSection title={t("settings.sections.preferences")}>
      <ListRow title={t("breathing.length")}>
        <LengthControl value={breathingMinutes} onChange={(value) => saveSettings({ breathingMinutes: value })} />
      </ListRow>
      <SwitchRow
        icon={Vibrate}
        title={t("settings.haptics")}
        detail={t("settings.hapticsDetail")}
        value={hapticsOn}
        onChange={(value) => saveSettings({ hapticsOn: value })}
      />
      <ListRow title={t("settings.appearance")}>
        <Segments
          label={t("settings.appearance")}
          options={APPEARANCES}
          value={appearance}
          getOptionLabel={(option) => t(`settings.appearances.${option}`)}
          onChange={(value) => saveSettings({ appearance: value })}
        />
      </ListRow>
    </SettingsSection>
  );
}
