import { hasDigit, isLetters, wordsOf } from './words';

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

export function readQuery(typed: string): Query {
  const text = tidyQuery(typed);
  const all = text.length > LONGEST_QUERY ? [] : wordsOf(text);
  // An emoji is looked for only where there is nothing else to look for.
  const spoken = all.filter(({ folded }) => isLetters(folded) || hasDigit(folded));
  const words = spoken.length > 0 ? spoken : all;
  const terms: string[] = [];
  words.forEach(({ folded, from }, index) => {
    const before = words[index - 1];
    const gap = text.slice(before?.to, from);
    const isApart = !before || gap.includes(' ') || (gap && areListed(before.folded, folded));
    terms.push(isApart ? folded : terms.pop() + folded);
  });
  return { terms, nearSpellings: null };
}
