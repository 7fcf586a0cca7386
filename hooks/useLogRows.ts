import { useCallback, useMemo, useRef, useState } from "react";

import { groupEntriesByDay, type LogPage } from "@/domain/logEntries";

import { useFocusedQuery } from "./useFocusedQuery";
import { useRootStore } from "./useRootState";

const PAGE_SIZE = 60;

/** Pages through a goal's log. After a write, the pages loaded so far are read again, which keeps the scroll position. */
export function useLogRows(goalId: string) {
  const store = useRootStore();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const lastResult = useRef<LogPage & { revision: number; limit: number }>(undefined);

  const query = useFocusedQuery(
    useCallback(async () => {
      const { revision, loadLogPage } = store.getState();
      const loaded = lastResult.current;
      const canAppend = loaded?.revision === revision && loaded.limit < limit;
      const page = await (canAppend
        ? loadLogPage(goalId, limit - loaded.limit, loaded.nextCursor)
        : loadLogPage(goalId, limit));
      const entries = canAppend ? loaded.entries.concat(page.entries) : page.entries;
      lastResult.current = { entries, nextCursor: page.nextCursor, revision, limit };
      return lastResult.current;
    }, [goalId, limit, store]),
  );
  const { data } = query;
  const rows = useMemo(() => data && groupEntriesByDay(data.entries), [data]);

  return {
    query,
    rows,
    loadNextPage() {
      if (data?.nextCursor) setLimit(data.limit + PAGE_SIZE);
    },
  };
}
