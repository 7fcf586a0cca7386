import { ActivityIndicator, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import { useTranslation } from "@/i18n";

export function Spinner() {
  const { t } = useTranslation();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t("common.loading")} color={palette.brand} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
