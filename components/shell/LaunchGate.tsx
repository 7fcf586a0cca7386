import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useLaunchReadiness } from "@/hooks/useLaunchReadiness";

/** Keeps the splash screen up until `children` can render. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const isReady = useLaunchReadiness();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady ? children : null;
}
