import { Sheet } from "@/components/ui/Sheet";
import type { GoalKind } from "@/domain/goal";
import { useShownGoal } from "@/hooks/useRootState";
import { t } from "@/i18n";

import { SupportCard } from "./SupportCard";
import { SupportGuidance } from "./SupportGuidance";

/** The full support page. `kind` defaults to the shown goal's. */
export function SupportSheet({ kind, onClose }: { kind?: GoalKind; onClose: () => void }) {
  const shownGoal = useShownGoal();
  return (
    <Sheet title={t("support.pageTitle")} onClose={onClose}>
      <SupportCard kind={kind ?? shownGoal?.kind} />
      <SupportGuidance />
    </Sheet>
  );
}
