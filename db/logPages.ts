import { mergeLogEntries, type CravingCursor, type LogPage } from "@/domain/logEntries";

import type { SqlConnection } from "./connection";
import { queryCravingPage } from "./cravings";
import { querySlips } from "./slips";

/** Returns up to `limit` cravings older than `cursor`, merged with the slips of the same period. */
export async function queryLogPage(
  connection: SqlConnection,
  goalId: string,
  limit: number,
  cursor?: CravingCursor,
): Promise<LogPage> {
  const cravings = await queryCravingPage(connection, goalId, limit, cursor);
  const nextCursor = cravings[limit - 1];
  const slips = await querySlips(connection, goalId, { from: nextCursor?.at, until: cursor?.at });
  return { entries: mergeLogEntries(cravings, slips.reverse()), nextCursor };
}
