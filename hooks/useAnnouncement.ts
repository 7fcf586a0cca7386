import { useEffect } from "react";

import { useServices } from "./useServices";

/** Has the screen reader read `text` each time it changes. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) screenReader.announceText(text);
  }, [screenReader, text]);
}
