import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import type { GoalKind } from "@/domain/goal";
import { t } from "@/i18n";

import { SupportSheet } from "./SupportSheet";

export function SupportRow({ kind }: { kind?: GoalKind }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={LifeBuoy}
        title={t("support.pageTitle")}
        detail={t("support.rowDetail")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SupportSheet kind={kind} onClose={() => setIsOpen(false)} />}
    </>
  );
}
