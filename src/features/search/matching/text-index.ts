import MiniSearch from 'minisearch';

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
  put(key: string, item: Item, texts: SearchText[]): boolean;
  keepOnly(keys: ReadonlySet<string>): void;
  /** In no order. Close matches only where nothing matches as typed. */
  find(text: string): { query: Query; hits: Hit<Item>[] };
}

interface Entry<Item> {
  key: string;
  item: Item;
  passages: Passage[];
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

/**
 * Where a match can start. Only the first term is sure to: "port" in `pass port` does not. It may
 * run on over several words, so each of its own beginnings could be the first of them.
 */
function keysToTry({ terms, nearSpellings }: Query): string[] {
  const first = terms[0] ?? '';
  return [
    ...Array.from({ length: first.length }, (_, cut) => first.slice(0, first.length - cut)),
    digitsKey(terms.join('')),
    ...[...(nearSpellings?.[0]?.keys() ?? [])].flatMap((text) => [text, compoundKey(text)]),
  ];
}

const haveSameTexts = (passages: Passage[], texts: SearchText[]): boolean =>
  passages.length === texts.length &&
  passages.every(({ text, role }, at) => text === texts[at]?.text && role === texts[at].role);

/** MiniSearch narrows the records down to a few, and `penaltyOf` then judges each of those. */
export function createTextIndex<Item>(): TextIndex<Item> {
  const entries = new Map<string, Entry<Item>>();
  const speller = createSpeller();
  const library = new MiniSearch<Entry<Item>>({
    idField: 'key',
    fields: ['passages'],
    stringifyField: (passages: Passage[]) => keysOf(passages).join('\n'),
    tokenize: (keys) => keys.split('\n'),
    processTerm: (key) => key,
    // Vacuuming runs on timers. Searches clear away what was discarded as they come across it.
    autoVacuum: false,
    searchOptions: { prefix: (_, position) => position === 0 },
  });

  function hitsOf(query: Query): Hit<Item>[] {
    const hits: Hit<Item>[] = [];
    for (const { id } of library.search(keysToTry(query).join('\n'))) {
      const { item, passages } = entries.get(id)!;
      const penalty = penaltyOf(passages, query);
      if (penalty !== Infinity) hits.push({ item, passages, penalty });
    }
    return hits;
  }

  return {
    put(key, item, texts) {
      const known = entries.get(key);
      if (known && haveSameTexts(known.passages, texts)) {
        known.item = item;
        return false;
      }
      if (known) library.remove(known);
      const entry = { key, item, passages: texts.map(passageOf) };
      entries.set(key, entry);
      library.add(entry);
      for (const { spellings } of entry.passages) spellings.forEach(speller.learn);
      return true;
    },

    keepOnly(keys) {
      const gone = [...entries.values()].filter(({ key }) => !keys.has(key));
      library.discardAll(gone.map(({ key }) => key));
      for (const { key } of gone) entries.delete(key);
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
