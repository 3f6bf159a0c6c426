// The zeros of Devanagari, Telugu, Arabic-Indic and full-width digits.
const ZEROS = [0x0966, 0x0c66, 0x0660, 0xff10];

export const withLatinDigits = (text: string): string =>
  text.replace(/[०-९౦-౯٠-٩０-９]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => code >= zero && code <= zero + 9) ?? code));
  });

/** What a person typed, read: its value, or what is wrong with it. */
export type Typed<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { problem: Problem; value?: undefined };
