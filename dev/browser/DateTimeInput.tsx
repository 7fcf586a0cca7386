import dayjs from "dayjs";

import { PALETTES } from "@/constants/colors";
import { RADIUS } from "@/constants/radii";
import { MIN_SIZE } from "@/constants/sizes";
import { SPACE } from "@/constants/spacing";
import { TEXT_VARIANTS } from "@/constants/typography";
import type { DateTimeInputProps } from "@/services/DateTimeInput";

export function DateTimeInput({ mode, label, value, onChange, colorScheme }: DateTimeInputProps) {
  const palette = PALETTES[colorScheme];
  const parts = { date: dayjs(value).format("YYYY-MM-DD"), time: dayjs(value).format("HH:mm") };

  function handleChange(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const newParts = { ...parts, [mode]: input.value };
    onChange(new Date(`${newParts.date}T${newParts.time}`).getTime());
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={mode === "date" ? "1900-01-01" : undefined}
      max={mode === "date" ? "9999-12-31" : undefined}
      // Uncontrolled, so that a half-typed value stays until the field loses focus.
      defaultValue={parts[mode]}
      onChange={(event) => handleChange(event.target)}
      onBlur={(event) => (event.target.value = parts[mode])}
      style={{
        flex: "1 1 auto",
        minWidth: 0,
        minHeight: MIN_SIZE.button,
        boxSizing: "border-box",
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${palette.outline}`,
        borderRadius: RADIUS.md,
        background: palette.card,
        color: palette.ink,
        fontFamily: TEXT_VARIANTS.body.fontFamily,
        fontSize: TEXT_VARIANTS.body.fontSize,
      }}
    />
  );
}
