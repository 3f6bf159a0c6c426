import { type Typed, withLatinDigits } from './digits';

/** Whole hundredths of the one currency. */
export type Amount = number;

/** 9,999,999,999.99: thousands of such amounts still add up exactly. */
export const LARGEST_AMOUNT: Amount = 999_999_999_999;

export type AmountProblem =
  'required' | 'notAmount' | 'negative' | 'decimals' | 'ambiguous' | 'tooLarge';

const LONGEST_TEXT = 40;
const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|(?:rs|re|inr|usd|eur|gbp|cad|aud|chf|mxn|aed|rupees?|euros?|रु|रू|रुपये|రూ)\.?)`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$|/-$`, 'giu');

/** The digits of `1250`, `1,250,000`, `1 250` or `1,25,000`, or null for any other grouping. */
function ungrouped(text: string): string | null {
  const isWellFormed =
    /^\d+$/.test(text) ||
    /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/.test(text) ||
    /^[1-9]\d?([, ])(\d{2}\1)+\d{3}$/.test(text);
  return isWellFormed ? text.replace(/\D/g, '') : null;
}

const tidy = (text: string): string =>
  withLatinDigits(text).replace(/\s+/g, ' ').replace(/’/g, "'").trim();

/**
 * `1,250` and `1.250` are thousands, unless the mark is the reader's own decimal mark: then they
 * could as well be 1.25 with a digit too many, and the person is asked.
 */
export function readAmount(typed: string, decimalMark: string): Typed<Amount, AmountProblem> {
  if (typed.trim() === '') return { problem: 'required' };
  if (typed.length > LONGEST_TEXT) return { problem: 'tooLarge' };
  const text = tidy(tidy(typed).replace(CURRENCY_AT_AN_END, ''));
  if (/^[-−]\s?\p{Sc}?\s?[\d.,]/u.test(text)) return { problem: 'negative' };
  if (new RegExp(`^[1-9]\\d{0,2}[${decimalMark}]\\d{3}$`).test(text))
    return { problem: 'ambiguous' };

  let digits = ungrouped(text);
  let fraction = '';
  if (digits === null) {
    const [, whole = '', mark = '', decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
    digits = whole === '' && decimals !== '' ? '0' : ungrouped(whole);
    if (digits === null || whole.includes(mark)) return { problem: 'notAmount' };
    if (/[1-9]/.test(decimals.slice(2))) return { problem: 'decimals' };
    fraction = decimals.slice(0, 2);
  }
  const value = Number(digits) * 100 + Number(fraction.padEnd(2, '0'));
  return value > LARGEST_AMOUNT ? { problem: 'tooLarge' } : { value };
}

/** `1840.00`, exactly: for backups, exports and prefilled fields. */
export const decimalTextOf = (amount: Amount, decimalMark = '.'): string =>
  `${Math.floor(amount / 100)}${decimalMark}${String(amount % 100).padStart(2, '0')}`;

/** A count or an odometer reading, with or without grouping. */
export function readWholeNumber(typed: string): Typed<number, 'required' | 'notWholeNumber'> {
  if (typed.trim() === '') return { problem: 'required' };
  const digits = typed.length > LONGEST_TEXT ? null : ungrouped(tidy(typed).replace(/ ?km$/i, ''));
  return digits === null ? { problem: 'notWholeNumber' } : { value: Number(digits) };
}
