import { useEffect, useState } from "react";

import { useRootStore } from "./useRootState";

/** Selects a voice line, records it as shown, and selects another whenever `rotationIndex` changes. */
export function useRotatingLine<LineId extends string>(
  selectLine: (history: readonly string[]) => LineId,
  rotationIndex: number,
): LineId {
  const store = useRootStore();
  const createSelection = () => ({ rotationIndex, lineId: selectLine(store.getState().settings.lineHistory) });
  const [selection, setSelection] = useState(createSelection);
  if (selection.rotationIndex !== rotationIndex) setSelection(createSelection());

  useEffect(() => store.getState().recordShownLine(selection.lineId), [store, selection]);
  return selection.lineId;
}
