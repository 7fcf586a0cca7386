import { memo, useCallback, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { RADIUS } from "@/constants/radii";
import { getBreathingFrame, type BreathingPlan } from "@/domain/breathing";
import { usePalette } from "@/hooks/usePalette";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_WIDTH = 4;
/** About one physical pixel. The ring is redrawn only when it has advanced this far. */
const RING_STEP = 0.4;

/** The diameter of the solid center, as a fraction of the ring's. Every layer starts at this scale. */
export const CORE_SCALE = 0.52;

/** With reduced motion a layer keeps `fullScale` and fades up to `reducedMotionOpacity`. */
const LAYERS = [
  { fullScale: 0.94, opacity: 0.1, reducedMotionOpacity: 0.15 },
  { fullScale: 0.84, opacity: 0.2, reducedMotionOpacity: 0.3 },
  { fullScale: 0.72, opacity: 1, reducedMotionOpacity: 0.7 },
];

interface BreathingCircleProps {
  size: number;
  plan: BreathingPlan;
  /** Null while paused. */
  originAt: number | null;
}

export const BreathingCircle = memo(function BreathingCircle({ size, plan, originAt }: BreathingCircleProps) {
  const palette = usePalette();
  const isRunning = originAt !== null;
  const frame = useSharedValue(getBreathingFrame(plan, 0));
  // Settles the circle during a pause, ready for the inhale that resuming starts with.
  const amplitude = useDerivedValue(() => withTiming(isRunning ? 1 : 0));
  const expansion = useDerivedValue(() => frame.get().expansion * amplitude.get());

  const frameCallback = useFrameCallback(
    useCallback(() => {
      "worklet";
      if (originAt !== null) frame.set(getBreathingFrame(plan, Date.now() - originAt));
    }, [frame, originAt, plan]),
  );
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  const ring = { cx: size / 2, cy: size / 2, r: (size - RING_WIDTH) / 2, strokeWidth: RING_WIDTH, fill: "none" };
  const circumference = 2 * Math.PI * ring.r;
  const dashOffset = useDerivedValue(
    () => Math.round((circumference * (1 - frame.get().progress)) / RING_STEP) * RING_STEP,
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.line} />
          <AnimatedCircle
            {...ring}
            stroke={palette.brand}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {LAYERS.map((layer) => (
        <Layer key={layer.fullScale} {...layer} expansion={expansion} />
      ))}
      <View style={[styles.disc, styles.core, { backgroundColor: palette.brand }]} />
    </View>
  );
});

function Layer({
  fullScale,
  opacity,
  reducedMotionOpacity,
  expansion,
}: (typeof LAYERS)[number] & { expansion: SharedValue<number> }) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: reducedMotionOpacity * expansion.get(), transform: [{ scale: fullScale }] }
      : { opacity, transform: [{ scale: CORE_SCALE + (fullScale - CORE_SCALE) * expansion.get() }] },
  );
  return (
    <Animated.View testID="breathing-layer" style={[styles.disc, { backgroundColor: palette.brand }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: "-90deg" }] },
  disc: { position: "absolute", width: "100%", height: "100%", borderRadius: RADIUS.full },
  core: { transform: [{ scale: CORE_SCALE }] },
});
