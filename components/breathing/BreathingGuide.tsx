import { useState } from "react";
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from "react-native";

import { Heading } from "@/components/ui/Heading";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/spacing";
import type { BreathingFrame, BreathingPlan } from "@/domain/breathing";
import { t } from "@/i18n";

import { BreathingCircle, CORE_SCALE } from "./BreathingCircle";

const MIN_SIZE = 200;
const MAX_SIZE = 320;
const MIN_SIZE_FOR_HEADLINE = 300;
/** The height that the header, the line and the controls need. */
const RESERVED_HEIGHT = 400;
/** The side of the largest square inside a circle, as a fraction of its diameter. */
const INSCRIBED_SQUARE = Math.SQRT1_2;

interface BreathingGuideProps {
  frame: BreathingFrame;
  plan: BreathingPlan;
  originAt: number | null;
}

/** The circle with its phase and count. Text too large for the circle's center moves above the circle. */
export function BreathingGuide({ frame, plan, originAt }: BreathingGuideProps) {
  const window = useWindowDimensions();
  const [isLabelInside, setIsLabelInside] = useState(true);
  const size = Math.floor(
    Math.min(MAX_SIZE, window.width - 2 * SPACE.lg, Math.max(MIN_SIZE, window.height - RESERVED_HEIGHT)),
  );
  const coreSize = size * CORE_SCALE;
  const color = isLabelInside ? "onBrand" : "ink";
  const isPaused = originAt === null;

  function handleLabelLayout(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.height > coreSize * INSCRIBED_SQUARE) setIsLabelInside(false);
  }

  return (
    <View style={styles.guide}>
      <View onLayout={handleLabelLayout} style={isLabelInside && [styles.innerLabel, { width: coreSize }]}>
        <Heading
          title={isPaused ? t("breathing.paused") : t(`breathing.phases.${frame.phase}`)}
          aria-label={t("breathing.title")}
          variant={size >= MIN_SIZE_FOR_HEADLINE ? "headline" : "subhead"}
          color={color}
          isCentered
        />
        {!isPaused && frame.phase !== "rest" && (
          <Text aria-hidden variant="subhead" color={color} isCentered isNumeric>
            {frame.count}
          </Text>
        )}
      </View>
      <BreathingCircle size={size} plan={plan} originAt={originAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  innerLabel: { position: "absolute", zIndex: 1 },
});
