import { memoize } from '@/shared/collections';
import { withLatinDigits } from '@/shared/typed-input';

/** One run of letters, one number or one emoji, and where it stands in its text. */
export interface Word {
  folded: string;
  from: number;
  to: number;
}

/** Stands for a decimal mark inside a number, so that 2.5 mg is never 25 mg. */
const DECIMAL_MARK = '\u066b';
const DOTTED_NUMBER = /\d+(?:[.,]\d+)+/g;
const WORD =
  /\p{L}[\p{L}\p{M}\p{Cf}]*|\d[\d\u066b]*|\p{N}|\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]{2}/gu;
/** Unicode counts these apostrophes as letters. */
const LETTER_APOSTROPHES = /[\u02b9-\u02bd]/g;
/** Latin accents, nuktas, variation selectors and joiners. Vowel signs are not among them. */
const IGNORED = /[\u0300-\u036f]|\u093c|\u0c3c|[\ufe00-\ufe0f]|\p{Cf}/gu;

const SPELLED_OUT = new Map(
  // The last pair is the candrabindu, for which most people type the anusvara.
  Object.entries({ œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', '\u0901': '\u0902' }),
);

export const hasDigit = (text: string): boolean => /\d/.test(text);

export const isLetters = (word: string): boolean => /^\p{L}/u.test(word);

/** Composed again at the end, as the Telugu sign ై would otherwise begin with the sign ె. */
export const foldLetters = memoize((letters: string): string =>
  [...letters.normalize('NFKD').toLowerCase().replace(IGNORED, '').normalize('NFC')]
    .map((letter) => SPELLED_OUT.get(letter) ?? letter)
    .join(''),
);

/** In 1,840 and 06.12.34 the marks only group digits; in 2.5, 1,840.50 and 0.125 the last does not. */
function withDecimalMark(number: string): string {
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const [whole, fraction] = [number.slice(0, at), number.slice(at + 1)];
  const isDecimal = !whole.includes(number.charAt(at)) && (fraction.length < 3 || whole === '0');
  return isDecimal ? whole + DECIMAL_MARK + fraction : number;
}

export function wordsOf(text: string): Word[] {
  // Each replacement keeps the length, so places in the result are places in the text.
  const plain = withLatinDigits(text)
    .replace(LETTER_APOSTROPHES, "'")
    .replace(DOTTED_NUMBER, withDecimalMark);
  const words: Word[] = [];
  for (const { 0: word, index } of plain.matchAll(WORD)) {
    const folded = isLetters(word) ? foldLetters(word) : word;
    if (folded) words.push({ folded, from: index, to: index + word.length });
  }
  return words;
}
