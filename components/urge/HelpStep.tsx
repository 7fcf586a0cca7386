import Footprints from "lucide-react-native/icons/footprints";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Wind from "lucide-react-native/icons/wind";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FlowScreen } from "@/components/shell/FlowScreen";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { IconTile } from "@/components/ui/Icon";
import { Column, Row, Spacer } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/spacing";
import type { Goal } from "@/domain/goal";
import { selectIdea, type Moment, type OutcomeResponse } from "@/domain/voice/lines";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRotatingLine } from "@/hooks/useRotatingLine";
import type { UrgeFlow } from "@/hooks/useUrgeFlow";
import { t } from "@/i18n";
import { formatOutcomeResponse } from "@/i18n/outcomeResponse";

import { DraftButton } from "./DraftButton";

export function HelpStep({ flow, goal, response }: { flow: UrgeFlow; goal: Goal; response: OutcomeResponse }) {
  const { resistedCount } = response.moment.activity;
  return (
    <FlowScreen hasGradient onClose={flow.closeFlow} onBack={flow.returnToOutcome}>
      <Heading {...formatOutcomeResponse(response)} />
      {(goal.reason !== "" || goal.plan !== "") && (
        <Card isTinted>
          {goal.reason !== "" && <CaptionedText caption={t("urge.help.reason")} text={goal.reason} />}
          {goal.plan !== "" && <CaptionedText caption={t("urge.help.plan")} text={goal.plan} />}
        </Card>
      )}
      <IdeaCard moment={response.moment} />
      {resistedCount > 0 && (
        <Text variant="detail" color="inkSoft" isCentered>
          {t("urge.help.history", { count: resistedCount })}
        </Text>
      )}
      <Spacer />
      <Column>
        <Button label={t("urge.help.oneMoreMinute")} icon={Wind} onPress={flow.startRound} />
        <DraftButton flow={flow} />
        <Row>
          <Button label={t("urge.help.decided")} variant="secondary" isPaired onPress={flow.returnToOutcome} />
          <Button
            label={t("urge.help.logForNow")}
            variant="secondary"
            isPaired
            onPress={() => flow.goToStep("details")}
          />
        </Row>
      </Column>
    </FlowScreen>
  );
}

function IdeaCard({ moment }: { moment: Moment }) {
  const [ideaIndex, setIdeaIndex] = useState(0);
  const ideaId = useRotatingLine((history) => selectIdea(moment.kind, moment.localHour, history), ideaIndex);
  const idea = t(`voice.${ideaId}`);
  useAnnouncement(ideaIndex > 0 ? idea : undefined);

  return (
    <ListCard>
      <View style={styles.idea}>
        <IconTile source={Footprints} />
        <CaptionedText caption={t("urge.help.idea")} text={idea} />
      </View>
      <Button
        label={t("urge.help.anotherIdea")}
        icon={RefreshCw}
        variant="link"
        onPress={() => setIdeaIndex(ideaIndex + 1)}
      />
    </ListCard>
  );
}

function CaptionedText({ caption, text }: { caption: string; text: string }) {
  return (
    <View accessible style={styles.captionedText}>
      <Text variant="detail" color="inkSoft">
        {caption}
      </Text>
      <Text variant="subhead">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  idea: { minHeight: 100, flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.lg },
  captionedText: { flexShrink: 1 },
});
