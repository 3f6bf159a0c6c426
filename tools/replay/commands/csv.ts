import { CSV_TABLES, type CsvTable, writeCsv } from '@/features/export-csv';

import { type ReplayCommand, UsageError } from '../command';

/** The backup's names for the same records. */
const LIST_NAMES: Record<string, CsvTable> = {
  occurrences: 'history',
  serviceLogs: 'serviceLog',
  rentEntries: 'rent',
};

const plain = (name: string): string => name.toLowerCase().replace(/[-_ ]/g, '');

const csv: ReplayCommand = async ({ runtime }, args) => {
  const asked = plain(args.join(''));
  const table =
    CSV_TABLES.find((name) => plain(name) === asked) ??
    Object.entries(LIST_NAMES).find(([name]) => plain(name) === asked)?.[1];
  if (!table) throw new UsageError(`csv takes one of these tables: ${CSV_TABLES.join(', ')}.`);
  return (await writeCsv(runtime, table)).text;
};

export default csv;
