import { useEffect, useState } from "react";

import { mentionsSelfHarm } from "@/domain/selfHarm";

/** Waits for a pause in typing, so that a half-typed idiom such as "dying for a smoke" does not match. */
const DEBOUNCE_MS = 400;

export function useSelfHarmCheck(text: string): boolean {
  const [isMatch, setIsMatch] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsMatch(text !== "" && mentionsSelfHarm(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return isMatch;
}
