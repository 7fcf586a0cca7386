import { memo, type ComponentType } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorRole } from "@/constants/colors";
import { RADIUS } from "@/constants/radii";
import { ICON_SIZE, MIN_SIZE } from "@/constants/sizes";
import { usePalette } from "@/hooks/usePalette";

export type IconSource = ComponentType<{ color: string; size: number; style: ViewStyle }>;

interface IconProps {
  source: IconSource;
  color?: ColorRole;
  size?: keyof typeof ICON_SIZE;
}

/** Decorative: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ source: Source, color = "brand", size = "md" }: IconProps) {
  const palette = usePalette();
  return <Source color={palette[color]} size={ICON_SIZE[size]} style={styles.icon} />;
});

export function IconTile({ source, color }: Omit<IconProps, "size">) {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette.wash }]}>
      <Icon source={source} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: {
    width: MIN_SIZE.target,
    height: MIN_SIZE.target,
    borderRadius: RADIUS.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
