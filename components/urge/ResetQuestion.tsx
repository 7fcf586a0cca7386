import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

export function ResetQuestion(props: { value: boolean; onChange: (resetsStreak: boolean) => void }) {
  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{t("slip.question")}</Text>
        <Text variant="detail" color="inkSoft">
          {t("slip.questionHint")}
        </Text>
      </View>
      <Segments
        {...props}
        label={t("slip.question")}
        options={[false, true]}
        getOptionLabel={(resetsStreak) => t(resetsStreak ? "slip.yes" : "slip.no")}
      />
    </Card>
  );
}
