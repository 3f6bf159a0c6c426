import type { TextKey, Wording } from '@/shared/i18n';
import { type Amount, decimalTextOf } from '@/shared/typed-input';

type ColumnName =
  Extract<TextKey, `csv.column.${string}`> extends `csv.column.${infer Name}` ? Name : never;

/** An amount is kept apart from other numbers, since only it has a decimal mark. */
export type Cell = string | number | { amount: Amount } | null;

export type Columns<Row> = Partial<Record<ColumnName, (row: Row) => Cell>>;

export interface Sheet {
  columns: ColumnName[];
  rows: Cell[][];
}

export function sheetOf<Row>(rows: readonly Row[], columns: Columns<Row>): Sheet {
  const readers = Object.values(columns);
  return {
    columns: Object.keys(columns) as ColumnName[],
    rows: rows.map((row) => readers.map((read) => read(row))),
  };
}

const BEGINS_LIKE_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

/** What a spreadsheet would shorten or turn into a date: 007, a long number, 1e5, 1/2 or 1-0-1. */
const WOULD_BE_ALTERED = /^\s*(0\d+|\d{12,}|\d+e\d+|\d+([/:-]\d+)+)\s*$/i;

/** What a person typed. A leading apostrophe makes a spreadsheet leave it as text. */
export const typed = (text: string | null | undefined): Cell =>
  text && (BEGINS_LIKE_FORMULA.test(text) || WOULD_BE_ALTERED.test(text))
    ? `'${text}`
    : (text ?? null);

export const money = (amount: Amount | null): Cell => (amount === null ? null : { amount });

export const decimalMarkOf = ({ language, format }: Wording): string =>
  language === 'en' ? '.' : format.decimalMark;

export const textOf = (cell: Cell, decimalMark: string): string =>
  typeof cell === 'object' && cell ? decimalTextOf(cell.amount, decimalMark) : String(cell ?? '');
