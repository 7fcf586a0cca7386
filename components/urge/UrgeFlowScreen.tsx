import { Activity } from "react";

import { BreathingScreen } from "@/components/breathing/BreathingScreen";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useSetting } from "@/hooks/useRootState";
import { useUrgeFlow, type UrgeFlow } from "@/hooks/useUrgeFlow";

import { DraftButton } from "./DraftButton";
import { DraftEditor } from "./DraftEditor";
import { HelpStep } from "./HelpStep";
import { OfferStep } from "./OfferStep";
import { OutcomeStep } from "./OutcomeStep";
import { QuickLogStep } from "./QuickLogStep";

interface UrgeFlowScreenProps {
  /** Breathing on its own: it assumes no urge, and offers to log one afterwards. */
  isStandalone?: boolean;
  resumedCravingId?: string;
}

export function UrgeFlowScreen({ isStandalone = false, resumedCravingId }: UrgeFlowScreenProps) {
  const flow = useUrgeFlow(resumedCravingId);
  const { draft, step } = flow;
  const goToPreviousStep = step === "help" || step === "details" ? flow.returnToOutcome : undefined;
  useAndroidBack(draft.isOpen ? draft.closeEditor : goToPreviousStep);

  return (
    <>
      <Activity mode={draft.isOpen ? "hidden" : "visible"}>
        <CurrentStep flow={flow} isStandalone={isStandalone} />
      </Activity>
      {draft.isOpen && <DraftEditor draft={draft} onClose={flow.closeFlow} />}
    </>
  );
}

function CurrentStep({ flow, isStandalone }: { flow: UrgeFlow; isStandalone: boolean }) {
  const defaultMinutes = useSetting("breathingMinutes");
  const { step, goal, craving, response } = flow;
  const isAboutUrge = !isStandalone || craving !== null;

  if (step === "loading") return null;
  if (step === "breathing") {
    return (
      <BreathingScreen
        initialMinutes={craving ? 1 : defaultMinutes}
        kind={isAboutUrge ? goal?.kind : undefined}
        onFinish={() => flow.goToStep(isAboutUrge ? "outcome" : "offer")}
        onStop={(seconds) => flow.write.autosave(() => flow.recordRoundSeconds(seconds))}
        onClose={flow.closeFlow}
        renderExtraAction={(pause) => <DraftButton flow={flow} onOpen={pause} />}
      />
    );
  }
  if (step === "offer" || !goal) return <OfferStep flow={flow} />;
  if (step === "outcome" || !craving || !response) return <OutcomeStep flow={flow} goal={goal} />;
  if (step === "help") return <HelpStep flow={flow} goal={goal} response={response} />;
  return <QuickLogStep flow={flow} goal={goal} craving={craving} response={response} />;
}
