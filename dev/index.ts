import "@expo/metro-runtime";

import Constants from "expo-constants";
import { DevSettings, Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { createPhoneServices } from "@/services/phoneServices";
import { start } from "@/start";
import { createLocalBilling } from "@/test/localBilling";

import { createBrowserServices } from "./browser/browserServices";
import { mountDevPanel } from "./browser/devPanel";
import { enableSpaceKeyActivation } from "./browser/keyboard";
import { createDevActions } from "./devActions";
import { FAKE_SERVER_PORT } from "./testPurchases";

const isBrowser = Platform.OS === "web";
const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${FAKE_SERVER_PORT}`;
const services = isBrowser ? createBrowserServices(apiUrl) : createPhoneServices(apiUrl);

const store = start({ ...services, billing: createLocalBilling(services.secureStore) });
const devActions = createDevActions(store, services.secureStore);

if (isBrowser) {
  // Detaches inactive tabs, which phones do by default.
  enableScreens();
  enableSpaceKeyActivation();
  mountDevPanel(devActions);
} else {
  for (const { label, run } of devActions) DevSettings.addMenuItem(label, run);
}
