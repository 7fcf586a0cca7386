import { TEST_LOCALE } from "@/test/support/testServices";

import { getFormatters } from "../formatters";

const EVENING = { at: Date.parse("2027-01-05T18:40+01:00"), utcOffsetMinutes: 60 };
const normalizeSpaces = (text) => text.replace(/\s/g, " ");
const buildFormatters = (overrides) => getFormatters({ ...TEST_LOCALE, ...overrides });

test.each([
  [false, "6:40 PM"],
  [true, "18:40"],
])("with uses24HourClock %p a time reads %s, in the zone where it was logged", (uses24HourClock, expected) => {
  expect(normalizeSpaces(buildFormatters({ uses24HourClock }).formatTime(EVENING))).toBe(expected);
});

test.each([
  [6, false, "6–9 PM"],
  [7, false, "9 PM–12 AM"],
  [6, true, "18:00–21:00"],
])("block %i with uses24HourClock %p reads %s", (blockIndex, uses24HourClock, expected) => {
  expect(normalizeSpaces(buildFormatters({ uses24HourClock }).formatBlockRange(blockIndex))).toBe(expected);
});

test("money uses the goal's currency in the device's notation", () => {
  expect(normalizeSpaces(buildFormatters({ languageTag: "de-DE" }).formatMoney(1234.5, "EUR"))).toBe("1.234,50 €");
});
