import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Layout";
import { snapPickedTime } from "@/domain/pickerTime";
import { toLocalInstant } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { useActiveColorScheme, usePalette } from "@/hooks/usePalette";
import { useLocale } from "@/hooks/useRootState";
import { useServices } from "@/hooks/useServices";
import { t } from "@/i18n";

interface DateTimeFieldProps {
  label: string;
  value: number;
  /** The earliest valid time, if any. Picking its minute gives exactly this time. */
  minimum?: number;
  error?: string;
  onChange: (value: number) => void;
}

export function DateTimeField({ label, value, minimum, error, onChange }: DateTimeFieldProps) {
  const { DateTimeInput } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const locale = useLocale();
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const texts = { date: formatDate(value), time: formatTime(toLocalInstant(value, locale.timeZone)) };

  return (
    <Field label={label} error={error}>
      <Row>
        {(["date", "time"] as const).map((mode) => (
          <DateTimeInput
            key={mode}
            mode={mode}
            label={t(`common.${mode}`)}
            value={value}
            onChange={(pickedAt) => onChange(snapPickedTime(pickedAt, [value, minimum ?? value]))}
            locale={locale}
            colorScheme={colorScheme}
            accentColor={palette.brand}
            renderButton={(openDialog) => (
              <Button
                label={texts[mode]}
                aria-label={`${t(`common.${mode}`)}, ${texts[mode]}`}
                variant="secondary"
                isPaired
                onPress={openDialog}
              />
            )}
          />
        ))}
      </Row>
    </Field>
  );
}
