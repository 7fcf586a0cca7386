import Compass from "lucide-react-native/icons/compass";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useGoHome } from "@/hooks/useCloseScreen";
import { t } from "@/i18n";

import { BreatheButton } from "./BreatheButton";

export function NotFoundScreen() {
  const goHome = useGoHome();
  return (
    <Screen hasGradient footer={<Button label={t("common.goHome")} onPress={goHome} />}>
      <EmptyState icon={Compass} title={t("problems.notFound.title")} body={t("problems.notFound.body")}>
        <BreatheButton />
      </EmptyState>
    </Screen>
  );
}
