import { Segments } from "@/components/ui/Segments";
import { BREATHING_MINUTES, type BreathingMinutes } from "@/domain/breathing";
import { t } from "@/i18n";

export function LengthControl(props: { value: BreathingMinutes; onChange: (minutes: BreathingMinutes) => void }) {
  return (
    <Segments
      {...props}
      label={t("breathing.length")}
      options={BREATHING_MINUTES}
      getOptionLabel={(minutes) => t("breathing.minutes", { minutes })}
    />
  );
}
