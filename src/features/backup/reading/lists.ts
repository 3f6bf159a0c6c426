import type { z } from 'zod';

import type { ListName } from '../model';
import { BackupFault, type Cause, quoted } from './faults';
import { type Filed, RECORD_RULES } from './file-rules';
import { readRecord } from './values';

export type FileContent = Record<string, unknown>;

/** Refuses the file for a fault in the record at hand. */
export type Refuse = (cause: Cause, details?: Record<string, string | number>) => never;

/** Checks each record of a list and its id, and hands it to `toRow` for the checks of its own. */
export function readList<List extends ListName, Row>(
  file: FileContent,
  list: List,
  toRow: (record: Filed<List>, refuse: Refuse) => Row,
): Row[] {
  const records = file[list] ?? [];
  if (!Array.isArray(records)) throw new BackupFault('file', 'notList', { field: list });
  const rule: z.ZodType = RECORD_RULES[list];
  const ids = new Set<string>();

  return records.map((record: unknown, index) => {
    const place = { list, index, record };
    const refuse: Refuse = (cause, details) => {
      throw new BackupFault(place, cause, details);
    };
    const filed = readRecord(rule, record, place) as Filed<List>;
    if (ids.has(filed.id)) refuse('sameId');
    ids.add(filed.id);
    return toRow(filed, refuse);
  });
}

/** Finds the record that a field refers to, and refuses where the file lacks it. */
export function referenceTo<Owner extends { id: string }>(
  field: string,
  owners: Owner[],
): (id: string, refuse: Refuse) => Owner {
  const byId = new Map(owners.map((owner) => [owner.id, owner]));
  return (id, refuse) => byId.get(id) ?? refuse('reference', { field, value: quoted(id) });
}
