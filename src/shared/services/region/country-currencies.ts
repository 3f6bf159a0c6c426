import countryToCurrency from 'country-to-currency';

const currencies: Partial<Record<string, string>> = countryToCurrency;

/** Phones name their currency; a browser names only its country. */
export const currencyOfCountry = (country: string | null): string | null =>
  currencies[country ?? ''] ?? null;

export const CURRENCIES_IN_USE: string[] = [...new Set(Object.values(countryToCurrency))].sort();
