import type { Craving } from "./craving";
import type { Slip } from "./slip";
import { getDayNumber } from "./time";

export type LogEntry = ({ type: "craving" } & Craving) | ({ type: "slip" } & Slip);

export type CravingCursor = Pick<Craving, "at" | "id">;

export interface LogPage {
  entries: LogEntry[];
  /** Undefined on the last page. */
  nextCursor?: CravingCursor;
}

export type LogRow =
  | { type: "day"; key: string; dayNumber: number }
  | { type: "entry"; key: string; entry: LogEntry; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Merges two lists that are sorted newest first. A slip sorts above the craving that caused it. */
export function mergeLogEntries(cravings: Craving[], slips: Slip[]): LogEntry[] {
  const entries: LogEntry[] = [
    ...slips.map((slip) => ({ type: "slip" as const, ...slip })),
    ...cravings.map((craving) => ({ type: "craving" as const, ...craving })),
  ];
  return entries.sort((first, second) => second.at - first.at);
}

/** Inserts a header row wherever the local day changes. */
export function groupEntriesByDay(entries: LogEntry[]): LogRow[] {
  const dayNumbers = entries.map(getDayNumber);
  return entries.flatMap((entry, index): LogRow[] => {
    const dayNumber = getDayNumber(entry);
    const isFirstOfDay = dayNumber !== dayNumbers[index - 1];
    const isLastOfDay = dayNumber !== dayNumbers[index + 1];
    const key = `${entry.type}:${entry.id}`;
    const row: LogRow = { type: "entry", key, entry, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ type: "day", key: `day:${key}`, dayNumber }, row] : [row];
  });
}
