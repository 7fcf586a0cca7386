import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";

import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { useNow } from "@/hooks/useClock";
import { useFormatters } from "@/hooks/useFormatters";
import { useActions, useIsPremium, useRootState, useSetting } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function ReminderRow() {
  const { formatDateTime } = useFormatters();
  const { disableReminders, enableReminders, runWrite } = useActions();
  const isPremium = useIsPremium();
  const permission = useRootState((state) => state.notificationPermission);
  const reminderOn = useSetting("reminderOn");
  const now = useNow();
  const nextAt = useSetting("reminderTimes").find((at) => at > now);
  const title = t("reminders.title");

  if (!isPremium)
    return (
      <ListRow
        icon={Bell}
        title={title}
        detail={t("premium.lockedDetail")}
        onPress={() => router.navigate("/paywall")}
      />
    );

  const lacksPermission = permission === "denied" || permission === "blocked";

  function getDetail(): string {
    if (lacksPermission) return t(`reminders.${permission}`);
    if (!reminderOn) return t("reminders.detail");
    return nextAt ? t("reminders.next", { dateTime: formatDateTime(nextAt) }) : t("reminders.nonePlanned");
  }

  return (
    <SwitchRow
      icon={Bell}
      title={title}
      detail={getDetail()}
      value={reminderOn && !lacksPermission}
      onChange={(isOn) => runWrite(isOn ? enableReminders : disableReminders)}
    />
  );
}
