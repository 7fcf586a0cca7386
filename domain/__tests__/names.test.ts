import { data as ISO_CURRENCIES } from "currency-codes";

import { searchCurrencies } from "../currencies";
import { resolveTrigger } from "../triggers";

test.each([
  [" Coffee", "coffee"],
  ["AFTER   MEAL ", "after meal"],
  ["Cafe\u0301", "café"],
  [" Long  drive", "Long drive"],
])("the trigger %j resolves to %j", (input, expected) => {
  expect(resolveTrigger(input, ["coffee", "café"])).toBe(expected);
});

test.each([
  [" eur ", "EUR"],
  ["japan", "JPY"],
  ["Swiss franc", "CHF"],
  ["", "USD"],
  ["xqq", "XQQ"],
])("the currency search %j lists %s first", (searchText, expected) => {
  expect(searchCurrencies(ISO_CURRENCIES, searchText, "USD")[0].code).toBe(expected);
});
