import { isMatchAt, isWhole, type Passage, type Stretch } from './passage';
import type { Query } from './query';

/** A place where the terms from `first` to `last` match. */
export interface Match extends Stretch {
  last: number;
  penalty: number;
}

// Each outweighs any number of the next, so that one number puts results in order.
const PENALTY = { slip: 1_000_000, beginning: 1000, outsideTitle: 1 };

/** Every match in a passage that starts with the term numbered `first`. */
export function matchesIn(
  passage: Passage,
  { terms, nearSpellings }: Query,
  first: number,
): Match[] {
  const matches: Match[] = [];
  const base = passage.role === 'title' ? 0 : PENALTY.outsideTitle;

  let typed = '';
  for (let last = first; last < terms.length; last++) {
    typed += terms[last];
    let from = passage.letters.indexOf(typed);
    if (from === -1) break;
    for (; from !== -1; from = passage.letters.indexOf(typed, from + 1)) {
      if (!isMatchAt(passage, typed, from)) continue;
      const to = from + typed.length;
      const penalty = base + (isWhole(passage, from, to) ? 0 : PENALTY.beginning);
      matches.push({ from, to, last, penalty: penalty * (last - first + 1) });
    }
  }

  const spellings = nearSpellings?.[first];
  if (!spellings?.size) return matches;
  for (const { text, from, to, isCompound } of passage.spellings) {
    const near = spellings.get(text);
    if (!near?.slips || (isCompound && !near.isWhole)) continue;
    const penalty = base + near.slips * PENALTY.slip + (near.isWhole ? 0 : PENALTY.beginning);
    matches.push({ from, to, last: first, penalty });
  }
  return matches;
}

/** The penalty of the best way to match every term. Lower is better, and Infinity is no match. */
export function penaltyOf(passages: Passage[], query: Query): number {
  const count = query.terms.length;
  const unbeatable = query.nearSpellings ? PENALTY.slip : 0;
  /** The least penalty for matching that many terms. */
  const least = [0];
  for (let first = 0; first < count && first < least.length; first++) {
    const soFar = least[first];
    if (soFar === undefined) continue;
    for (const passage of passages) {
      for (const { last, penalty } of matchesIn(passage, query, first)) {
        least[last + 1] = Math.min(least[last + 1] ?? Infinity, soFar + penalty);
      }
      // Nothing beats a whole word in the title, so the notes need not be read.
      if (least[count] === unbeatable) return unbeatable;
    }
  }
  return least[count] ?? Infinity;
}
