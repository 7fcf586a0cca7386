import { databaseFile } from "./databaseFile";
import { DateTimeInput } from "./DateTimeInput";
import { device } from "./device";
import { display } from "./display";
import { files } from "./files";
import { haptics } from "./haptics";
import { links } from "./links";
import { notifications } from "./notifications";
import { createPurchaseApi } from "./purchaseApi";
import { screenReader } from "./screenReader";
import { secureStore } from "./secureStore";
import type { Services } from "./types";
import { uncaughtErrors } from "./uncaughtErrors";

export function createPhoneServices(apiUrl: string | undefined): Services {
  return {
    getPurchaseApi: apiUrl ? () => createPurchaseApi(apiUrl) : undefined,
    databaseFile,
    DateTimeInput,
    device,
    display,
    files,
    haptics,
    links,
    notifications,
    screenReader,
    secureStore,
    uncaughtErrors,
  };
}
