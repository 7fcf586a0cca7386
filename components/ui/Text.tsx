import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorRole } from "@/constants/colors";
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change. */
  isNumeric?: boolean;
}

export function Text({ variant = "body", color = "ink", isCentered, isNumeric, style, ...props }: TextProps) {
  const palette = usePalette();
  const textStyle = [styles.text, styles[variant], isCentered && styles.centered, isNumeric && styles.numeric];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textStyle, { color: palette[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  numeric: { fontVariant: ["tabular-nums"] },
});
