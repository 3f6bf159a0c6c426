import { readQuery } from './matching/query';

const MOST_RECENT_SEARCHES = 6;

const folded = (text: string): string => readQuery(text).terms.join(' ');

/** Puts a search first. It replaces those that it only respells or continues. */
export const withRecentSearch = (recent: string[], text: string): string[] =>
  [text, ...recent.filter((earlier) => !folded(text).startsWith(folded(earlier)))].slice(
    0,
    MOST_RECENT_SEARCHES,
  );
