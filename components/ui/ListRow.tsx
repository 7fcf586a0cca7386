import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { RADIUS } from "@/constants/radii";
import { MIN_SIZE } from "@/constants/sizes";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";

import { Icon, IconTile, type IconSource } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface RowContent {
  title: string;
  detail?: string;
  icon?: IconSource;
}

interface ListRowProps
  extends RowContent, Pick<TouchableProps, "role" | "aria-checked" | "aria-label" | "accessibilityHint"> {
  /** A pressable row shows a chevron unless this is given. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Shown under the detail. */
  children?: ReactNode;
}

export function ListRow({ title, detail, icon, trailing, isDestructive, onPress, children, ...props }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile source={icon} color={isDestructive ? "danger" : "brand"} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? "danger" : "ink"}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="inkSoft">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon source={ChevronRight} color="inkSoft" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function RadioRow({ isChecked, ...props }: RowContent & { isChecked: boolean; onPress: () => void }) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isChecked}
      aria-label={props.title}
      accessibilityHint={props.detail}
      trailing={<Icon source={isChecked ? CircleCheck : Circle} color={isChecked ? "brand" : "outline"} size="lg" />}
    />
  );
}

export function SwitchRow({
  value,
  onChange,
  ...props
}: RowContent & { value: boolean; onChange: (value: boolean) => void }) {
  const palette = usePalette();
  const control = (
    <Switch
      accessible
      // Unlike View, Switch does not translate `aria-label`.
      accessibilityLabel={props.title}
      value={value}
      onValueChange={onChange}
      hitSlop={SPACE.md}
      thumbColor={palette.switchThumb}
      trackColor={{ false: palette.outline, true: palette.brand }}
      ios_backgroundColor={palette.outline}
    />
  );
  return <ListRow {...props} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_SIZE.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  text: { flex: 1, gap: SPACE.xs },
});
