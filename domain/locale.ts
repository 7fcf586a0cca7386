export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currency: string;
  decimalSeparator: string;
  /** Null if the device leaves it to the language. */
  uses24HourClock: boolean | null;
  /** IANA name. */
  timeZone: string;
}
