import { createLocalBilling } from "@/test/localBilling";
import { buildEveningCravings, buildGoal, NOW } from "@/test/support/records";
import { createMemoryStorage, createTestServices, launchStore } from "@/test/support/testServices";

const MARKER = "zq7marker";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function launchWithMarkedText(services = createTestServices()) {
  const records = {
    goals: [buildGoal({ kind: "other", label: MARKER, reason: MARKER, plan: MARKER })],
    cravings: buildEveningCravings(6, { note: MARKER, triggers: [MARKER] }),
    drafts: [{ id: "draft-1", goalId: "goal-1", at: NOW, text: MARKER }],
  };
  return launchStore({ services, records, isPremium: true });
}

test("no notification holds the user's text", async () => {
  const { getState, services } = await launchWithMarkedText();
  await getState().enableReminders();
  expect(services.notifications.scheduleReminders.mock.lastCall[0]).toHaveLength(7);
  expect(JSON.stringify(services.notifications.scheduleReminders.mock.calls)).not.toContain(MARKER);
});

test("no purchase request holds the user's text", async () => {
  const verifyPurchase = jest.fn(async () => ({ status: "unreachable" }));
  const billing = createLocalBilling(createMemoryStorage());
  const { getState } = await launchWithMarkedText(
    createTestServices({ billing, getPurchaseApi: () => ({ verifyPurchase }) }),
  );
  await getState().buyPremium();
  expect(Object.keys(verifyPurchase.mock.lastCall[0])).toEqual(["installId", "purchaseId", "receipt", "store"]);
  expect(JSON.stringify(verifyPurchase.mock.calls)).not.toContain(MARKER);
});

test("stored text is findable in the database's bytes", async () => {
  const { services } = await launchWithMarkedText();
  expect(services.databaseFile.closeAndReadBytes().includes(MARKER)).toBe(true);
});

test("Delete all leaves no text in the database's bytes", async () => {
  const { getState, services } = await launchWithMarkedText();
  await getState().deleteAllData();
  expect(services.databaseFile.closeAndReadBytes().includes(MARKER)).toBe(false);
});

test("Delete all removes reminders and cached exports", async () => {
  const { getState, services } = await launchWithMarkedText();
  await getState().deleteAllData();
  expect(services.notifications.clearReminders).toHaveBeenCalled();
  expect(services.files.deleteSharedFiles).toHaveBeenCalled();
});

test("a deleted draft leaves no text in the database's bytes", async () => {
  const { getState, services } = await launchStore({ records: {} });
  await getState().saveDraft({ id: "draft-1", goalId: "goal-1", at: NOW, text: MARKER.repeat(200) });
  await getState().removeDraft("draft-1");
  expect(services.databaseFile.closeAndReadBytes().includes(MARKER)).toBe(false);
});

describe("crash reports", () => {
  async function recordCrashes(errors, crashReportsOn = true) {
    const { getState } = await launchWithMarkedText();
    if (crashReportsOn) await getState().setCrashReportsOn(true);
    for (const error of errors) await getState().recordCrash(error);
    return { getState, reports: await getState().loadCrashReports() };
  }

  test("are off by default", async () => {
    expect((await recordCrashes([new Error()], false)).reports).toEqual([]);
  });

  test("hold the error type, frames and versions", async () => {
    const { reports } = await recordCrashes([new TypeError("message")]);
    expect(reports).toEqual([
      {
        at: new Date(NOW).toISOString(),
        appVersion: "1.0.0",
        systemVersion: "test 1",
        errorType: "TypeError",
        frames: expect.arrayContaining([expect.stringMatching(/:\d+:\d+$/)]),
      },
    ]);
  });

  test.each([
    ["the message", new Error(MARKER)],
    ["a message that imitates a frame", new Error(`note\n    at ${MARKER} (file.js:1:2)`)],
    ["the name", Object.assign(new Error(), { name: MARKER })],
    ["a thrown string", MARKER],
  ])("omit user text in %s", async (_name, error) => {
    const { reports } = await recordCrashes([error]);
    expect(reports).toHaveLength(1);
    expect(JSON.stringify(reports)).not.toContain(MARKER);
  });

  test("are capped at the newest 20", async () => {
    const { reports } = await recordCrashes([new RangeError(), ...Array(20).fill(new TypeError())]);
    expect(reports.map((report) => report.errorType)).toEqual(Array(20).fill("TypeError"));
  });

  test("are deleted when switched off", async () => {
    const { getState } = await recordCrashes([new Error()]);
    await getState().setCrashReportsOn(false);
    expect(await getState().loadCrashReports()).toEqual([]);
  });
});
