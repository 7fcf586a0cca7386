import { act, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Notifications from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { HOUR_MS } from "@/domain/time";
import { buildEveningCravings, buildGoal } from "@/test/support/records";

import {
  advanceTime,
  changeAppState,
  finishTransitions,
  openTab,
  pressButtons,
  renderApp,
  setNotificationPermission,
  toggleSwitch,
} from "./support/renderApp";

describe("reminders", () => {
  const switchName = "Stormy block reminder";

  beforeEach(async () => {
    await renderApp({ records: { cravings: buildEveningCravings(8) }, isPremium: true });
    await openTab("Settings");
  });

  test("ask for no permission until the switch is used", () => {
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("are scheduled as dated local notifications", async () => {
    await toggleSwitch(switchName, true);
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
      type: "date",
      date: Date.parse("2027-01-07T17:45-05:00"),
      channelId: "reminders",
    });
  });

  test("are planned again after a log change", async () => {
    await toggleSwitch(switchName, true);
    await advanceTime(2000);
    Notifications.scheduleNotificationAsync.mockClear();
    await pressButtons("Breathe", "Skip", "Log a craving", "Resisted");
    await advanceTime(2000);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(7);
  });

  test("start breathing when tapped, even over a finished exercise", async () => {
    await pressButtons("Breathe", "Skip");
    await act(async () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]());
    expect(await screen.findByText("Breathe in")).toBeOnTheScreen();
  });

  describe.each([
    { status: "denied", granted: false, canAskAgain: false },
    { status: "denied", granted: true, canAskAgain: true },
  ])("with the permission %j", (permission) => {
    beforeEach(async () => {
      setNotificationPermission(permission);
      await toggleSwitch(switchName, true);
    });

    test("explain it, and the switch opens the system settings", async () => {
      expect(screen.getByText(/^Notifications are off for Leeward/)).toBeOnTheScreen();
      await toggleSwitch(switchName, true);
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test("begin when the user returns with the permission granted", async () => {
      setNotificationPermission({ status: "granted", granted: true });
      await changeAppState("active");
      await finishTransitions();
      expect(screen.getByText(/^Next: Thu, Jan 7/)).toBeOnTheScreen();
    });
  });
});

describe("a build with no billing", () => {
  beforeEach(async () => {
    await renderApp({ records: {} });
    await openTab("Settings");
  });

  test("says that purchases are unavailable and disables Buy", async () => {
    await pressButtons(/^Leeward Premium/);
    expect(screen.getByText("Purchases aren't available in this version")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Buy" })).toBeDisabled();
  });

  test("shares a dated export without premium", async () => {
    await pressButtons("Export data", "Export");
    const file = new File(shareAsync.mock.lastCall[0]);
    expect(file.name).toBe("leeward-2027-01-07.json");
    expect(JSON.parse(await file.text()).goals).toHaveLength(1);
  });

  test("removes the cached export on Delete all", async () => {
    await pressButtons("Export data", "Export", "Back", "Delete all data", "Delete everything");
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });
});

test("a rendering error leads to a screen from which breathing works", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp({ records: { goals: [buildGoal({ currency: "not a currency" })] } });
  consoleError.mockRestore();
  expect(screen.getByText("Leeward hit a snag")).toBeOnTheScreen();
  await pressButtons("Breathe");
  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

test("a reminder before 07:00 is scheduled without sound", async () => {
  const cravings = buildEveningCravings(8).map((craving) => ({ ...craving, at: craving.at - 12 * HOUR_MS }));
  await renderApp({ records: { cravings }, isPremium: true });
  await openTab("Settings");
  await toggleSwitch("Stormy block reminder", true);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { sound: false },
    trigger: { channelId: "silent-reminders" },
  });
});

test("an uncaught error becomes a crash report that the user can share", async () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(() => {});
  await renderApp({ records: {} });
  await openTab("Settings");
  await toggleSwitch("Crash reports", true);
  ErrorUtils.reportFatalError(new RangeError("private text"));
  await pressButtons("Share crash reports");
  screen.unmount();
  ErrorUtils.setGlobalHandler(originalHandler);
  expect(JSON.parse(await new File(shareAsync.mock.lastCall[0]).text())).toMatchObject([{ errorType: "RangeError" }]);
});
