import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";

import { WriteNotice } from "@/components/shell/WriteNotice";
import { FreeTextField } from "@/components/support/FreeTextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { isTooLong, MAX_LENGTH, normalizeName } from "@/domain/text";
import { useActions } from "@/hooks/useRootState";
import { useWrite } from "@/hooks/useWrite";
import { t } from "@/i18n";

interface TriggerSheetProps {
  onAdd: (trigger: string) => void;
  onClose: () => void;
  /** The chips of every trigger. */
  children: ReactNode;
}

export function TriggerSheet({ onAdd, onClose, children }: TriggerSheetProps) {
  const { addCustomTrigger } = useActions();
  const write = useWrite();
  const [input, setInput] = useState("");
  const name = normalizeName(input);
  const isValid = name !== "" && !isTooLong(name, MAX_LENGTH.trigger);

  function addTrigger(onAdded?: () => void): void {
    if (!isValid) return;
    write.submit(async () => {
      onAdd(await addCustomTrigger(name));
      setInput("");
      onAdded?.();
    });
  }

  function closeSheet(): void {
    addTrigger();
    onClose();
  }

  return (
    <Sheet
      title={t("craving.allTriggers")}
      onClose={closeSheet}
      onDone={name === "" ? onClose : () => addTrigger(onClose)}
    >
      <FreeTextField
        label={t("craving.newTrigger")}
        maxLength={MAX_LENGTH.trigger}
        value={input}
        onChangeText={setInput}
        returnKeyType="done"
        onSubmitEditing={() => addTrigger()}
      />
      <WriteNotice failure={write.failure} />
      <Button label={t("craving.addTrigger")} icon={Plus} disabled={!isValid} onPress={() => addTrigger()} />
      {children}
    </Sheet>
  );
}
