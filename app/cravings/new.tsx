import { useState } from "react";

import { CravingEditor } from "@/components/log/CravingEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useActions, useShownGoal } from "@/hooks/useRootState";

export default function NewCravingRoute() {
  const goal = useShownGoal();
  const { createCraving } = useActions();
  const [craving] = useState(() => goal && createCraving(goal.id, Date.now(), "resisted"));
  return goal && craving ? <CravingEditor goal={goal} initialCraving={craving} isNew /> : <NotFoundScreen />;
}
