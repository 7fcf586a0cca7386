import { StyleSheet } from "react-native";

import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useChoiceColors } from "@/components/ui/useChoiceColors";
import { RADIUS } from "@/constants/radii";
import { MIN_SIZE } from "@/constants/sizes";
import { INTENSITIES, type Intensity } from "@/domain/craving";
import { t } from "@/i18n";

export function IntensityField({ value, onChange }: { value: Intensity; onChange: (intensity: Intensity) => void }) {
  const getName = (intensity: Intensity) => t(`craving.intensities.${intensity}`);
  return (
    <Field label={t("craving.intensity")} status={getName(value)}>
      <Row role="radiogroup" aria-label={t("craving.intensity")}>
        {INTENSITIES.map((intensity) => (
          <IntensityOption
            key={intensity}
            intensity={intensity}
            label={t("craving.intensityOption", { intensity, name: getName(intensity).toLowerCase() })}
            isChecked={intensity === value}
            onPress={() => onChange(intensity)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface IntensityOptionProps {
  intensity: Intensity;
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

function IntensityOption({ intensity, label, isChecked, onPress }: IntensityOptionProps) {
  const { textColor, colorStyle } = useChoiceColors(isChecked);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, colorStyle]}
    >
      <Text variant="subhead" color={textColor} isCentered>
        {intensity}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, minHeight: MIN_SIZE.button, borderWidth: 1, borderRadius: RADIUS.md },
});
