import { Modal, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS } from "@/constants/radii";
import { SPACE } from "@/constants/spacing";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/i18n";

import { Button } from "./Button";
import { Card } from "./Card";
import { Heading } from "./Heading";
import { Column } from "./Layout";
import { StepTransition } from "./StepTransition";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + SPACE.lg, paddingBottom: insets.bottom + SPACE.lg };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={[styles.backdrop, padding]}
        keyboardShouldPersistTaps="handled"
      >
        <Card style={styles.dialog}>
          <StepTransition style={styles.content}>
            <Heading title={title} body={message} variant="subhead" />
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                onPress={() => onAnswer(true)}
              />
              <Button label={cancelLabel ?? t("common.cancel")} variant="secondary" onPress={() => onAnswer(false)} />
            </Column>
          </StepTransition>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: SPACE.lg },
  content: { gap: SPACE.lg },
  dialog: { width: "100%", maxWidth: 340, borderRadius: RADIUS.xl, padding: SPACE.xl },
});
