export type AmountError = "notANumber" | "negative" | "tooManyDecimals";
export type ParsedAmount = { value: number | null; error?: undefined } | { value?: undefined; error: AmountError };

export interface AmountOptions {
  decimalSeparator: string;
  /** Lowercase words that may precede or follow the number. Any other word, such as "cents", changes its meaning. */
  unitWords: readonly string[];
}

/** Arabic-Indic, Persian, Devanagari and Bengali, which decimal keypads emit in those locales. */
const NATIVE_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯";
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, "g");
const CURRENCY_SYMBOL = /^[a-z]{0,2}[$£¥฿\u20A0-\u20C0]$/;
const NUMBER_WITH_AFFIXES = /^(\D*?) ?((?:\d[\d.,' ]*|[.,]\d*)?\d)(?:[.,]-?)? ?(\D*)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d+))?$/;
const MAX_DECIMALS = 3;
const MAX_INPUT_LENGTH = 40;

function normalizeAmountText(input: string): string {
  return input
    .normalize("NFKC")
    .toLowerCase()
    .replace(NATIVE_DIGIT, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .replace(/٫/g, ".")
    .replace(/[٬’]/g, "'")
    .replace(/([a-z])\./g, "$1 ")
    .replace(/[\s\u200B-\u200F]+/g, " ")
    .trim();
}

/** Splits `digits` at its decimal separator. Only the ambiguous forms "1,000" and "1.000" depend on the locale. */
function splitNumber(digits: string, decimalSeparator: string): { whole: string; fraction: string } | null {
  const [, groupedWhole, groupSeparator, groupedFraction = ""] = GROUPED_NUMBER.exec(digits) ?? [];
  const [, whole, fraction = ""] = UNGROUPED_NUMBER.exec(digits) ?? [];
  const isGrouped = groupedWhole !== undefined && (whole === undefined || groupSeparator !== decimalSeparator);
  if (isGrouped) return { whole: groupedWhole.replace(/\D/g, ""), fraction: groupedFraction };
  return whole === undefined ? null : { whole, fraction };
}

/** Parses a non-negative number as people type it. A blank `input` gives a null value. */
export function parseAmount(input: string, { decimalSeparator, unitWords }: AmountOptions): ParsedAmount {
  const text = normalizeAmountText(input);
  if (text === "") return { value: null };
  if (text.length > MAX_INPUT_LENGTH) return { error: "notANumber" };

  const [, prefix = "", digits, suffix = ""] = NUMBER_WITH_AFFIXES.exec(text) ?? [];
  if (digits === undefined) return { error: "notANumber" };
  if (/[-−–]/.test(prefix)) return { error: "negative" };

  const isAllowedAffix = (affix: string) => affix === "" || CURRENCY_SYMBOL.test(affix) || unitWords.includes(affix);
  const parts = splitNumber(digits, normalizeAmountText(decimalSeparator));
  if (!parts || !isAllowedAffix(prefix) || !isAllowedAffix(suffix)) return { error: "notANumber" };
  if (parts.fraction.replace(/0+$/, "").length > MAX_DECIMALS) return { error: "tooManyDecimals" };
  return { value: Number(`0${parts.whole}.${parts.fraction}`) };
}

/** The inverse of `parseAmount`, for filling in a field. */
export function formatAmountInput(value: number | null, decimalSeparator: string): string {
  return value === null ? "" : String(value).replace(".", decimalSeparator);
}
