import NativeSegmentedControl from "@react-native-segmented-control/segmented-control";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS } from "@/constants/radii";
import { MIN_SIZE } from "@/constants/sizes";
import { SPACE } from "@/constants/spacing";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useActiveColorScheme, usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentsProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** The system control exists only on iOS and truncates its labels, so Android and large text get a radio group. */
export function Segments<Value>(props: SegmentsProps<Value>) {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === "ios" && fontScale <= 1 ? <SystemSegments {...props} /> : <WrappingSegments {...props} />;
}

function SystemSegments<Value>({ label, options, value, getOptionLabel, onChange }: SegmentsProps<Value>) {
  const palette = usePalette();
  const { fontSize } = TEXT_VARIANTS.detailStrong;
  return (
    <NativeSegmentedControl
      accessibilityLabel={label}
      values={options.map(getOptionLabel)}
      selectedIndex={options.indexOf(value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex] ?? value)}
      appearance={useActiveColorScheme()}
      backgroundColor={palette.wash}
      tintColor={palette.brand}
      fontStyle={{ fontSize, color: palette.inkSoft }}
      activeFontStyle={{ fontSize, color: palette.onBrand }}
      style={styles.system}
    />
  );
}

function WrappingSegments<Value>({ label, options, value, getOptionLabel, onChange }: SegmentsProps<Value>) {
  const palette = usePalette();
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: palette.wash }]}>
      <View style={styles.row}>
        {options.map((option) => (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, { minWidth }, option === value && { backgroundColor: palette.brand }]}
          >
            <Text variant="detailStrong" color={option === value ? "onBrand" : "inkSoft"} isCentered>
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  system: { height: MIN_SIZE.target },
  group: { borderRadius: RADIUS.md, padding: 2 },
  // No padding here: when wrapping, Yoga resolves a percentage minWidth against the row's outer width.
  row: { flexDirection: "row", flexWrap: "wrap" },
  segment: { flexGrow: 1, borderRadius: RADIUS.md - 2, paddingHorizontal: SPACE.xs },
});
