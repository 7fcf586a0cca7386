import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { RADIUS } from "@/constants/radii";
import { MIN_SIZE } from "@/constants/sizes";
import { SPACE } from "@/constants/spacing";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

import { Field } from "./Field";

export interface TextFieldProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  value: string;
  status?: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, status, hint, error, style, ...props }: TextFieldProps) {
  const palette = usePalette();
  const colors = {
    color: palette.ink,
    backgroundColor: palette.card,
    borderColor: error ? palette.danger : palette.outline,
  };
  return (
    <Field label={label} status={status} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.inkSoft}
        cursorColor={palette.brand}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, colors, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: MIN_SIZE.button,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  multiline: { minHeight: 80, textAlignVertical: "top" },
});
