import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

export function LockedFeature({ title, body }: { title: string; body: string }) {
  return (
    <EmptyState icon={Lock} title={title} body={body}>
      <Button label={t("common.unlock")} onPress={() => router.navigate("/paywall")} />
    </EmptyState>
  );
}
