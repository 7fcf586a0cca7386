import { FlowScreen } from "@/components/shell/FlowScreen";
import { SubmitButton } from "@/components/shell/SubmitButton";
import { Heading } from "@/components/ui/Heading";
import { Spacer } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { Craving } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import type { OutcomeResponse } from "@/domain/voice/lines";
import type { UrgeFlow } from "@/hooks/useUrgeFlow";
import { t } from "@/i18n";
import { formatOutcomeResponse } from "@/i18n/outcomeResponse";

import { CravingFields } from "./CravingFields";
import { DraftButton } from "./DraftButton";
import { ResetQuestion } from "./ResetQuestion";

interface QuickLogStepProps {
  flow: UrgeFlow;
  goal: Goal;
  craving: Craving;
  response: OutcomeResponse;
}

export function QuickLogStep({ flow, goal, craving, response }: QuickLogStepProps) {
  const { failure, autosave } = flow.write;

  return (
    <FlowScreen
      onClose={flow.closeFlow}
      onBack={flow.returnToOutcome}
      footer={<SubmitButton failure={failure} onSubmit={flow.finishFlow} />}
    >
      <Heading {...formatOutcomeResponse(response)} />
      <CravingFields
        kind={goal.kind}
        craving={craving}
        onChange={(changes) => autosave(() => flow.changeDetails(changes))}
      />
      {flow.offersReset && <ResetQuestion value={flow.resetsStreak} onChange={flow.setIsResetChosen} />}
      <DraftButton flow={flow} />
      <Spacer />
      {!failure && (
        <Text variant="detail" color="inkSoft" isCentered>
          {t("urge.logged")}
        </Text>
      )}
    </FlowScreen>
  );
}
