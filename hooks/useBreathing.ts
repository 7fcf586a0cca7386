import { useEffect, useEffectEvent, useId, useLayoutEffect, useState } from "react";
import { AppState } from "react-native";

import {
  changeBreathingLength,
  createBreathingPlan,
  getBreathingFrame,
  restartBreath,
  type BreathingMinutes,
} from "@/domain/breathing";
import { SECOND_MS } from "@/domain/time";
import { t } from "@/i18n";

import { useSetting } from "./useRootState";
import { useServices } from "./useServices";

export interface BreathingOptions {
  initialMinutes: BreathingMinutes;
  onFinish: () => void;
  /** Receives the total seconds breathed whenever the exercise pauses or unmounts. */
  onStop?: (seconds: number) => void;
}

/** Paces the exercise by the clock, never by an animation, and updates state once a second. */
export function useBreathing({ initialMinutes, onFinish, onStop }: BreathingOptions) {
  const { display, haptics, screenReader } = useServices();
  const hapticsOn = useSetting("hapticsOn");
  const wakeLockTag = useId();
  const [minutes, setMinutes] = useState(initialMinutes);
  const [plan, setPlan] = useState(() => createBreathingPlan(initialMinutes));
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  /** The clock time that corresponds to zero elapsed seconds. Null while paused. */
  const [originAt, setOriginAt] = useState<number | null>(Date.now);

  const isRunning = originAt !== null;
  const elapsedMs = elapsedSeconds * SECOND_MS;
  const frame = getBreathingFrame(plan, elapsedMs);
  const cue = frame.secondsLeft === 0 ? "finish" : frame.phase;

  useEffect(() => {
    if (originAt === null) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    // Each timeout aims at the next whole second, so lateness does not accumulate.
    const scheduleTick = () => {
      timer = setTimeout(
        () => {
          const clockSeconds = Math.floor((Date.now() - originAt) / SECOND_MS);
          setElapsedSeconds((seconds) => Math.max(seconds, clockSeconds));
          scheduleTick();
        },
        SECOND_MS - ((Date.now() - originAt) % SECOND_MS),
      );
    };
    scheduleTick();
    return () => clearTimeout(timer);
  }, [originAt]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") setOriginAt(null);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => (isRunning ? display.acquireWakeLock(wakeLockTag) : undefined), [display, isRunning, wakeLockTag]);

  const handleCue = useEffectEvent(() => {
    if (hapticsOn) haptics.playCue(cue);
    if (cue === "finish") onFinish();
    else screenReader.announceText(t(`breathing.phases.${cue}`));
  });
  useEffect(() => {
    if (isRunning) handleCue();
  }, [cue, isRunning]);

  // A layout effect, so that the next step has the total before it is painted.
  const handleStop = useEffectEvent(() => onStop?.(Math.min(elapsedMs, plan.endMs) / SECOND_MS));
  useLayoutEffect(() => (isRunning ? () => handleStop() : undefined), [isRunning]);

  return {
    frame,
    plan,
    originAt,
    minutes,
    pause: () => setOriginAt(null),
    resume() {
      setPlan(restartBreath(plan, elapsedMs));
      setOriginAt(Date.now() - elapsedMs);
    },
    changeLength(newMinutes: BreathingMinutes) {
      setMinutes(newMinutes);
      setPlan(changeBreathingLength(plan, elapsedMs, newMinutes));
    },
  };
}
