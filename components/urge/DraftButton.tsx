import PenLine from "lucide-react-native/icons/pen-line";

import { SupportCard } from "@/components/support/SupportCard";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useSelfHarmCheck } from "@/hooks/useSelfHarmCheck";
import type { UrgeFlow } from "@/hooks/useUrgeFlow";
import { t } from "@/i18n";

/** Renders only for a no-contact goal. */
export function DraftButton({ flow, onOpen }: { flow: UrgeFlow; onOpen?: () => void }) {
  const { text, openEditor, closingMessage } = flow.draft;
  const showsSupport = useSelfHarmCheck(text);
  if (flow.goal?.kind !== "no_contact") return null;

  function handlePress(): void {
    onOpen?.();
    openEditor();
  }

  return (
    <Column gap="sm">
      <Button label={t("drafts.open")} icon={PenLine} variant="secondary" onPress={handlePress} />
      {closingMessage ? (
        <Text variant="detail" color="inkSoft" isCentered>
          {closingMessage}
        </Text>
      ) : null}
      {showsSupport && <SupportCard kind={flow.goal.kind} />}
    </Column>
  );
}
