import Papa from 'papaparse';

import { recordAllMisses } from '@/entities/reminder';
import type { Runtime } from '@/shared/runtime';
import type { TextFile } from '@/shared/services/file-exchange';
import { todayOf } from '@/shared/time';

import { decimalMarkOf, textOf } from './cells';
import { debtPaymentsSheet, debtsSheet, rentSheet, serviceLogSheet } from './ledger-sheets';
import { historySheet, remindersSheet } from './reminder-sheets';

const SHEETS = {
  reminders: remindersSheet,
  history: historySheet,
  serviceLog: serviceLogSheet,
  rent: rentSheet,
  debts: debtsSheet,
  debtPayments: debtPaymentsSheet,
};

export type CsvTable = keyof typeof SHEETS;

export const CSV_TABLES = Object.keys(SHEETS) as CsvTable[];

/** One table as Excel expects it. Without the byte order mark, Excel garbles all but English. */
export async function writeCsv(runtime: Runtime, table: CsvTable): Promise<TextFile> {
  const wording = runtime.wording();
  const decimalMark = decimalMarkOf(wording);
  if (table === 'history') await recordAllMisses(runtime.database);
  const { columns, rows } = await runtime.database.read((reading) =>
    SHEETS[table](reading, wording),
  );

  const lines = Papa.unparse(
    [
      columns.map((column) => wording.t(`csv.column.${column}`)),
      ...rows.map((row) => row.map((cell) => textOf(cell, decimalMark))),
    ],
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      // Opened with another separator, unquoted text could split and begin a cell with a formula.
      quotes: (text: string) => /[,;\t]\s*[=+\-@]/.test(text),
    },
  );
  const name = table.replace(/[A-Z]/, (capital) => `-${capital.toLowerCase()}`);
  return {
    name: `${name}-${todayOf(runtime.clock())}.csv`,
    kind: 'csv',
    text: `${Papa.BYTE_ORDER_MARK}${lines}\r\n`,
  };
}
