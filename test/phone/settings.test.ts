import { act, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Notifications from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { buildEveningCravings, buildGoal } from "@/test/support/records";

import {
  changeAppState,
  finishTransitions,
  pressButtons,
  pressControl,
  renderApp,
  setNotificationPermission,
  toggleSwitch,
} from "./support/renderApp";

describe("reminders", () => {
  const switchName = "Stormy block reminder";

  beforeEach(async () => {
    await renderApp({ records: { cravings: buildEveningCravings(8) }, isPremium: true });
    await pressControl("tab", "Settings");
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

  test("open breathing when tapped", async () => {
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
      expect(screen.getByRole("switch", { name: switchName })).toBeChecked();
    });
  });
});

describe("a build with no billing", () => {
  beforeEach(async () => {
    await renderApp({ records: {} });
    await pressControl("tab", "Settings");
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
