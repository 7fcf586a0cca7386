import { FlowScreen } from "@/components/shell/FlowScreen";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import type { UrgeFlow } from "@/hooks/useUrgeFlow";
import { t } from "@/i18n";

import { DraftButton } from "./DraftButton";
import { StepIntro } from "./StepIntro";

export function OfferStep({ flow }: { flow: UrgeFlow }) {
  const body = t(flow.goal ? "urge.offer.body" : "urge.offer.bodyWithoutGoal");
  return (
    <FlowScreen hasGradient onClose={flow.closeFlow}>
      <StepIntro title={t("urge.offer.title")} body={body} breathingSeconds={flow.breathingSeconds} />
      <Column>
        <DraftButton flow={flow} />
        {flow.goal && (
          <Button label={t("urge.offer.log")} variant="secondary" onPress={() => flow.goToStep("outcome")} />
        )}
        <Button label={t("common.done")} onPress={flow.closeFlow} />
      </Column>
    </FlowScreen>
  );
}
