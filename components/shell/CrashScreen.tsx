import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { useActions } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { LaunchGate } from "./LaunchGate";
import { ProblemScreen } from "./ProblemScreen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { recordCrash } = useActions();
  useEffect(() => void recordCrash(error), [error, recordCrash]);
  return (
    <LaunchGate>
      <ProblemScreen title={t("problems.crash.title")} body={t("problems.crash.body")} onRetry={retry} />
    </LaunchGate>
  );
}
