import { useWatch } from "react-hook-form";

import { StartField } from "@/components/goals/GoalFields";
import { Card } from "@/components/ui/Card";
import { Figures } from "@/components/ui/Figures";
import { Text } from "@/components/ui/Text";
import { getStreakHours } from "@/domain/streak";
import { useNow } from "@/hooks/useClock";
import type { GoalForm } from "@/hooks/useGoalForm";
import { t } from "@/i18n";
import { formatDuration } from "@/i18n/formatters";

export function StartStep({ form }: { form: GoalForm }) {
  const streakHours = getStreakHours(useWatch({ control: form.control, name: "startAt" }), useNow());
  return (
    <>
      <StartField form={form} />
      <Figures
        figures={[{ label: t("welcome.timeSoFar"), value: streakHours > 0 ? formatDuration(streakHours) : null }]}
      />
      <Card isTinted>
        <Text>{t("welcome.startHint")}</Text>
      </Card>
    </>
  );
}
