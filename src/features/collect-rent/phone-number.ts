import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { type Typed, withLatinDigits } from '@/shared/typed-input';

export type PhoneProblem = 'notPhone' | 'wrongLength' | 'needsCountry';

const LONGEST_TEXT = 40;
const LONGEST_USUAL_NATIONAL_NUMBER = 10;

// Numbers copied from a contact card carry invisible direction marks (Cf).
const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu;

/** International digits, or empty for no number. A national number is taken to be of `country`. */
export function readPhoneNumber(
  typed: string,
  country: string | null,
): Typed<string, PhoneProblem> {
  if (typed.length > LONGEST_TEXT) return { problem: 'wrongLength' };
  const text = withLatinDigits(typed)
    .replace(SEPARATORS, '')
    .replace(/^(00|＋)/, '+');
  if (text === '') return { value: '' };
  if (!/^\+?\d+$/.test(text)) return { problem: 'notPhone' };

  const home = country !== null && isSupportedCountry(country) ? country : undefined;
  const national = parsePhoneNumberFromString(text, home);
  const international = parsePhoneNumberFromString(`+${text.replace('+', '')}`);
  const readings =
    text.length > LONGEST_USUAL_NATIONAL_NUMBER
      ? [international, national]
      : // A national number with a digit missing must not pass for one of some small country.
        [national];
  const number = readings.find((reading) => reading?.isValid())?.number;
  if (number) return { value: number.slice(1) };
  return { problem: text.startsWith('+') ? 'wrongLength' : 'needsCountry' };
}

/** `+91 98765 43210`. */
export const showPhoneNumber = (digits: string): string =>
  digits && (parsePhoneNumberFromString(`+${digits}`)?.formatInternational() ?? `+${digits}`);
