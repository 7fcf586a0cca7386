import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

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
  const baseStyle: TextStyle = {
    ...TEXT_VARIANTS[variant],
    color: palette[color],
    flexShrink: 1,
    textAlign: isCentered ? "center" : undefined,
    fontVariant: isNumeric ? ["tabular-nums"] : undefined,
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[baseStyle, style]} />;
}
