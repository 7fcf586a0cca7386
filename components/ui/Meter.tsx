import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

export function Meter({ label, fraction }: { label: string; fraction: number }) {
  const palette = usePalette();
  const percent = Math.floor(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.wash }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.brand }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.sm, borderRadius: RADIUS.full, overflow: "hidden" } });
