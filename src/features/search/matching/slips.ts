// MiniSearch's own fuzzy matching counts a swap as two slips, and forgives none in a beginning.
import type { Spelling } from './passage';
import type { Nearness } from './query';
import { hasDigit, isLetters } from './words';

const allowedSlips = (term: string): number =>
  hasDigit(term) || !isLetters(term) || term.length < 4 ? 0 : term.length < 8 ? 1 : 2;

/** The fewest slips from `typed` to each beginning of `text`, by that beginning's length. */
function slipsToBeginnings(typed: string, text: string, most: number): number[] | null {
  const length = Math.min(text.length, typed.length + most);
  let earlier: number[] = [];
  let last: number[] = [];
  for (let j = 0; j <= length; j++) last.push(j);
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    let fewest = i;
    for (let j = 1; j <= length; j++) {
      const change = typed[i - 1] === text[j - 1] ? 0 : 1;
      const isSwap = i > 1 && j > 1 && typed[i - 1] === text[j - 2] && typed[i - 2] === text[j - 1];
      const slips = Math.min(last[j]! + 1, row[j - 1]! + 1, last[j - 1]! + change);
      row.push(isSwap ? Math.min(slips, earlier[j - 2]! + 1) : slips);
      fewest = Math.min(fewest, row[j]!);
    }
    if (fewest > most) return null;
    earlier = last;
    last = row;
  }
  return last;
}

/** One bit for each letter, some letters sharing theirs. */
function letterBits(text: string): number {
  let bits = 0;
  for (let place = 0; place < text.length; place++) bits |= 1 << (text.charCodeAt(place) % 31);
  return bits;
}

const withoutLowestBit = (bits: number): number => bits & (bits - 1);

export interface Speller {
  learn(spelling: Spelling): void;
  nearTo(term: string): Map<string, Nearness>;
}

/** It forgets nothing: a spelling that no record has any longer simply leads nowhere. */
export function createSpeller(): Speller {
  const known = new Map<string, { text: string; bits: number; isCompound: boolean }>();
  return {
    learn({ text, isCompound }) {
      if (known.get(text)?.isCompound !== false) {
        known.set(text, { text, bits: letterBits(text), isCompound });
      }
    },

    nearTo(term) {
      const near = new Map<string, Nearness>();
      const most = allowedSlips(term);
      if (most === 0) return near;
      const wanted = letterBits(term);
      known.forEach(({ text, bits, isCompound }) => {
        // Each typed letter that a spelling lacks costs a slip, which rules out most at a glance.
        const lacking = withoutLowestBit(wanted & ~bits);
        if ((most === 1 ? lacking : withoutLowestBit(lacking)) !== 0) return;
        if (text.length < term.length - most || (isCompound && text.length > term.length + most)) {
          return;
        }
        const distances = slipsToBeginnings(term, text, most);
        if (!distances) return;
        const slips = Math.min(...distances);
        near.set(text, { slips, isWhole: distances[text.length] === slips });
      });
      return near;
    },
  };
}
