import { ActivityIndicator, StyleSheet } from "react-native";

import { DURATION_MS } from "@/constants/durations";
import { useHasElapsed } from "@/hooks/useHasElapsed";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";

/** Appears only after a delay, so that a quick load does not flash. */
export function Spinner() {
  const palette = usePalette();
  if (!useHasElapsed(DURATION_MS.transition)) return null;
  return <ActivityIndicator accessibilityLabel={t("common.loading")} color={palette.brand} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
