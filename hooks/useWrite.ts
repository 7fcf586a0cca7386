import { useRef, useState } from "react";

import { t } from "@/i18n";

import { useActions } from "./useRootState";

export interface WriteFailure {
  message: string;
  retry: () => void;
}

/** Tracks the writes of one form. `failure` describes the latest write, and a later success clears it. */
export function useWrite() {
  const { reportError } = useActions();
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  const isSubmitting = useRef(false);

  async function runTask(task: () => Promise<unknown>, retry: () => void): Promise<void> {
    try {
      await task();
      setFailure(null);
    } catch (error) {
      setFailure({ message: reportError(error, t("problems.write")), retry });
    }
  }

  /** For saving as the user types. Calls may overlap, and the database runs them in order. */
  function autosave(task: () => Promise<unknown>): void {
    void runTask(task, () => autosave(task));
  }

  /** For a button. A call made while another is in progress, such as a double tap, is ignored. */
  function submit(task: () => Promise<unknown>): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void runTask(task, () => submit(task)).finally(() => {
      isSubmitting.current = false;
    });
  }

  return { failure, autosave, submit };
}
