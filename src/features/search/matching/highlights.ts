import { matchesIn } from './match';
import { type Passage, type Stretch, writtenPlaceOf } from './passage';
import type { Query } from './query';

export interface Piece {
  text: string;
  isMatch: boolean;
}

export interface Highlights {
  title: Piece[];
  /** The other texts that explain why the record was found. Notes are cut down to a snippet. */
  clues: Piece[][];
}

const SNIPPET = { before: 20, after: 50 };

function piecesOf(text: string, places: Stretch[], shown: Stretch): Piece[] {
  const pieces: Piece[] = [];
  let done = shown.from;
  const addUpTo = (place: number, isMatch: boolean): void => {
    const to = Math.min(place, shown.to);
    if (to <= done) return;
    const before = pieces[pieces.length - 1]?.isMatch === isMatch ? pieces.pop()?.text : '';
    pieces.push({ text: before + text.slice(done, to).replace(/\s+/g, ' '), isMatch });
    done = to;
  };
  for (const { from, to } of [...places].sort((one, other) => one.from - other.from)) {
    addUpTo(from, false);
    addUpTo(to, true);
  }
  addUpTo(shown.to, false);
  return pieces;
}

/** The whole words around a match. */
function snippetOf({ text, words }: Passage, places: Stretch[], centre: Stretch): Piece[] {
  const near = words.filter(
    ({ from, to }) =>
      (from >= centre.from - SNIPPET.before || to > centre.from) &&
      (to <= centre.to + SNIPPET.after || from < centre.to),
  );
  const [first, last] = [near[0]!, near[near.length - 1]!];
  const from = first === words[0] && first.from < SNIPPET.before ? 0 : first.from;
  const isToEnd = last === words[words.length - 1] && text.length - last.to < SNIPPET.before;
  const to = isToEnd ? text.length : last.to;
  const ellipsis = (isCut: boolean): Piece[] => (isCut ? [{ text: '…', isMatch: false }] : []);
  return [...ellipsis(from > 0), ...piecesOf(text, places, { from, to }), ...ellipsis(!isToEnd)];
}

/** The first passage is the record's title. */
export function highlightsOf(passages: Passage[], query: Query): Highlights {
  const explained = new Set<number>();
  const [title = [], ...clues] = passages.map((passage, position) => {
    const matches = query.terms.flatMap((_, first) =>
      matchesIn(passage, query, first).map((match) => ({ ...match, first })),
    );
    const [best] = matches
      .filter(({ first }) => !explained.has(first))
      .sort((one, other) => one.penalty - other.penalty);
    for (const { first, last } of matches) {
      for (let term = first; term <= last; term++) explained.add(term);
    }
    if (position > 0 && !best) return [];
    const places = matches.map((match) => writtenPlaceOf(passage, match));
    return best && passage.role === 'notes'
      ? snippetOf(passage, places, writtenPlaceOf(passage, best))
      : piecesOf(passage.text, places, { from: 0, to: passage.text.length });
  });
  return { title, clues: clues.filter(({ length }) => length > 0) };
}
