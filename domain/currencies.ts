import { normalizeName } from "./text";

export const CURRENCY_CODE = /^[A-Z]{3}$/;

interface CurrencyRecord {
  code: string;
  /** The currency's name. */
  currency?: string;
  countries?: string[];
}

/**
 * Matches by code, name or country. An exact code comes first, then `currentCode`. A well-formed code that matches
 * nothing is offered as typed, since ISO 4217 gains codes between releases.
 */
export function searchCurrencies(records: CurrencyRecord[], searchText: string, currentCode: string): CurrencyRecord[] {
  const query = normalizeName(searchText).toUpperCase();
  const getRank = ({ code }: CurrencyRecord) => [currentCode, query].indexOf(code);
  const matches = records
    .filter(({ code, currency, countries }) => [code, currency, countries].join().toUpperCase().includes(query))
    .sort((first, second) => getRank(second) - getRank(first));
  return matches.length === 0 && CURRENCY_CODE.test(query) ? [{ code: query }] : matches;
}
