import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/Heading";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

export function SupportGuidance() {
  return (
    <Card>
      <SectionHeading title={t("support.guidanceTitle")} />
      <Text>{t("support.lightHeaded")}</Text>
      <Text>{t("support.withdrawal")}</Text>
      <Text>{t("support.notMedicalCare")}</Text>
    </Card>
  );
}
