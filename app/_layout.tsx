import { LaunchGate } from "@/components/shell/LaunchGate";
import { RootNavigator } from "@/components/shell/RootNavigator";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

/** Puts Home under a screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <LaunchGate>
      <RootNavigator />
    </LaunchGate>
  );
}
