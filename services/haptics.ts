import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { BreathingPhase } from "@/domain/breathing";

type HapticCue = BreathingPhase | "finish";

export interface Haptics {
  playCue(cue: HapticCue): void;
}

const IMPACT_INTERVAL_MS = 140;

/** The cues differ in count and in strength, so they can be told apart without looking. */
const IMPACTS_BY_CUE: Record<HapticCue, (keyof typeof ImpactFeedbackStyle)[]> = {
  inhale: ["Light", "Heavy"],
  hold: ["Rigid"],
  exhale: ["Heavy", "Medium", "Soft"],
  rest: ["Soft"],
  finish: ["Light", "Light", "Light", "Light"],
};

export const haptics: Haptics = {
  playCue(cue) {
    IMPACTS_BY_CUE[cue].forEach((style, index) => {
      // A device that cannot vibrate rejects, and the exercise goes on without the cue.
      setTimeout(() => Promise.allSettled([impactAsync(ImpactFeedbackStyle[style])]), index * IMPACT_INTERVAL_MS);
    });
  },
};
