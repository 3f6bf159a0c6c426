import { memoize } from '@/shared/collections';
import { CURRENCIES_IN_USE } from '@/shared/services/region/country-currencies';

const USUAL_CURRENCIES = ['INR', 'USD', 'EUR', 'GBP', 'CAD', 'MXN'];
const MOST_OFFERED = 8;

export interface Currency {
  code: string;
  name: string;
}

// Hermes has no Intl.DisplayNames, so the name is what is left of an amount without its number.
export const currenciesIn = memoize((locale: string) =>
  memoize((code: string): Currency => {
    const name = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: code,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .replace(/\p{Nd}/u, '')
      .trim();
    return { code, name: name.charAt(0).toUpperCase() + name.slice(1) };
  }),
);

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();

/** By code, then by name. With nothing typed, the present one and the usual ones. */
export function findCurrencies(typed: string, present: string, locale: string): Currency[] {
  const currencyOf = currenciesIn(locale);
  const query = folded(typed.trim());
  if (query === '') return [...new Set([present, ...USUAL_CURRENCIES])].map(currencyOf);

  const codes = [...USUAL_CURRENCIES, ...CURRENCIES_IN_USE];
  // A code that no country has as its own is offered too, if the system can name it.
  const isKnownCode = /^[A-Z]{3}$/.test(query) && currencyOf(query).name !== query;
  const found = new Set([
    ...(isKnownCode ? [query] : []),
    ...codes.filter((code) => code.startsWith(query)),
    ...codes.filter((code) => folded(currencyOf(code).name).includes(query)),
  ]);
  return [...found].slice(0, MOST_OFFERED).map(currencyOf);
}
