import Compass from "lucide-react-native/icons/compass";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useGoHome } from "@/hooks/useCloseScreen";
import { useTranslation } from "@/i18n";

import { BreatheButton } from "./BreatheButton";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <Screen hasGradient footer={<Button label={t("common.goHome")} onPress={goHome} />}>
      <EmptyState icon={Compass} title={t("problems.notFound.title")} body={t("problems.notFound.body")}>
        <BreatheButton />
      </EmptyState>
    </Screen>
  );
}
