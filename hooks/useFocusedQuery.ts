import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { useRootStore } from "./useRootState";

export interface Query<Data> {
  /** Undefined until the first result. The previous result stays while a newer one loads. */
  data?: Data;
  hasError: boolean;
  reload: () => void;
}

/** Runs `load` while the screen is focused, and again when the records change. `load` must be memoized. */
export function useFocusedQuery<Data>(load: () => Promise<Data>): Query<Data> {
  const store = useRootStore();
  const [result, setResult] = useState<Omit<Query<Data>, "reload">>({ hasError: false });
  const latestRequest = useRef<{ load: typeof load; revision: number }>(undefined);

  const reload = useCallback(() => {
    const request = { load, revision: store.getState().revision };
    latestRequest.current = request;
    load().then(
      (data) => {
        if (latestRequest.current === request) setResult({ data, hasError: false });
      },
      (error: unknown) => {
        if (latestRequest.current !== request) return;
        store.getState().handleDatabaseError(error);
        setResult({ hasError: true });
      },
    );
  }, [load, store]);

  useFocusEffect(
    useCallback(() => {
      const reloadIfStale = () => {
        const request = latestRequest.current;
        if (request?.load !== load || request.revision !== store.getState().revision) reload();
      };
      reloadIfStale();
      return store.subscribe(reloadIfStale);
    }, [load, reload, store]),
  );

  return { ...result, reload };
}
