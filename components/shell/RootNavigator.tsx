import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { BreathingPreload } from "@/components/breathing/BreathingPreload";
import { DURATION_MS } from "@/constants/durations";
import { useLaunchTasks } from "@/hooks/useLaunchTasks";
import { useMinuteTick } from "@/hooks/useMinuteTick";
import { useActiveColorScheme, usePalette } from "@/hooks/usePalette";
import { useReminderSync, useReminderTaps } from "@/hooks/useReminders";
import { useNeedsOnboarding, useRootState } from "@/hooks/useRootState";

import { FeedbackHost } from "./FeedbackHost";

const FLOW_OPTIONS = { animation: "fade", animationDuration: DURATION_MS.transition, gestureEnabled: false } as const;

const DATA_ROUTES = [
  "cravings/[id]",
  "cravings/new",
  "currency",
  "drafts",
  "export",
  "goals/[id]/edit",
  "goals/[id]/reset",
  "goals/[id]/words",
  "goals/index",
  "milestones",
  "paywall",
];

export function RootNavigator() {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const needsOnboarding = useNeedsOnboarding();
  const isDatabaseReady = useRootState((state) => state.databaseStatus === "ready");
  useMinuteTick();
  useReminderSync();
  useReminderTaps();
  useLaunchTasks();

  return (
    <>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.canvas } }}>
        <Stack.Protected guard={!needsOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={needsOnboarding}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="import" />
        </Stack.Protected>
        <Stack.Protected guard={isDatabaseReady && !needsOnboarding}>
          {/* A back swipe would discard every step at once. */}
          <Stack.Screen name="goals/new" options={{ gestureEnabled: false }} />
          {DATA_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Screen name="urge" options={FLOW_OPTIONS} />
        <Stack.Screen name="breathe" options={FLOW_OPTIONS} />
      </Stack>
      <FeedbackHost />
      <BreathingPreload />
    </>
  );
}
