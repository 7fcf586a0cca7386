import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useChoiceColors } from "./useChoiceColors";

interface ChipProps {
  label: string;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isChecked?: boolean;
  icon?: IconSource;
  onPress: () => void;
}

export function Chip({ label, isChecked, icon = isChecked ? Check : undefined, onPress }: ChipProps) {
  const { textColor, colorStyle } = useChoiceColors(isChecked);
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, icon && styles.withIcon, colorStyle]}
    >
      {icon && <Icon source={icon} color={textColor} size="sm" />}
      <Text color={textColor}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.xl,
    paddingHorizontal: 20,
  },
  // The icon takes its width from the padding, so checking a chip does not move its neighbors.
  withIcon: { paddingLeft: SPACE.sm, paddingRight: SPACE.md },
});
