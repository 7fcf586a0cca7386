import { useState } from "react";

import { DateTimeField } from "@/components/shell/DateTimeField";
import { StackScreen } from "@/components/shell/StackScreen";
import { SubmitButton } from "@/components/shell/SubmitButton";
import { FreeTextField } from "@/components/support/FreeTextField";
import type { Goal } from "@/domain/goal";
import { validateSlipTime } from "@/domain/slip";
import { isTooLong, MAX_LENGTH } from "@/domain/text";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useActions } from "@/hooks/useRootState";
import { useServices } from "@/hooks/useServices";
import { useSlipFeedback } from "@/hooks/useSlipFeedback";
import { useWrite } from "@/hooks/useWrite";
import { t } from "@/i18n";

export function ResetStreakScreen({ goal }: { goal: Goal }) {
  const { device } = useServices();
  const { resetStreak, showToast } = useActions();
  const { showResetToast } = useSlipFeedback();
  const write = useWrite();
  const [slipId] = useState(device.createId);
  const [time, setTime] = useState(() => ({ at: Date.now(), pickedAt: Date.now() }));
  const [note, setNote] = useState("");
  const closeWithoutAsking = useDiscardGuard(note !== "");
  const timeErrorKey = validateSlipTime(time.at, goal, time.pickedAt);
  const timeError = timeErrorKey && t(`validation.${timeErrorKey}`);

  async function submitReset(): Promise<void> {
    if (timeError || isTooLong(note, MAX_LENGTH.note)) return showToast(t("validation.checkFields"));
    await resetStreak({ id: slipId, goalId: goal.id, at: time.at, note: note.trim() || null });
    showResetToast(goal.id);
    closeWithoutAsking();
  }

  return (
    <StackScreen
      title={t("slip.title")}
      body={t("slip.resetBody")}
      footer={
        <SubmitButton label={t("slip.reset")} failure={write.failure} onSubmit={() => write.submit(submitReset)} />
      }
    >
      <DateTimeField
        label={t("slip.resetTime")}
        value={time.at}
        minimum={goal.startAt}
        error={timeError}
        onChange={(at) => setTime({ at, pickedAt: Date.now() })}
      />
      <FreeTextField
        label={t("craving.note")}
        placeholder={t("slip.notePlaceholder")}
        multiline
        maxLength={MAX_LENGTH.note}
        value={note}
        onChangeText={setNote}
      />
    </StackScreen>
  );
}
