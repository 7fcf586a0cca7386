import { StyleSheet } from "react-native";

import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

/** A shorter time goes unmentioned, since naming it would read as a reproach. */
const MIN_MENTIONED_SECONDS = 15;

export function StepIntro({
  title,
  body,
  breathingSeconds,
}: {
  title: string;
  body: string;
  breathingSeconds: number;
}) {
  const minutes = Math.floor(breathingSeconds / 60);
  return (
    <Column gap="sm" style={styles.intro}>
      {breathingSeconds >= MIN_MENTIONED_SECONDS && (
        <Text variant="detail" color="inkSoft" isCentered>
          {minutes > 0
            ? t("urge.breathedMinutes", { count: minutes })
            : t("urge.breathedSeconds", { seconds: breathingSeconds })}
        </Text>
      )}
      <Heading title={title} body={body} isCentered />
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { flexGrow: 1, justifyContent: "center" } });
