import Smartphone from "lucide-react-native/icons/smartphone";
import UserX from "lucide-react-native/icons/user-x";

import { SupportRow } from "@/components/support/SupportRow";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import type { GoalKind } from "@/domain/goal";
import { t } from "@/i18n";

export function PrivacyCard({ kind }: { kind: GoalKind }) {
  return (
    <>
      <ListCard>
        <ListRow icon={UserX} title={t("welcome.noAccount.title")} detail={t("welcome.noAccount.detail")} />
        <ListRow icon={Smartphone} title={t("welcome.noUpload.title")} detail={t("welcome.noUpload.detail")} />
      </ListCard>
      <ListCard>
        <SupportRow kind={kind} />
      </ListCard>
    </>
  );
}
