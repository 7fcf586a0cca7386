import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openBrowserAsync } from "expo-web-browser";
import { AccessibilityInfo, Linking } from "react-native";

import { DAY_MS } from "@/domain/time";
import { buildNoContactGoal, NOW } from "@/test/support/records";

import {
  advanceTime,
  changeAppState,
  finishTransitions,
  pickDate,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  selectSegment,
  toggleSwitch,
} from "./support/renderApp";

async function breatheFor(seconds) {
  for (let second = 0; second < seconds; second++) await advanceTime(1000);
}

test("the main journey: guided start, a minute of breathing and a saved craving", async () => {
  const { queryRows } = await renderApp();
  await pressControl("radio", "Smoking");
  await pressButtons("Continue");
  await pickDate(NOW - 3 * DAY_MS);
  await pressButtons("Continue");
  fireEvent.changeText(screen.getByLabelText("Daily cost"), "10");
  await pressButtons("Continue", "Start");
  expect(await screen.findByText("$30.00")).toBeOnTheScreen();

  await pressButtons("I have an urge");
  await selectSegment("Breathing length", "1 min");
  await breatheFor(61);
  await pressButtons("Resisted");
  await pressControl("radio", "4 of 5, strong");
  await pressControl("checkbox", "Stress");
  await pressButtons("Save");

  expect(screen.getByText("Urges resisted")).toBeOnTheScreen();
  expect(queryRows("SELECT outcome, intensity, triggers, breathingSeconds FROM cravings")).toEqual([
    { outcome: "resisted", intensity: 4, triggers: '["stress"]', breathingSeconds: 60 },
  ]);
});

describe("breathing", () => {
  beforeEach(() => renderApp({ records: {} }));

  test("plays a different haptic for each phase", async () => {
    await pressButtons("I have an urge");
    await breatheFor(12);
    expect(impactAsync.mock.calls.flat()).toEqual(["light", "heavy", "rigid", "heavy", "medium", "soft"]);
  });

  test("plays no haptic when the setting is off", async () => {
    await openTab("Settings");
    await toggleSwitch("Haptics", false);
    await pressButtons("Breathe");
    await breatheFor(5);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("announces each phase once", async () => {
    await pressButtons("I have an urge");
    await breatheFor(15);
    const announcements = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
    expect(announcements).toEqual(["Breathe in", "Hold", "Breathe out", "Breathe in"]);
  });

  test("pauses without cues in the background", async () => {
    await pressButtons("I have an urge");
    await changeAppState("background");
    impactAsync.mockClear();
    await breatheFor(10);
    await changeAppState("active");
    expect(screen.getByText("2:00 left")).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("keeps the screen awake only while it runs", async () => {
    const countWakeLocks = () => activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
    await pressButtons("I have an urge");
    expect(countWakeLocks()).toBe(1);
    await pressButtons("Pause");
    expect(countWakeLocks()).toBe(0);
  });
});

describe("a failed write", () => {
  test("of the outcome is stored once by Retry", async () => {
    const { failInserts, queryRows } = await renderApp({ records: {} });
    const clearFault = failInserts();
    await pressButtons("I have an urge", "Skip", "Gave in");
    clearFault();
    await pressButtons("Retry", "Save");
    expect(queryRows("SELECT outcome FROM cravings")).toEqual([{ outcome: "gave_in" }]);
  });

  test("of the note keeps the text for Retry", async () => {
    const { failInserts, queryRows } = await renderApp({ records: {} });
    await pressButtons("I have an urge", "Skip", "Resisted");
    const clearFault = failInserts("database or disk is full");
    fireEvent.changeText(screen.getByLabelText("Note"), "Still here");
    await finishTransitions();
    expect(screen.getByText(/Your words are still here. Your phone is out of space/)).toBeOnTheScreen();
    clearFault();
    await pressButtons("Retry");
    expect(queryRows("SELECT note FROM cravings")).toEqual([{ note: "Still here" }]);
  });

  test("of the draft keeps the text for Retry", async () => {
    const { failInserts, queryRows } = await renderApp({ records: { goals: [buildNoContactGoal()] } });
    await pressButtons("I have an urge", "Write it, don't send it");
    const clearFault = failInserts();
    fireEvent.changeText(screen.getByLabelText("Unsent draft"), "Still here");
    await finishTransitions();
    clearFault();
    await pressButtons("Retry");
    expect(queryRows("SELECT text FROM drafts")).toEqual([{ text: "Still here" }]);
  });
});

describe("support", () => {
  test("dials the crisis line of the device's region", async () => {
    await renderApp({ records: {}, regionCode: "GB" });
    await pressButtons("I have an urge", "Talk to someone", "Call 116 123");
    expect(Linking.openURL).toHaveBeenCalledWith("tel:116123");
  });

  test("opens the helpline directory in a region with no numbers", async () => {
    await renderApp({ records: {}, regionCode: "DE" });
    openBrowserAsync.mockResolvedValue({});
    await pressButtons("I have an urge", "Talk to someone", "findahelpline.com");
    expect(openBrowserAsync).toHaveBeenCalledWith("https://findahelpline.com");
  });
});
