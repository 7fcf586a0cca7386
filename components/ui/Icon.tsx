import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import type { ColorRole } from "@/constants/colors";
import { RADIUS } from "@/constants/radii";
import { ICON_SIZE, MIN_SIZE } from "@/constants/sizes";
import { usePalette } from "@/hooks/usePalette";

interface IconProps {
  source: LucideIcon;
  color?: ColorRole;
  size?: keyof typeof ICON_SIZE;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ source: Source, color = "brand", size = "md" }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Source color={palette[color]} size={ICON_SIZE[size]} />
    </View>
  );
}

export function IconTile({ source, color }: Omit<IconProps, "size">) {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette.wash }]}>
      <Icon source={source} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: MIN_SIZE.target,
    height: MIN_SIZE.target,
    borderRadius: RADIUS.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
