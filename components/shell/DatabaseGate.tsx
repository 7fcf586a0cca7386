import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useActions, useRootState } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { ProblemScreen } from "./ProblemScreen";

/** Renders `children`, or the reason that the database cannot be used. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const status = useRootState((state) => state.databaseStatus);
  const { confirmDeletion, deleteHistory, openDatabase } = useActions();
  if (status === "ready" || status === "opening") return children;

  const startOver = () => confirmDeletion(t("problems.confirmStartOver", { returnObjects: true }), deleteHistory);
  // disk_full and locked are transient, so deletion is not offered.
  const offersStartOver = status !== "disk_full" && status !== "locked";

  return (
    <ProblemScreen
      title={t(`problems.database.${status}.title`)}
      body={t(`problems.database.${status}.body`)}
      onRetry={openDatabase}
    >
      {offersStartOver && <Button label={t("problems.startOver")} variant="danger" onPress={startOver} />}
    </ProblemScreen>
  );
}
