import { splitHours } from "@/domain/streak";
import type { OutcomeResponse } from "@/domain/voice/lines";

import { t } from "./index";

/** Returns the sentence about what still stands after giving in, if there is one worth saying. */
function formatProgress({ lineId, moment }: OutcomeResponse): string | undefined {
  const { resistedCount, resistedTodayCount } = moment.activity;
  if (moment.outcome !== "gave_in") return undefined;
  if (lineId.startsWith("gave_in.afterDays")) return t("voice.progressAfterDays", { count: resistedCount });
  if (!lineId.startsWith("gave_in.busyDay")) return t("voice.progress", { count: resistedCount });
  return resistedTodayCount > 1 ? t("voice.progressToday", { resistedTodayCount }) : undefined;
}

export function formatOutcomeResponse(response: OutcomeResponse): { title: string; body: string } {
  const { lineId, moment } = response;
  const { resistedCount, resistedTodayCount } = moment.activity;
  const values = { resistedCount, resistedTodayCount, streakDays: splitHours(moment.streakHours ?? 0).days };
  const sentences = [formatProgress(response), t(`voice.${lineId}.body`, values)];
  return { title: t(`voice.${lineId}.title`, values), body: sentences.filter(Boolean).join(" ") };
}
