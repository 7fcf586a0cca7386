import type { BottomTabBarProps } from "expo-router/js-tabs";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import House from "lucide-react-native/icons/house";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Settings from "lucide-react-native/icons/settings";
import { Platform, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";

const TABS = [
  { name: "index", icon: House },
  { name: "log", icon: NotebookText },
  { name: "weather", icon: CloudSun },
  { name: "settings", icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const barStyle = { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: insets.bottom };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "brand" : "inkSoft";
        return (
          <Touchable
            key={name}
            // iOS has no accessibility trait for a tab.
            role={Platform.OS === "ios" ? "button" : "tab"}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? palette.wash : palette.card }]}>
              <Icon source={icon} color={color} size="lg" />
            </View>
            <Text variant="footnote" color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: "center", paddingVertical: SPACE.sm },
  indicator: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.lg },
});
