import type { ComponentType } from "react";

import type { DatabaseFile } from "@/db/database";

import type { Billing } from "./billing";
import type { DateTimeInputProps } from "./DateTimeInput";
import type { Device } from "./device";
import type { Display } from "./display";
import type { Files } from "./files";
import type { Haptics } from "./haptics";
import type { Links } from "./links";
import type { Notifications } from "./notifications";
import type { PurchaseApi } from "./purchaseApi";
import type { ScreenReader } from "./screenReader";
import type { SecureStore } from "./secureStore";
import type { UncaughtErrors } from "./uncaughtErrors";

export interface Services {
  /** Absent in a build that cannot sell. */
  billing?: Billing;
  /** Absent in a build with no server address. */
  getPurchaseApi?: () => PurchaseApi;
  databaseFile: DatabaseFile;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  device: Device;
  display: Display;
  files: Files;
  haptics: Haptics;
  links: Links;
  notifications: Notifications;
  screenReader: ScreenReader;
  secureStore: SecureStore;
  uncaughtErrors: UncaughtErrors;
}
