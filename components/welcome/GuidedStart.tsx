import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { CostFields, KindField, LabelField } from "@/components/goals/GoalFields";
import { BreatheButton } from "@/components/shell/BreatheButton";
import { NavigationButton } from "@/components/shell/NavigationButton";
import { SubmitButton } from "@/components/shell/SubmitButton";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Column, Row, Spacer } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { StepTransition } from "@/components/ui/StepTransition";
import { Text } from "@/components/ui/Text";
import { isSubstance } from "@/domain/goal";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useGoalForm } from "@/hooks/useGoalForm";
import { useActions, useCurrency, useNeedsOnboarding } from "@/hooks/useRootState";
import { useServices } from "@/hooks/useServices";
import { useWrite } from "@/hooks/useWrite";
import { t } from "@/i18n";

import { PrivacyCard } from "./PrivacyCard";
import { StartStep } from "./StartStep";

const FIELDS_BY_STEP = { kind: ["kind", "label"], start: ["startAt"], cost: ["dailyCost", "unitsPerDay"] } as const;

type FormStep = keyof typeof FIELDS_BY_STEP;

/** Creates a goal in steps. `onClose` is given when it was opened from another screen. */
export function GuidedStart({ onClose }: { onClose?: () => void }) {
  const { device } = useServices();
  const { addGoal } = useActions();
  const needsOnboarding = useNeedsOnboarding();
  const currency = useCurrency();
  const write = useWrite();
  const form = useGoalForm();
  const kind = useWatch({ control: form.control, name: "kind" });
  const [goalId] = useState(device.createId);
  const [stepIndex, setStepIndex] = useState(0);

  const formSteps: FormStep[] = !kind || isSubstance(kind) ? ["kind", "start", "cost"] : ["kind", "start"];
  const step = formSteps[stepIndex] ?? "privacy";
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : onClose;
  useAndroidBack(goBack);

  async function submitStep(): Promise<void> {
    if (step !== "privacy") {
      if (await form.trigger(FIELDS_BY_STEP[step])) setStepIndex(stepIndex + 1);
      return;
    }
    // A cost typed before the kind was changed is no longer on screen.
    if (!isSubstance(kind)) form.setValue("dailyCost", "");
    await form.handleSubmit(async (input) => {
      await addGoal(goalId, input);
      onClose?.();
    })();
  }

  const header = (
    <Row isSpread>
      {goBack ? (
        <NavigationButton action="back" onPress={goBack} />
      ) : (
        <Text variant="headline" color="brand">
          {t("common.appName")}
        </Text>
      )}
      <BreatheButton />
    </Row>
  );
  const submitLabel = t(step === "privacy" ? "welcome.submit" : "common.continue");
  const footer = <SubmitButton label={submitLabel} failure={write.failure} onSubmit={() => write.submit(submitStep)} />;

  return (
    <StepTransition key={step}>
      <Screen hasGradient header={header} footer={footer}>
        <Column gap="xs">
          {step !== "privacy" && (
            <Text variant="detailStrong" color="inkSoft">
              {t("welcome.progress", { step: stepIndex + 1, total: formSteps.length })}
            </Text>
          )}
          <Heading title={t(`welcome.${step}.title`)} body={t(`welcome.${step}.body`)} />
        </Column>
        {step === "kind" && <KindField form={form} />}
        {step === "kind" && kind === "other" && <LabelField form={form} autoFocus />}
        {step === "start" && <StartStep form={form} />}
        {step === "cost" && <CostFields form={form} kind={kind} currency={currency} />}
        {step === "privacy" && <PrivacyCard kind={kind} />}
        <Spacer />
        {step === "kind" && needsOnboarding && (
          <Button label={t("backup.import")} variant="link" size="small" onPress={() => router.navigate("/import")} />
        )}
      </Screen>
    </StepTransition>
  );
}
