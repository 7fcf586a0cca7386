import * as v from "valibot";

import { parseAmount, type AmountError, type AmountOptions } from "./amount";
import { MAX_DAILY_COST, MAX_UNITS_PER_DAY, type GoalKind } from "./goal";
import { isTooLong, MAX_LENGTH, normalizeName } from "./text";

/** The schema's issue messages, which are keys of the catalogue's `validation` section. */
export type GoalFormError =
  AmountError | "kindMissing" | "labelBlank" | "tooLong" | "tooHigh" | "future" | "beforeSlip";

export interface GoalFormValues {
  kind: GoalKind;
  label: string;
  startAt: number;
  dailyCost: string;
  unitsPerDay: string;
  reason: string;
  plan: string;
}

export interface GoalFormContext {
  now: number;
  latestSlipAt?: number;
  currency: string;
  decimalSeparator: string;
}

export type GoalInput = v.InferOutput<ReturnType<typeof createGoalFormSchema>>;

const CURRENCY_WORDS = "usd eur gbp dollar dollars euro euros pound pounds kr fr zł kč ft lei r rs rm rp 円 元 원";
const UNIT_WORDS = "cigarette cigarettes cig cigs time times x";

function createAmountSchema(maxValue: number, options: AmountOptions) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue }) => {
      const { value = null, error } = parseAmount(dataset.value, options);
      if (error) addIssue({ message: error });
      return value;
    }),
    v.check((value) => value === null || value <= maxValue, "tooHigh"),
  );
}

const checkLength = (maxLength: number) => v.check((text: string) => !isTooLong(text, maxLength), "tooLong");

/** Validates the fields that the chosen kind shows. A hidden field becomes null, whatever was typed into it. */
export function createGoalFormSchema({ now, latestSlipAt = -Infinity, currency, decimalSeparator }: GoalFormContext) {
  const ignoredField = v.pipe(
    v.string(),
    v.transform(() => null),
  );
  const label = v.pipe(v.string(), v.transform(normalizeName), v.nonEmpty("labelBlank"), checkLength(MAX_LENGTH.label));
  const dailyCost = createAmountSchema(MAX_DAILY_COST, {
    decimalSeparator,
    unitWords: [currency.toLowerCase(), ...CURRENCY_WORDS.split(" ")],
  });
  const unitsPerDay = createAmountSchema(MAX_UNITS_PER_DAY, { decimalSeparator, unitWords: UNIT_WORDS.split(" ") });
  const ownWords = v.pipe(v.string(), v.trim(), checkLength(MAX_LENGTH.ownWords));
  const commonEntries = {
    startAt: v.pipe(v.number(), v.maxValue(now, "future"), v.minValue(latestSlipAt, "beforeSlip")),
    reason: ownWords,
    plan: ownWords,
  };

  return v.variant(
    "kind",
    [
      v.object({
        ...commonEntries,
        kind: v.picklist(["smoking", "vaping"]),
        label: ignoredField,
        dailyCost,
        unitsPerDay,
      }),
      v.object({
        ...commonEntries,
        kind: v.literal("no_contact"),
        label: ignoredField,
        dailyCost: ignoredField,
        unitsPerDay: ignoredField,
      }),
      v.object({ ...commonEntries, kind: v.literal("other"), label, dailyCost, unitsPerDay: ignoredField }),
    ],
    "kindMissing",
  );
}
