import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Clears the tab bar and the urge button. */
const BOTTOM_OFFSET = 160;

interface ToastProps {
  message: string;
  actionLabel?: string;
  onAction: () => void;
}

/** Touches pass through everything but the action. */
export function Toast({ message, actionLabel, onAction }: ToastProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: palette.ink }]}>
      <View style={styles.message}>
        <Text variant="detailStrong" color="canvas">
          {message}
        </Text>
      </View>
      {actionLabel ? (
        <Touchable onPress={onAction}>
          <Text variant="detailStrong" color="canvas" isCentered style={styles.action}>
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    borderRadius: RADIUS.lg,
    paddingHorizontal: SPACE.lg,
    pointerEvents: "box-none",
  },
  message: { flex: 1, paddingVertical: SPACE.md, pointerEvents: "none" },
  action: { textDecorationLine: "underline" },
});
