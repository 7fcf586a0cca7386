import PenLine from "lucide-react-native/icons/pen-line";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";

import { LockedFeature } from "@/components/premium/LockedFeature";
import { StackScreen } from "@/components/shell/StackScreen";
import { TaskProgress } from "@/components/shell/TaskProgress";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { useCanExport } from "@/hooks/useCanExport";
import { useProgressTask } from "@/hooks/useProgressTask";
import { useActions, useGoals } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function ExportScreen() {
  if (useCanExport()) return <ExportForm />;
  return (
    <StackScreen title={t("backup.export")}>
      <LockedFeature title={t("backup.exportLocked.title")} body={t("backup.exportLocked.body")} />
    </StackScreen>
  );
}

function ExportForm() {
  const { exportBackup, reportError } = useActions();
  const canHaveDrafts = useGoals().some((goal) => goal.kind === "no_contact");
  const [includeDrafts, setIncludeDrafts] = useState(false);
  const { progress, errorMessage, runTask } = useProgressTask((error) => reportError(error, t("backup.exportProblem")));

  const exportFile = () =>
    runTask((onProgress) => {
      onProgress(0);
      return exportBackup(includeDrafts, onProgress);
    });

  const footer =
    progress === null ? (
      <Button label={t("backup.exportSubmit")} onPress={exportFile} />
    ) : (
      <TaskProgress label={t("backup.exporting")} fraction={progress} />
    );

  return (
    <StackScreen title={t("backup.export")} body={t("backup.exportBody")} footer={footer}>
      <ListCard>
        <ListRow icon={Smartphone} title={t("backup.newPhone.title")} detail={t("backup.newPhone.detail")} />
        {canHaveDrafts && (
          <SwitchRow
            icon={PenLine}
            title={t("backup.includeDrafts")}
            value={includeDrafts}
            onChange={setIncludeDrafts}
          />
        )}
      </ListCard>
      {errorMessage ? <Notice message={errorMessage} /> : null}
    </StackScreen>
  );
}
