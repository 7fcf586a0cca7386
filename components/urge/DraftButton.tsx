import PenLine from "lucide-react-native/icons/pen-line";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { UrgeFlow } from "@/hooks/useUrgeFlow";
import { t } from "@/i18n";

/** Renders only for a no-contact goal. */
export function DraftButton({ flow, onOpen }: { flow: UrgeFlow; onOpen?: () => void }) {
  const { openEditor, closingMessage } = flow.draft;
  if (flow.goal?.kind !== "no_contact") return null;

  function handlePress(): void {
    onOpen?.();
    openEditor();
  }

  return (
    <Column gap="xs">
      <Button label={t("drafts.open")} icon={PenLine} variant="secondary" onPress={handlePress} />
      {closingMessage ? (
        <Text variant="detail" color="inkSoft" isCentered>
          {closingMessage}
        </Text>
      ) : null}
    </Column>
  );
}
