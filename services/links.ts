import { openSettings, openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

/** Each method rejects if the device has no app for the link. */
export interface Links {
  openWebsite(host: string): Promise<unknown>;
  openDialer(phoneNumber: string): Promise<unknown>;
  openTextMessage(phoneNumber: string): Promise<unknown>;
  openSystemSettings(): Promise<unknown>;
}

const extractDigits = (phoneNumber: string) => phoneNumber.replace(/\D/g, "");

export const links: Links = {
  openWebsite: (host) => openBrowserAsync(`https://${host}`),
  openDialer: (phoneNumber) => openURL(`tel:${extractDigits(phoneNumber)}`),
  openTextMessage: (phoneNumber) => openURL(`sms:${extractDigits(phoneNumber)}`),
  openSystemSettings: () => openSettings(),
};
