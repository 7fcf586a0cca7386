import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

import { FormScrollView } from "./FormScrollView";

export interface ScreenProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Stays in view, above the keyboard. Keep it to one button so that large text leaves room for the content. */
  footer?: ReactNode;
  hasGradient?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** False when `children` holds a list that scrolls by itself. */
  isScrollable?: boolean;
}

export function Screen({ header, children, footer, hasGradient, isTab, isScrollable = true }: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <View style={[styles.fill, padding, { backgroundColor: palette.canvas }]}>
      {hasGradient && <LinearGradient colors={[palette.wash, palette.canvas]} style={styles.gradient} />}
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>{header}</View>
        {isScrollable ? (
          <FormScrollView style={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: "40%" },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.md },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg, gap: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg, gap: SPACE.sm },
});
