import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, type ViewProps } from "react-native";

import { DURATION_MS } from "@/constants/durations";
import { useHasElapsed } from "@/hooks/useHasElapsed";

const INITIAL_OPACITY = 0.3;

/** Fades a step in and ignores touches meanwhile, so the second half of a double tap cannot press its controls. */
export function StepTransition({ style = styles.fill, children }: Pick<ViewProps, "style" | "children">) {
  const [opacity] = useState(() => new Animated.Value(INITIAL_OPACITY));
  const isEntering = !useHasElapsed(DURATION_MS.transition);

  useEffect(() => {
    const duration = DURATION_MS.transition;
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: Platform.OS !== "web" }).start();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }, isEntering && styles.entering]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  entering: { pointerEvents: "none" },
});
