import { hasDigit, type Word, wordsOf } from './words';

export const LONGEST_QUERY = 500;

/** How near a spelling is to what was typed. */
export interface Nearness {
  slips: number;
  /** False where only its beginning is that near. */
  isWhole: boolean;
}

export interface Query {
  /** What must each match, folded. Neighbours may also match as one: `wi fi` finds WiFi. */
  terms: string[];
  /** For each term, the spellings that it may stand for. Null while it is taken as typed. */
  nearSpellings: ReadonlyMap<string, Nearness>[] | null;
}

const SHORTEST_LISTED_WORD = 3;

export const tidyQuery = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** "car,insurance" lists two words, while "A/C", "d’œuvre" and "4471-902" are each one. */
const areListed = (one: string, other: string): boolean =>
  Math.min(one.length, other.length) >= SHORTEST_LISTED_WORD && !(hasDigit(one) && hasDigit(other));

const isEmoji = (word: string): boolean => !/^[\p{L}\p{N}]/u.test(word);

function areApart(text: string, one: Word, other: Word): boolean {
  const gap = text.slice(one.to, other.from);
  if (gap.includes(' ') || isEmoji(one.folded) || isEmoji(other.folded)) return true;
  return gap !== '' && areListed(one.folded, other.folded);
}

export function readQuery(typed: string): Query {
  const text = tidyQuery(typed);
  const words = text.length > LONGEST_QUERY ? [] : wordsOf(text);
  const terms: string[] = [];
  words.forEach((word, index) => {
    const before = words[index - 1];
    terms.push(!before || areApart(text, before, word) ? word.folded : terms.pop() + word.folded);
  });
  // An emoji is looked for only where there is nothing else to look for.
  const spoken = terms.filter((term) => !isEmoji(term));
  return { terms: spoken.length > 0 ? spoken : terms, nearSpellings: null };
}
