import { type Highlights, highlightsOf } from '@/features/search/matching/highlights';
import type { SearchText } from '@/features/search/matching/passage';
import { createTextIndex } from '@/features/search/matching/text-index';

/** A record is written `title` or `title | notes`, and is its own id. */
export function indexOfTexts(records: string[]) {
  const index = createTextIndex<string>();
  for (const record of records) {
    const texts = record
      .split(' | ')
      .map((text, position): SearchText => ({ role: position ? 'notes' : 'title', text }));
    index.put(record, record, texts);
  }
  return index;
}

export function howFound(typed: string, record: string) {
  const { query, hits } = indexOfTexts([record]).find(typed);
  return hits.length === 0 ? 'not' : query.nearSpellings ? 'closely' : 'as typed';
}

/** The title and the clues of the one record, with each match in square brackets. */
export function shown(typed: string, record: string) {
  const { query, hits } = indexOfTexts([record]).find(typed);
  const { title, clues }: Highlights = highlightsOf(hits[0]!.passages, query);
  return [title, ...clues]
    .map((pieces) => pieces.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''))
    .join(' | ');
}
