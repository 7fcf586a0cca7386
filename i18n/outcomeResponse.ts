import { splitHours } from "@/domain/streak";
import type { OutcomeResponse } from "@/domain/voice/lines";

import { t } from "./index";

export function formatOutcomeResponse({ lineId, moment }: OutcomeResponse): { title: string; body: string } {
  const { resistedCount, resistedTodayCount, gaveInTodayCount } = moment.activity;
  const values = { resistedCount, resistedTodayCount, streakDays: splitHours(moment.streakHours ?? 0).days };
  const title = t(`voice.${lineId}.title`, values);
  const body = t(`voice.${lineId}.body`, values);

  // After the second time in a day, the same sentence about progress would read as a formula.
  const statesProgress = moment.outcome === "gave_in" && gaveInTodayCount <= 2;
  return { title, body: statesProgress ? `${t("voice.progress", { count: resistedCount })} ${body}` : body };
}
