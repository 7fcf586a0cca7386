import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FlowScreen } from "@/components/shell/FlowScreen";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/spacing";
import { TEXT_VARIANTS } from "@/constants/typography";
import type { GoalKind } from "@/domain/goal";
import { selectBreathingLine } from "@/domain/voice/lines";
import { useBreathing, type BreathingOptions } from "@/hooks/useBreathing";
import { useRotatingLine } from "@/hooks/useRotatingLine";
import { t } from "@/i18n";
import { formatCountdown } from "@/i18n/formatters";

import { BreathingGuide } from "./BreathingGuide";
import { LengthControl } from "./LengthControl";

const BREATHS_PER_LINE = 2;

interface BreathingScreenProps extends BreathingOptions {
  /** Adds lines that speak of this kind of urge. */
  kind?: GoalKind;
  onClose: () => void;
  renderExtraAction?: (pause: () => void) => ReactNode;
}

export function BreathingScreen({ kind, onClose, renderExtraAction, ...options }: BreathingScreenProps) {
  const { frame, plan, originAt, minutes, pause, resume, changeLength } = useBreathing(options);
  const lineId = useRotatingLine(
    (history) => selectBreathingLine(kind, history),
    Math.floor(frame.breathIndex / BREATHS_PER_LINE),
  );
  const isPaused = originAt === null;

  return (
    <FlowScreen hasGradient onClose={onClose} onOpenSupport={pause}>
      <Text color="inkSoft" isCentered style={styles.line}>
        {t(`voice.${lineId}`)}
      </Text>
      <BreathingGuide frame={frame} plan={plan} originAt={originAt} />
      <Column>
        <Text color="inkSoft" isCentered isNumeric>
          {t("breathing.timeLeft", { time: formatCountdown(frame.secondsLeft) })}
        </Text>
        <LengthControl value={minutes} onChange={changeLength} />
        {renderExtraAction?.(pause)}
        <Row>
          <Button
            label={t(isPaused ? "breathing.resume" : "breathing.pause")}
            icon={isPaused ? Play : Pause}
            variant={isPaused ? "primary" : "secondary"}
            isPaired
            onPress={isPaused ? resume : pause}
          />
          <Button label={t("breathing.skip")} variant="secondary" isPaired onPress={options.onFinish} />
        </Row>
      </Column>
    </FlowScreen>
  );
}

// Two lines are reserved, so the circle stays in place when the text changes.
const styles = StyleSheet.create({
  line: { minHeight: 2 * TEXT_VARIANTS.body.lineHeight, paddingHorizontal: SPACE.lg },
});
