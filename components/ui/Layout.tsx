import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/spacing";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = "md", style, ...props }: LayoutProps) {
  return <View {...props} style={[styles.column, { gap: SPACE[gap] }, style]} />;
}

/** Wraps its children onto further lines when large text needs the room. */
export function Row({ gap = "sm", isSpread, style, ...props }: LayoutProps & { isSpread?: boolean }) {
  return <View {...props} style={[styles.row, isSpread && styles.spread, { gap: SPACE[gap] }, style]} />;
}

export function Spacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  column: { maxWidth: "100%" },
  row: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  spacer: { flexGrow: 1, marginTop: -SPACE.lg },
});
