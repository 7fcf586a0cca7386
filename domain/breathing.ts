import { MINUTE_MS } from "./time";

export const BREATHING_MINUTES = [1, 2, 5] as const;
export type BreathingMinutes = (typeof BREATHING_MINUTES)[number];

const INHALE_MS = 4000;
const HOLD_MS = 4000;
const EXHALE_MS = 6000;
const BREATH_MS = INHALE_MS + HOLD_MS + EXHALE_MS;

export type BreathingPhase = "inhale" | "hold" | "exhale" | "rest";

/** Offsets in elapsed exercise time. As many whole breaths as fit run between them, and the remainder is rest. */
export interface BreathingPlan {
  firstBreathMs: number;
  endMs: number;
}

export interface BreathingFrame {
  phase: BreathingPhase;
  /** The second of the phase, from 1. */
  count: number;
  /** The breath in progress, from 0 at `firstBreathMs`. During rest, the last breath. */
  breathIndex: number;
  /** The eased size of the circle: 0 after an exhale, 1 after an inhale. */
  expansion: number;
  /** The elapsed fraction of the exercise. */
  progress: number;
  secondsLeft: number;
}

export function createBreathingPlan(minutes: BreathingMinutes): BreathingPlan {
  return { firstBreathMs: 0, endMs: minutes * MINUTE_MS };
}

function easeInOut(fraction: number): number {
  "worklet";
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Drives both the text on the JS thread and the circle on the UI thread, so the two cannot drift apart. */
export function getBreathingFrame(plan: BreathingPlan, elapsedMs: number): BreathingFrame {
  "worklet";
  const clampedMs = Math.min(Math.max(elapsedMs, plan.firstBreathMs), plan.endMs);
  const lastBreathIndex = Math.floor((plan.endMs - plan.firstBreathMs) / BREATH_MS) - 1;
  const breathIndex = Math.min(Math.floor((clampedMs - plan.firstBreathMs) / BREATH_MS), lastBreathIndex);
  const breathMs = clampedMs - plan.firstBreathMs - breathIndex * BREATH_MS;

  const createFrame = (phase: BreathingPhase, phaseMs: number, expansion: number): BreathingFrame => ({
    phase,
    count: Math.floor(phaseMs / 1000) + 1,
    breathIndex,
    expansion,
    progress: clampedMs / plan.endMs,
    secondsLeft: Math.ceil((plan.endMs - clampedMs) / 1000),
  });

  const exhaleMs = breathMs - INHALE_MS - HOLD_MS;
  if (breathMs < INHALE_MS) return createFrame("inhale", breathMs, easeInOut(breathMs / INHALE_MS));
  if (exhaleMs < 0) return createFrame("hold", breathMs - INHALE_MS, 1);
  if (exhaleMs < EXHALE_MS) return createFrame("exhale", exhaleMs, 1 - easeInOut(exhaleMs / EXHALE_MS));
  return createFrame("rest", breathMs - BREATH_MS, 0);
}

/** Starts a new inhale at `elapsedMs`. The end moves only if that breath would not fit. */
export function restartBreath(plan: BreathingPlan, elapsedMs: number): BreathingPlan {
  return { firstBreathMs: elapsedMs, endMs: Math.max(plan.endMs, elapsedMs + BREATH_MS) };
}

/** Changes the total length without interrupting the breath in progress at `elapsedMs`. */
export function changeBreathingLength(
  plan: BreathingPlan,
  elapsedMs: number,
  minutes: BreathingMinutes,
): BreathingPlan {
  const endMs = minutes * MINUTE_MS;
  const { phase, breathIndex } = getBreathingFrame(plan, elapsedMs);
  if (phase === "rest") return endMs > plan.endMs ? restartBreath({ ...plan, endMs }, elapsedMs) : plan;

  const breathEndMs = plan.firstBreathMs + (breathIndex + 1) * BREATH_MS;
  return { ...plan, endMs: Math.max(endMs, breathEndMs) };
}
