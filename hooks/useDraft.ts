import { useState } from "react";

import { isTooLong, MAX_LENGTH } from "@/domain/text";
import { t } from "@/i18n";

import { useAnnouncement } from "./useAnnouncement";
import { useActions } from "./useRootState";
import { useServices } from "./useServices";
import { useWrite } from "./useWrite";

export type DraftEditorState = ReturnType<typeof useDraft>;

/** Holds the one unsent draft of an urge flow and saves it on every change. */
export function useDraft(goalId: string | undefined) {
  const { device } = useServices();
  const { saveDraft, showToast } = useActions();
  const write = useWrite();
  const [draft, setDraft] = useState(() => ({ id: device.createId(), at: Date.now(), text: "" }));
  const [isOpen, setIsOpen] = useState(false);
  const [closingMessage, setClosingMessage] = useState<string>();
  useAnnouncement(closingMessage);

  async function saveText(text: string): Promise<void> {
    if (goalId) await saveDraft({ ...draft, goalId, text });
  }

  function saveAndClose(text: string, message: string): void {
    if (isTooLong(text, MAX_LENGTH.draft)) return showToast(t("validation.tooLong", { max: MAX_LENGTH.draft }));
    write.submit(async () => {
      await saveText(text);
      if (draft.text.trim() !== "") setClosingMessage(message);
      setDraft({ ...draft, text });
      setIsOpen(false);
    });
  }

  return {
    text: draft.text,
    isOpen,
    closingMessage,
    failure: write.failure,
    hasUnsavedText: write.failure !== null || isTooLong(draft.text, MAX_LENGTH.draft),
    openEditor: () => setIsOpen(true),
    closeEditor: () => setIsOpen(false),
    changeText(text: string) {
      setClosingMessage(undefined);
      setDraft({ ...draft, text });
      if (!isTooLong(text, MAX_LENGTH.draft)) write.autosave(() => saveText(text));
    },
    keepDraft: () => saveAndClose(draft.text, t("drafts.kept")),
    discardDraft: () => saveAndClose("", t("drafts.discarded")),
  };
}
