import { useFormState } from "react-hook-form";

import { StackScreen } from "@/components/shell/StackScreen";
import { SubmitButton } from "@/components/shell/SubmitButton";
import type { Goal } from "@/domain/goal";
import type { GoalInput } from "@/domain/goalForm";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useGoalForm } from "@/hooks/useGoalForm";
import { useActions, useLatestSlip } from "@/hooks/useRootState";
import { useWrite } from "@/hooks/useWrite";
import { t } from "@/i18n";

import { CostFields, LabelField, OwnWordsField, StartField } from "./GoalFields";

export function GoalEditor({ goal, isOwnWordsOnly }: { goal: Goal; isOwnWordsOnly?: boolean }) {
  const { changeGoal, showToast } = useActions();
  const latestSlip = useLatestSlip(goal.id);
  const write = useWrite();
  const form = useGoalForm(goal);
  const closeWithoutAsking = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveGoal({ label, startAt, dailyCost, unitsPerDay, reason, plan }: GoalInput): Promise<void> {
    const ownWordsPromptDismissed = goal.ownWordsPromptDismissed || isOwnWordsOnly || reason !== "" || plan !== "";
    await changeGoal(goal.id, {
      label: label ?? goal.label,
      // An undo can move the start while the form is open, so an unedited value is not written back.
      ...(startAt !== form.formState.defaultValues?.startAt && { startAt }),
      dailyCost,
      unitsPerDay,
      reason,
      plan,
      ownWordsPromptDismissed,
    });
    showToast(t("common.saved"));
    closeWithoutAsking();
  }
  const submitForm = () => write.submit(form.handleSubmit(saveGoal, () => showToast(t("validation.checkFields"))));

  return (
    <StackScreen
      title={t(isOwnWordsOnly ? "goals.ownWords" : "goals.edit")}
      body={isOwnWordsOnly ? t("goals.ownWordsBody") : goal.label}
      footer={<SubmitButton failure={write.failure} onSubmit={submitForm} />}
    >
      {!isOwnWordsOnly && (
        <>
          {goal.kind === "other" && <LabelField form={form} />}
          <StartField form={form} minimum={latestSlip?.at} />
          {goal.kind !== "no_contact" && <CostFields form={form} kind={goal.kind} currency={goal.currency} />}
        </>
      )}
      <OwnWordsField form={form} name="reason" />
      <OwnWordsField form={form} name="plan" />
    </StackScreen>
  );
}
