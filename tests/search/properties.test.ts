import fc from 'fast-check';

import { highlightsOf } from '@/features/search/matching/highlights';

import { indexOfTexts } from './support';

// Few letters, so that words often begin alike, run together and lie a slip apart.
const run = (characters: string, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength });
const word = fc.oneof(run('abc', 3), run('abc', 9), run('12', 6));
const title = fc.array(word, { minLength: 1, maxLength: 4 });
const titles = fc.uniqueArray(title, { maxLength: 8, selector: (words) => words.join(' ') });

function matchesSomewhere(typed: string, words: string[]) {
  const isInnerNumber = /^\d{4,}$/.test(typed) && words.join('').includes(typed);
  return isInnerNumber || words.some((_, at) => words.slice(at).join('').startsWith(typed));
}

function slipsBetween(one: string, other: string, budget: number): boolean {
  if (budget < 0) return false;
  if (one === other) return true;
  const after = (skip: number, skipOther: number, cost: number) =>
    skip <= one.length &&
    skipOther <= other.length &&
    slipsBetween(one.slice(skip), other.slice(skipOther), budget - cost);
  const isSwapped = one[0] === other[1] && one[1] === other[0];
  return (
    after(1, 1, one[0] === other[0] ? 0 : 1) ||
    after(1, 0, 1) ||
    after(0, 1, 1) ||
    (isSwapped && after(2, 2, 1))
  );
}

function isNear(typed: string, words: string[]) {
  if (typed.length < 4 || /\d/.test(typed)) return false;
  const budget = typed.length < 8 ? 1 : 2;
  const beginnings = words.flatMap((text) => [...text].map((_, at) => text.slice(0, at + 1)));
  const compounds = words.flatMap((_, at) => [2, 3].map((n) => words.slice(at, at + n).join('')));
  return [...beginnings, ...compounds].some(
    (text) => !/\d/.test(text) && slipsBetween(typed, text, budget),
  );
}

/** Tries every way to run neighbouring terms together. */
const naiveMatch = (terms: string[], words: string[], isLoose: boolean): boolean =>
  terms.length === 0 ||
  terms.some((term, last) => {
    const isMatch =
      matchesSomewhere(terms.slice(0, last + 1).join(''), words) ||
      (isLoose && last === 0 && isNear(term, words));
    return isMatch && naiveMatch(terms.slice(last + 1), words, isLoose);
  });

test('the index finds exactly what trying every record finds, also after removals', () => {
  const terms = fc.array(fc.oneof(word, run('ab12', 5)), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(titles, fc.nat(3), terms, (all, removed, typed) => {
      const index = indexOfTexts(all.map((words) => words.join(' ')));
      const kept = all.slice(removed);
      index.keepOnly(new Set(kept.map((words) => words.join(' '))));
      const naive = (isLoose: boolean) =>
        kept.filter((words) => naiveMatch(typed, words, isLoose)).map((words) => words.join(' '));
      const expected = naive(false).length > 0 ? naive(false) : naive(true);
      const found = index.find(typed.join(' ')).hits.map(({ item }) => item);
      expect(found.sort()).toEqual(expected.sort());
    }),
    { numRuns: 2000 },
  );
});

test('any text is safe, and highlighting loses no part of a title', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    run('aé œ-’.,1२पा़्\u200cై💊', 16),
  );
  fc.assert(
    fc.property(text, text, (written, other) => {
      fc.pre(!`${written} ${other}`.includes('|'));
      const index = indexOfTexts([`${written} | ${other}`]);
      for (const typed of [written, other, written.slice(0, 3)]) {
        const { query, hits } = index.find(typed);
        if (typed === written) expect(hits).toHaveLength(Math.min(query.terms.length, 1));
        for (const { passages } of hits) {
          const pieces = highlightsOf(passages, query).title.map((piece) => piece.text);
          expect(pieces.join('')).toBe(written.replace(/\s+/g, ' '));
        }
      }
    }),
    { numRuns: 500 },
  );
});
