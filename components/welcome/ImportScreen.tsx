import { StackScreen } from "@/components/shell/StackScreen";
import { TaskProgress } from "@/components/shell/TaskProgress";
import { Button } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { Notice } from "@/components/ui/Notice";
import { useImport } from "@/hooks/useImport";
import { t } from "@/i18n";

const COUNTED_LISTS = ["goals", "cravings", "slips", "drafts"] as const;

export function ImportScreen() {
  const { backup, progress, errorMessage, chooseFile, importFile } = useImport();

  function renderFooter() {
    if (progress !== null)
      return <TaskProgress label={t(backup ? "backup.importing" : "backup.checking")} fraction={progress} />;
    if (backup) return <Button label={t("backup.importSubmit")} onPress={() => importFile(backup)} />;
    return <Button label={t("backup.chooseFile")} onPress={chooseFile} />;
  }

  return (
    <StackScreen title={t("backup.import")} body={t("backup.importBody")} footer={renderFooter()}>
      {errorMessage ? <Notice message={errorMessage} /> : null}
      {backup && (
        <Figures
          figures={COUNTED_LISTS.map((list) => ({
            label: t(`backup.counts.${list}`),
            value: String(backup[list].length),
          }))}
        />
      )}
      {backup && progress === null && (
        <Button label={t("backup.chooseAnotherFile")} variant="link" onPress={chooseFile} />
      )}
    </StackScreen>
  );
}
