import { data } from 'currency-codes';

import type { Option } from '@/components/fields/OptionList';
import { CURRENCY_CODE } from '@/domain/records';

const COMMON = ['INR', 'USD', 'EUR', 'GBP'];
/** ISO 4217 also lists metals and units of account, which buy no fuel. */
const NOT_MONEY = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export function currencyName(code: string): string {
  return data.find((entry) => entry.code === code)?.currency ?? code;
}

/** The currencies whose code, name or country matches, the likeliest first. */
export function searchCurrencies(query: string, current: string): Option<string>[] {
  const wanted = query.trim().toUpperCase();
  const first = [wanted, current, ...COMMON];
  const rank = (code: string): number =>
    first.includes(code) ? first.indexOf(code) : first.length;
  const options = data
    .filter(
      ({ code, currency, countries }) =>
        !NOT_MONEY.test(code) &&
        [code, currency, ...countries].some((text) => text.toUpperCase().includes(wanted)),
    )
    .sort((a, b) => rank(a.code) - rank(b.code))
    .map(({ code, currency }) => ({ value: code, label: currency, detail: code }));
  // A currency newer than the list can be typed by its code.
  return options.length === 0 && CURRENCY_CODE.test(wanted)
    ? [{ value: wanted, label: 'Use this code', detail: wanted }]
    : options;
}
