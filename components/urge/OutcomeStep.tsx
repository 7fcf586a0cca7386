import Hourglass from "lucide-react-native/icons/hourglass";
import Sailboat from "lucide-react-native/icons/sailboat";
import Sunrise from "lucide-react-native/icons/sunrise";

import { FlowScreen } from "@/components/shell/FlowScreen";
import { WriteNotice } from "@/components/shell/WriteNotice";
import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { OUTCOMES } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import type { UrgeFlow } from "@/hooks/useUrgeFlow";
import { t } from "@/i18n";

import { DraftButton } from "./DraftButton";
import { StepIntro } from "./StepIntro";

const OUTCOME_ICONS = { resisted: Sailboat, gave_in: Sunrise, undecided: Hourglass };

export function OutcomeStep({ flow, goal }: { flow: UrgeFlow; goal: Goal }) {
  const { failure, submit } = flow.write;
  return (
    <FlowScreen hasGradient onClose={flow.closeFlow} footer={failure && <WriteNotice failure={failure} />}>
      <StepIntro title={t("urge.question")} body={t("urge.questionHint")} breathingSeconds={flow.breathingSeconds} />
      <Column>
        <DraftButton flow={flow} />
        {OUTCOMES.map((outcome) => {
          const title = t(`craving.outcomes.${outcome}`);
          const detail = t(`urge.outcomeHints.${goal.kind}.${outcome}`);
          return (
            <ListCard key={outcome}>
              <ListRow
                icon={OUTCOME_ICONS[outcome]}
                title={title}
                detail={detail}
                aria-label={title}
                accessibilityHint={detail}
                trailing={null}
                onPress={() => submit(() => flow.chooseOutcome(goal, outcome))}
              />
            </ListCard>
          );
        })}
      </Column>
    </FlowScreen>
  );
}
