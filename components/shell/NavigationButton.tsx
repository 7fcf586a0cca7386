import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { SPACE } from "@/constants/spacing";
import { t } from "@/i18n";

export function NavigationButton({ action, onPress }: { action: "back" | "close"; onPress: () => void }) {
  return (
    <IconButton
      label={t(`common.${action}`)}
      icon={action === "back" ? ArrowLeft : X}
      onPress={onPress}
      style={styles.button}
    />
  );
}

// Aligns the glyph, not the touch target, with the screen margin.
const styles = StyleSheet.create({ button: { marginLeft: -SPACE.md, alignSelf: "flex-start" } });
