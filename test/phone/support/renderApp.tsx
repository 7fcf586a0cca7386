import { readdirSync } from "node:fs";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Localization from "expo-localization";
import * as Notifications from "expo-notifications";
import { ExpoRoot } from "expo-router";
import * as SecureStore from "expo-secure-store";
import * as SQLite from "expo-sqlite";
import { AppState, NativeModules, Platform } from "react-native";

import { RootProviders } from "@/components/shell/RootProviders";
import { DURATION_MS } from "@/constants/durations";
import { createPhoneServices } from "@/services/phoneServices";
import { tickClock } from "@/store/clockStore";
import { NOW, TIME_ZONE } from "@/test/support/records";
import { createSqliteFile } from "@/test/support/sqliteFile";
import { createMemoryStorage, launchStore } from "@/test/support/testServices";

/** The equivalent of Metro's `require.context` over app/. */
const routeContext = Object.assign((routePath) => jest.requireActual(`@/app/${routePath}`), {
  keys: () =>
    readdirSync("app", { recursive: true })
      .filter((fileName) => fileName.endsWith(".tsx"))
      .map((fileName) => `./${fileName}`),
});

export function setNotificationPermission(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

function resetNativeModules(sqliteFile, regionCode) {
  const storage = createMemoryStorage();
  jest.clearAllMocks();
  SQLite.openDatabaseAsync.mockImplementation(sqliteFile.open);
  SQLite.deleteDatabaseAsync.mockImplementation(sqliteFile.delete);
  SecureStore.getItemAsync.mockImplementation(storage.getItem);
  SecureStore.setItemAsync.mockImplementation(storage.setItem);
  Localization.getLocales.mockReturnValue([{ languageTag: "en-US", regionCode, currencyCode: null }]);
  Localization.getCalendars.mockReturnValue([{ timeZone: TIME_ZONE, uses24hourClock: false }]);
  setNotificationPermission({ status: "granted", granted: true, canAskAgain: true });
}

/** Renders the real routes with the phone's own services. Only the native modules beneath them are replaced. */
export async function renderApp({ regionCode = "US", ...launchOptions } = {}) {
  jest.useFakeTimers({ now: NOW });
  tickClock();
  const sqliteFile = createSqliteFile();
  resetNativeModules(sqliteFile, regionCode);
  const { store, services } = await launchStore({ services: createPhoneServices(undefined), ...launchOptions });

  render(
    <RootProviders services={services} store={store}>
      <ExpoRoot context={routeContext} location="/" />
    </RootProviders>,
  );
  await finishTransitions();
  return sqliteFile;
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The first call lets a pending write mount the next step, and the second ends that step's entrance. */
export async function finishTransitions() {
  await advanceTime(0);
  await advanceTime(DURATION_MS.transition);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await finishTransitions();
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl("button", name);
}

export const openTab = (name) => pressControl(Platform.OS === "ios" ? "button" : "tab", name);

export async function toggleSwitch(name, value) {
  fireEvent(screen.getByRole("switch", { name }), "valueChange", value);
  await finishTransitions();
}

export async function selectSegment(groupLabel, optionLabel) {
  const systemControl = screen.getByLabelText(groupLabel);
  if (!systemControl.props.values) return pressControl("radio", optionLabel);
  fireEvent(systemControl, "change", {
    nativeEvent: { selectedSegmentIndex: systemControl.props.values.indexOf(optionLabel) },
  });
}

export async function pickDate(timestamp) {
  if (Platform.OS === "android") {
    NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp });
    await pressButtons(/^Date, /);
  } else {
    await act(async () => screen.getByLabelText("Date").props.onChange({ nativeEvent: { timestamp } }));
  }
}

export function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  return act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}
