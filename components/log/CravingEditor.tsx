import { DateTimeField } from "@/components/shell/DateTimeField";
import { StackScreen } from "@/components/shell/StackScreen";
import { SubmitButton } from "@/components/shell/SubmitButton";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { CravingFields } from "@/components/urge/CravingFields";
import { ResetQuestion } from "@/components/urge/ResetQuestion";
import { canChangeOutcome, OUTCOMES, type Craving } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import { applyPickedTime, projectToTimeZone } from "@/domain/pickerTime";
import { useNow } from "@/hooks/useClock";
import { useCravingEditor } from "@/hooks/useCravingEditor";
import { useLocale } from "@/hooks/useRootState";
import { t } from "@/i18n";

export function CravingEditor({
  goal,
  initialCraving,
  isNew,
}: {
  goal: Goal;
  initialCraving: Craving;
  isNew?: boolean;
}) {
  const { timeZone } = useLocale();
  const now = useNow();
  const editor = useCravingEditor(goal, initialCraving);
  const { craving, changeCraving } = editor;

  return (
    <StackScreen
      title={t(isNew ? "log.add" : "log.edit")}
      footer={<SubmitButton failure={editor.failure} onSubmit={editor.submitCraving} />}
    >
      <DateTimeField
        label={t("log.when")}
        value={projectToTimeZone(craving, timeZone)}
        error={editor.isInFuture ? t("validation.future") : undefined}
        onChange={(pickedAt) => changeCraving(applyPickedTime(initialCraving, pickedAt, timeZone))}
      />
      <Field label={t("urge.question")}>
        {canChangeOutcome(initialCraving, now) ? (
          <Segments
            label={t("urge.question")}
            options={OUTCOMES.filter((outcome) => canChangeOutcome({ ...initialCraving, outcome }, now))}
            value={craving.outcome}
            getOptionLabel={(outcome) => t(`craving.outcomes.${outcome}`)}
            onChange={(outcome) => changeCraving({ outcome })}
          />
        ) : (
          <Text color="inkSoft">{t("log.outcomeLocked")}</Text>
        )}
      </Field>
      <CravingFields kind={goal.kind} craving={craving} onChange={changeCraving} />
      {editor.offersReset && <ResetQuestion value={editor.resetsStreak} onChange={editor.setResetsStreak} />}
      {!isNew && <Button label={t("log.delete")} variant="danger" onPress={editor.deleteCraving} />}
    </StackScreen>
  );
}
