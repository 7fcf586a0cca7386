import { useState } from "react";

/** Tracks one long task at a time. `progress` is null until the task reports a fraction, and again once it ends. */
export function useProgressTask(getErrorMessage: (error: unknown) => string) {
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runTask(task: (onProgress: (fraction: number) => void) => Promise<void>): Promise<void> {
    setErrorMessage(undefined);
    await task(setProgress).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setProgress(null);
  }

  return { progress, errorMessage, runTask };
}
