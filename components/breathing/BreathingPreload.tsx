import { Activity } from "react";

import { DURATION_MS } from "@/constants/durations";
import { createBreathingPlan } from "@/domain/breathing";
import { useHasElapsed } from "@/hooks/useHasElapsed";

import { BreathingCircle } from "./BreathingCircle";

const PLAN = createBreathingPlan(1);

/** Renders a hidden circle, without effects, once the first screen is up. That loads Reanimated ahead of the urge tap. */
export function BreathingPreload() {
  if (!useHasElapsed(DURATION_MS.transition)) return null;
  return (
    <Activity mode="hidden">
      <BreathingCircle size={100} plan={PLAN} originAt={null} />
    </Activity>
  );
}
