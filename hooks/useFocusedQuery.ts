import { useNavigation } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";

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
  const navigation = useNavigation();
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

  useEffect(() => {
    const reloadIfStale = () => {
      const request = latestRequest.current;
      const isStale = request?.load !== load || request.revision !== store.getState().revision;
      if (isStale && navigation.isFocused()) reload();
    };
    reloadIfStale();
    const subscriptions = [store.subscribe(reloadIfStale), navigation.addListener("focus", reloadIfStale)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [load, navigation, reload, store]);

  return { ...result, reload };
}
