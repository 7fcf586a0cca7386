import { buildCraving } from "@/test/support/records";

import { computeForecast } from "../forecast";
import { groupEntriesByDay, mergeLogEntries } from "../logEntries";
import { computePatterns } from "../patterns";
import { applyPickedTime, projectToTimeZone, snapPickedTime } from "../pickerTime";
import { planReminders } from "../reminders";
import { getStreakHours } from "../streak";
import { DAY_MS, HOUR_MS, resolveLocalTime, toLocalInstant, toWallClock } from "../time";

describe.each([
  ["America/New_York", "2027-03-14", 23],
  ["America/New_York", "2026-11-01", 25],
  ["Europe/Berlin", "2027-03-28", 23],
  ["Europe/Berlin", "2026-10-25", 25],
  ["Asia/Kolkata", "2027-03-28", 24],
  ["Australia/Lord_Howe", "2026-10-04", 23.5],
  ["Australia/Lord_Howe", "2027-04-04", 24.5],
])("in %s around %s", (timeZone, date, hoursInDay) => {
  const changeDayNumber = Date.parse(date) / DAY_MS;
  const getTime = (dayOffset, minuteOfDay) => resolveLocalTime(changeDayNumber + dayOffset, minuteOfDay, timeZone);
  const formatLocalTime = (at) => new Date(at).toLocaleTimeString("en-GB", { timeZone });
  const buildDailyCravings = (dayOffsets, minuteOfDay) =>
    dayOffsets.map((dayOffset) => buildCraving({ at: getTime(dayOffset, minuteOfDay), timeZone }));

  test(`the day has ${hoursInDay} hours`, () => {
    expect((getTime(1, 0) - getTime(0, 0)) / HOUR_MS).toBe(hoursInDay);
  });

  test("the streak counts the hours that really passed", () => {
    expect(getStreakHours(getTime(0, 0), getTime(1, 0))).toBe(Math.floor(hoursInDay));
  });

  test.each([7, 30])("the %i-day chart has that many days, with each craving on its own", (dayCount) => {
    const cravings = [...buildDailyCravings([-1, 0, 1], 0), ...buildDailyCravings([-1, 0, 1], 24 * 60 - 1)];
    const counts = computePatterns(cravings, changeDayNumber + 2, dayCount).days.map((day) => day.count);
    expect(counts).toEqual([...Array(dayCount - 4).fill(0), 2, 2, 2, 0]);
  });

  test("cravings at 18:00 stay in one forecast block", () => {
    const cravings = buildDailyCravings([-3, -2, -1, 0, 1, 2], 18 * 60);
    expect(computeForecast(cravings, cravings[0], getTime(3, 0)).combinedScores).toEqual([0, 0, 0, 0, 0, 0, 1, 0]);
  });

  test("reminders stay at 17:45 local time", () => {
    const cravings = buildDailyCravings([-8, -7, -6, -5, -4], 19 * 60);
    const now = getTime(-3, 0);
    const reminders = planReminders({ forecasts: [computeForecast(cravings, cravings[0], now)], now, timeZone });
    expect(reminders.map(({ at }) => formatLocalTime(at))).toEqual(Array(7).fill("17:45:00"));
  });
});

describe("a craving logged at 01:30 in Kolkata", () => {
  const craving = buildCraving({ at: Date.parse("2027-01-05T01:30+05:30"), timeZone: "Asia/Kolkata" });

  test("is grouped under its own local day", () => {
    const [header] = groupEntriesByDay(mergeLogEntries([craving], []));
    expect(header.dayNumber).toBe(Date.parse("2027-01-05") / DAY_MS);
  });

  test("shows 01:30 in a picker in New York", () => {
    expect(projectToTimeZone(craving, "America/New_York")).toBe(Date.parse("2027-01-05T01:30-05:00"));
  });

  test("keeps its offset when its time is edited in New York", () => {
    const edited = applyPickedTime(craving, Date.parse("2027-01-05T02:00-05:00"), "America/New_York");
    expect(edited).toEqual({ at: Date.parse("2027-01-05T02:00+05:30"), utcOffsetMinutes: 330 });
  });
});

test("midnight has hour 0", () => {
  const instant = toLocalInstant(Date.parse("2027-01-05T00:00:30+01:00"), "Europe/Berlin");
  expect(toWallClock(instant).format("YYYY-MM-DD HH:mm:ss")).toBe("2027-01-05 00:00:30");
});

test("picking the minute of the streak's start gives exactly that start", () => {
  const startAt = Date.parse("2027-01-05T10:05:30Z");
  expect(snapPickedTime(Date.parse("2027-01-05T10:05:00Z"), [startAt])).toBe(startAt);
});
