import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance } from "react-native";

import type { Settings } from "@/domain/settings";

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(tag: string): () => void;
  /** Applies `appearance` to system UI such as the keyboard and the date pickers. */
  setAppearance(appearance: Settings["appearance"]): void;
}

export const display: Display = {
  acquireWakeLock(tag) {
    // Both calls reject on Android when the activity is gone, in which case no screen is held on.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  },

  setAppearance: (appearance) => Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
