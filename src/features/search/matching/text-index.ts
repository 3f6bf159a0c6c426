import SearchableMap from 'minisearch/SearchableMap';

import { memoize } from '@/shared/collections';

import { penaltyOf } from './match';
import { FEWEST_INNER_DIGITS, type Passage, passageOf, type SearchText } from './passage';
import { type Query, readQuery } from './query';
import { createSpeller } from './slips';

export interface Hit<Item> {
  item: Item;
  passages: Passage[];
  /** Lower ranks higher. */
  penalty: number;
}

export interface TextIndex<Item> {
  /** Returns whether the texts were new. If not, it has only swapped the item, which costs nothing. */
  put(id: string, item: Item, texts: SearchText[]): boolean;
  keepOnly(ids: ReadonlySet<string>): void;
  /** In no order. Close matches only where nothing matches as typed. */
  find(text: string): { query: Query; hits: Hit<Item>[] };
}

interface Entry<Item> {
  item: Item;
  passages: Passage[];
  /** Where it hangs in the tree. */
  keys: string[];
}

// No word starts with these signs, so a search by first letters never walks through such keys.
const compoundKey = (text: string): string => `+${text}`;
const digitsKey = (digits: string): string => `#${digits.slice(0, FEWEST_INNER_DIGITS)}`;

function keysOf(passages: Passage[]): string[] {
  const keys = new Set<string>();
  for (const { words, spellings, letters } of passages) {
    for (const { folded } of words) keys.add(folded);
    for (const { text, isCompound } of spellings) if (isCompound) keys.add(compoundKey(text));
    for (const digits of letters.match(/\d+/g) ?? []) {
      for (let from = 0; from + FEWEST_INNER_DIGITS <= digits.length; from++) {
        keys.add(digitsKey(digits.slice(from)));
      }
    }
  }
  return [...keys];
}

/** Categories and vehicles' names recur in many records, which then share one passage. */
const detailOf = memoize((text: string) => passageOf({ role: 'detail', text }));

const prepare = (text: SearchText): Passage =>
  text.role === 'detail' ? detailOf(text.text) : passageOf(text);

const haveSameTexts = (passages: Passage[], texts: SearchText[]): boolean =>
  passages.length === texts.length &&
  passages.every(({ text, role }, at) => text === texts[at]?.text && role === texts[at].role);

/**
 * MiniSearch's prefix tree narrows the records down to a few, and `penaltyOf` judges each of those.
 * Its full index would also score them by word frequency, which our order has no use for and which
 * took a third of the time.
 */
export function createTextIndex<Item>(): TextIndex<Item> {
  const entries = new Map<string, Entry<Item>>();
  const tree = new SearchableMap<Set<Entry<Item>>>();
  const speller = createSpeller();

  function remove(id: string, entry: Entry<Item>): void {
    entries.delete(id);
    for (const key of entry.keys) tree.get(key)?.delete(entry);
  }

  /**
   * Only the first term is sure to start a match: "port" in `pass port` does not. It may run on
   * over several words, so each of its own beginnings could be the first of them.
   */
  function candidatesOf({ terms, nearSpellings }: Query): Set<Entry<Item>> {
    const first = terms[0] ?? '';
    const candidates = new Set<Entry<Item>>();
    const take = (found?: Set<Entry<Item>>): void =>
      found?.forEach((entry) => candidates.add(entry));
    for (const found of tree.atPrefix(first).values()) take(found);
    for (let length = 1; length < first.length; length++) take(tree.get(first.slice(0, length)));
    take(tree.get(digitsKey(terms.join(''))));
    for (const text of nearSpellings?.[0]?.keys() ?? []) {
      take(tree.get(text));
      take(tree.get(compoundKey(text)));
    }
    return candidates;
  }

  function hitsOf(query: Query): Hit<Item>[] {
    const hits: Hit<Item>[] = [];
    for (const { item, passages } of candidatesOf(query)) {
      const penalty = penaltyOf(passages, query);
      if (penalty !== Infinity) hits.push({ item, passages, penalty });
    }
    return hits;
  }

  return {
    put(id, item, texts) {
      const known = entries.get(id);
      if (known && haveSameTexts(known.passages, texts)) {
        known.item = item;
        return false;
      }
      if (known) remove(id, known);
      const passages = texts.map(prepare);
      const entry = { item, passages, keys: keysOf(passages) };
      entries.set(id, entry);
      for (const key of entry.keys) tree.fetch(key, () => new Set()).add(entry);
      for (const { spellings } of passages) spellings.forEach(speller.learn);
      return true;
    },

    keepOnly(ids) {
      for (const [id, entry] of entries) if (!ids.has(id)) remove(id, entry);
    },

    find(text) {
      const query = readQuery(text);
      const hits = query.terms.length > 0 ? hitsOf(query) : [];
      if (hits.length > 0) return { query, hits };
      const nearSpellings = query.terms.map(speller.nearTo);
      if (nearSpellings.every(({ size }) => size === 0)) return { query, hits };
      const loosened = { ...query, nearSpellings };
      return { query: loosened, hits: hitsOf(loosened) };
    },
  };
}
