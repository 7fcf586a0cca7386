import { useEffect } from "react";

import { useActions } from "./useRootState";
import { useServices } from "./useServices";

/** Installs the crash handler and refreshes the entitlement, once per launch. */
export function useLaunchTasks(): void {
  const { uncaughtErrors } = useServices();
  const { recordCrash, refreshEntitlement } = useActions();
  useEffect(() => uncaughtErrors.subscribe(recordCrash), [recordCrash, uncaughtErrors]);
  useEffect(() => void refreshEntitlement().catch(recordCrash), [recordCrash, refreshEntitlement]);
}
