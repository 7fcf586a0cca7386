import { StyleSheet } from "react-native";

import type { ColorRole } from "@/constants/colors";
import { RADIUS } from "@/constants/radii";
import { MIN_SIZE } from "@/constants/sizes";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Variant = "primary" | "secondary" | "quiet" | "link" | "danger";

const COLORS: Record<Variant, { text: ColorRole; background?: ColorRole; border?: ColorRole }> = {
  primary: { text: "onBrand", background: "brand" },
  secondary: { text: "ink", background: "card", border: "outline" },
  quiet: { text: "brand", background: "card", border: "line" },
  link: { text: "brand" },
  danger: { text: "danger", background: "card", border: "danger" },
};

const TEXT_VARIANT_BY_SIZE = {
  small: "detailStrong",
  pill: "bodyStrong",
  medium: "bodyStrong",
  large: "subhead",
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconSource;
  variant?: Variant;
  size?: keyof typeof TEXT_VARIANT_BY_SIZE;
  /** Shares a Row equally with one other button. */
  isPaired?: boolean;
}

export function Button({ label, icon, variant = "primary", size = "medium", isPaired, style, ...props }: ButtonProps) {
  const palette = usePalette();
  const { text, background, border } = COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        styles[size],
        isPaired && styles.paired,
        background && { backgroundColor: palette[background] },
        border && { borderWidth: 1, borderColor: palette[border] },
        style,
      ]}
    >
      {icon && <Icon source={icon} color={text} size={size === "large" ? "lg" : "md"} />}
      <Text variant={TEXT_VARIANT_BY_SIZE[size]} color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon: IconSource;
  color?: ColorRole;
}

export function IconButton({ label, icon, color = "inkSoft", style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon source={icon} color={color} size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingVertical: SPACE.xs },
  small: { borderRadius: RADIUS.sm },
  pill: { borderRadius: RADIUS.xl, paddingHorizontal: SPACE.lg },
  medium: { minHeight: MIN_SIZE.button, borderRadius: RADIUS.lg, paddingHorizontal: SPACE.md },
  large: { minHeight: MIN_SIZE.largeButton, borderRadius: RADIUS.xl, paddingHorizontal: SPACE.md },
  paired: { flexGrow: 1, minWidth: "48%" },
});
