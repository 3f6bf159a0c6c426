import { foldLetters, hasDigit, isLetters, type Word, wordsOf } from './words';

/** A title ranks above the rest. Notes are prose, where words run together less freely. */
export type Role = 'title' | 'detail' | 'notes';

export interface SearchText {
  role: Role;
  text: string;
}

/** Some of a passage's `letters`. */
export interface Stretch {
  from: number;
  to: number;
}

export interface Spelling extends Stretch {
  text: string;
  /** Several words of a title, run together. */
  isCompound: boolean;
}

/** One text of a record, made ready for matching. */
export interface Passage extends SearchText {
  words: Word[];
  /** The folded words with nothing between them, which is what makes spacing optional. */
  letters: string;
  /** For each place in `letters`, and for their end: the number of the word that starts there, or -1. */
  wordAt: number[];
  /** What a mistyped word may have been meant as. */
  spellings: Spelling[];
}

export const FEWEST_INNER_DIGITS = 4;
const LONGEST_COMPOUND = 3;

function spellingsOf(words: Word[], role: Role): Spelling[] {
  const spellings: Spelling[] = [];
  let from = 0;
  words.forEach(({ folded }, first) => {
    let text = '';
    for (const word of words.slice(first, first + (role === 'title' ? LONGEST_COMPOUND : 1))) {
      if (!isLetters(word.folded)) break;
      text += word.folded;
      spellings.push({ text, from, to: from + text.length, isCompound: text !== folded });
    }
    from += folded.length;
  });
  return spellings;
}

export function passageOf({ role, text }: SearchText): Passage {
  const words = wordsOf(text);
  const letters = words.map(({ folded }) => folded).join('');
  const wordAt = new Array<number>(letters.length + 1).fill(-1);
  let place = 0;
  words.forEach(({ folded }, number) => {
    wordAt[place] = number;
    place += folded.length;
  });
  wordAt[place] = words.length;
  return { role, text, words, letters, wordAt, spellings: spellingsOf(words, role) };
}

export const isWhole = ({ wordAt }: Passage, from: number, to: number): boolean =>
  wordAt[from] !== -1 && wordAt[to] !== -1;

/** The word in which a place in `letters` falls, and how far into it. */
function wordAround({ wordAt, words }: Passage, place: number): [Word, number] {
  let start = place;
  while (wordAt[start] === -1) start -= 1;
  return [words[wordAt[start]!]!, place - start];
}

function crossesSpace(passage: Passage, from: number, to: number): boolean {
  const [first] = wordAround(passage, from);
  const [last] = wordAround(passage, to - 1);
  return /\s/.test(passage.text.slice(first.to, last.from));
}

/** Whether folded text that occurs at this place in `letters` counts as a match there. */
export function isMatchAt(passage: Passage, typed: string, from: number): boolean {
  if (passage.wordAt[from] === -1) {
    return typed.length >= FEWEST_INNER_DIGITS && !/\D/.test(typed);
  }
  const to = from + typed.length;
  // Or "theme" would find "the meter".
  return (
    passage.role !== 'notes' ||
    passage.words[passage.wordAt[from]!]!.folded.length >= typed.length ||
    isWhole(passage, from, to) ||
    hasDigit(typed) ||
    !crossesSpace(passage, from, to)
  );
}

/** Where a stretch stands in the text as it was written. It never parts a letter from its signs. */
export function writtenPlaceOf(passage: Passage, { from, to }: Stretch): Stretch {
  const [first, skipped] = wordAround(passage, from);
  const [last, lastIndex] = wordAround(passage, to - 1);
  const isInsideCluster = (place: number): boolean =>
    /^(?:.[\p{M}\p{Cf}]|[\u094d\u0c4d])/u.test(passage.text.slice(place - 1, place + 1));
  let end = last.from + 1;
  while (
    end < last.to &&
    (foldLetters(passage.text.slice(last.from, end)).length <= lastIndex || isInsideCluster(end))
  ) {
    end += 1;
  }
  return { from: first.from + skipped, to: end };
}
