import { StyleSheet } from "react-native";

import { FlowScreen } from "@/components/shell/FlowScreen";
import { WriteNotice } from "@/components/shell/WriteNotice";
import { FreeTextField } from "@/components/support/FreeTextField";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Layout";
import { MAX_LENGTH } from "@/domain/text";
import type { DraftEditorState } from "@/hooks/useDraft";
import { t } from "@/i18n";

export function DraftEditor({ draft, onClose }: { draft: DraftEditorState; onClose: () => void }) {
  const actions = (
    <Row>
      <Button label={t("drafts.discard")} variant="secondary" isPaired onPress={draft.discardDraft} />
      <Button label={t("drafts.keep")} isPaired onPress={draft.keepDraft} />
    </Row>
  );

  return (
    <FlowScreen
      onClose={onClose}
      onBack={draft.closeEditor}
      footer={draft.failure ? <WriteNotice failure={draft.failure} /> : actions}
    >
      <Heading title={t("drafts.open")} body={t("drafts.hint")} />
      <FreeTextField
        label={t("drafts.field")}
        placeholder={t("drafts.placeholder")}
        multiline
        maxLength={MAX_LENGTH.draft}
        value={draft.text}
        onChangeText={draft.changeText}
        style={styles.input}
      />
    </FlowScreen>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
