import fc from "fast-check";
import * as v from "valibot";

import { NOW } from "@/test/support/records";

import { formatAmountInput } from "../amount";
import { createGoalFormSchema } from "../goalForm";

function parseForm(values, context = {}) {
  const schema = createGoalFormSchema({ now: NOW, currency: "CHF", decimalSeparator: ".", ...context });
  const defaults = { kind: "smoking", label: "", startAt: NOW, dailyCost: "", unitsPerDay: "", reason: "", plan: "" };
  const result = v.safeParse(schema, { ...defaults, ...values });
  return result.success ? result.output : { error: result.issues[0].message };
}

describe.each([".", ","])("with %s as the decimal separator", (decimalSeparator) => {
  test.each([
    "7,50",
    "7.50",
    " 7.5 ",
    "€7,50",
    "7,50\u00A0€",
    "$ 7.50",
    "R$7,50",
    "CHF 7.50",
    "Fr. 7.50",
    "7,5 kr.",
    "７．５",
    "٧٫٥",
    "07.5",
  ])("%j is 7.5", (dailyCost) => {
    expect(parseForm({ dailyCost }, { decimalSeparator }).dailyCost).toBe(7.5);
  });

  test.each([
    ["1,000.00", 1000],
    ["1.000,00", 1000],
    ["1 000", 1000],
    [",5", 0.5],
    ["0.500", 0.5],
    ["7.", 7],
    ["7,-", 7],
    ["0", 0],
    [" ", null],
  ])("%j is %p", (dailyCost, expected) => {
    expect(parseForm({ dailyCost }, { decimalSeparator }).dailyCost).toBe(expected);
  });

  test.each([
    ["1000.01", "tooHigh"],
    ["-5", "negative"],
    ["ten", "notANumber"],
    ["5-10", "notANumber"],
    ["1.2.3", "notANumber"],
    ["7 50", "notANumber"],
    ["50p", "notANumber"],
    ["50¢", "notANumber"],
    ["1e2", "notANumber"],
    ["1.23456", "tooManyDecimals"],
  ])("%j is rejected as %s", (dailyCost, error) => {
    expect(parseForm({ dailyCost }, { decimalSeparator })).toEqual({ error });
  });

  test("a stored cost survives being edited unchanged", () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), (thousandths) => {
        const dailyCost = formatAmountInput(thousandths / 1000, decimalSeparator);
        expect(parseForm({ dailyCost }, { decimalSeparator }).dailyCost).toBe(thousandths / 1000);
      }),
    );
  });
});

test.each([
  ["1,000", ".", 1000],
  ["1.000", ".", 1],
  ["1,000", ",", 1],
  ["1.000", ",", 1000],
])("%s with the decimal separator %s is %d", (dailyCost, decimalSeparator, expected) => {
  expect(parseForm({ dailyCost }, { decimalSeparator }).dailyCost).toBe(expected);
});

test("a future start is rejected", () => {
  expect(parseForm({ startAt: NOW + 1 })).toEqual({ error: "future" });
});

test("a start before the latest slip is rejected", () => {
  expect(parseForm({ startAt: NOW - 2 }, { latestSlipAt: NOW - 1 })).toEqual({ error: "beforeSlip" });
});

test("a label of only spaces is rejected", () => {
  expect(parseForm({ kind: "other", label: " \u200B " })).toEqual({ error: "labelBlank" });
});

test("a label's length is counted in code points", () => {
  expect(parseForm({ kind: "other", label: "🙂".repeat(40) }).label).toBe("🙂".repeat(40));
  expect(parseForm({ kind: "other", label: "🙂".repeat(41) })).toEqual({ error: "tooLong" });
});

test("a cost typed before switching to no contact is dropped", () => {
  expect(parseForm({ kind: "no_contact", dailyCost: "not a number" }).dailyCost).toBeNull();
});
