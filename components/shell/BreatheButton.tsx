import { router } from "expo-router";
import Wind from "lucide-react-native/icons/wind";

import { Button } from "@/components/ui/Button";
import { t } from "@/i18n";

export function BreatheButton() {
  return (
    <Button
      label={t("common.breathe")}
      icon={Wind}
      variant="quiet"
      size="pill"
      onPress={() => router.navigate("/breathe")}
    />
  );
}
