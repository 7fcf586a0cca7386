import { device } from "@/services/device";
import { display } from "@/services/display";
import { haptics } from "@/services/haptics";
import { links } from "@/services/links";
import { createPurchaseApi } from "@/services/purchaseApi";
import type { Services } from "@/services/types";

import { databaseFile } from "./databaseFile";
import { DateTimeInput } from "./DateTimeInput";
import { files } from "./files";
import { notifications } from "./notifications";
import { screenReader } from "./screenReader";

/** The real services where a browser supports them, and stand-ins for the rest. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    databaseFile,
    device,
    links,
    getPurchaseApi: () => createPurchaseApi(apiUrl),
    DateTimeInput,
    files,
    notifications,
    screenReader,
    display: {
      ...display,
      setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === "system" ? "" : appearance;
      },
    },
    haptics: {
      // Browsers log an error for a vibration that precedes the first user gesture.
      playCue: (cue) => navigator.userActivation.hasBeenActive && haptics.playCue(cue),
    },
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    uncaughtErrors: {
      subscribe(listener) {
        const handleError = (event: ErrorEvent) => listener(event.error);
        window.addEventListener("error", handleError);
        return () => window.removeEventListener("error", handleError);
      },
    },
  };
}
