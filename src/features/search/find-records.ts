import { readTrackedReminders, REMINDERS_TOPIC } from '@/entities/reminder';
import { readTenants } from '@/entities/tenant';
import { readVehicles } from '@/entities/vehicle';
import type { Runtime } from '@/shared/runtime';

import { LEDGER_TOPICS, withIndex } from './live-index';
import { type Query, tidyQuery } from './matching/query';
import { recordsOfReminders } from './records';
import { COMPARISONS, type Result, resultOf } from './results';

export const SEARCHED_TOPICS = [REMINDERS_TOPIC, ...LEDGER_TOPICS];

export interface Findings {
  /** What was searched for. Empty for the plain list of reminders. */
  text: string;
  query: Query | null;
  /** Best first. */
  results: Result[];
  /** The tenants that the text leaves in, which with no text is all of them. */
  tenantIds: string[];
}

export const idsOfKind = (results: Result[], kind: Result['record']['kind']): string[] =>
  results.filter(({ record }) => record.kind === kind).map(({ record }) => record.id);

/** Every record that the text finds, of any kind. */
export const findRecords = (runtime: Runtime, text: string): Promise<Findings> =>
  withIndex(runtime, (index) => {
    const { query, hits } = index.find(text);
    const moment = runtime.clock();
    const results = hits.map((hit) => resultOf(hit, moment)).sort(COMPARISONS.best);
    return { text: tidyQuery(text), query, results, tenantIds: idsOfKind(results, 'tenant') };
  });

/** Every reminder. It needs no index. */
export const listReminders = ({ database }: Runtime): Promise<Findings> =>
  database.read(async (reading) => {
    const owners = { vehicles: await readVehicles(reading), tenants: await readTenants(reading) };
    const results = recordsOfReminders(await readTrackedReminders(reading), owners).map((item) =>
      resultOf({ item, passages: [], penalty: 0 }, reading.moment),
    );
    return {
      text: '',
      query: null,
      results: results.sort(COMPARISONS.due),
      tenantIds: owners.tenants.map(({ id }) => id),
    };
  });

/** Builds the index ahead of the first keystroke. A failure will show when the search itself runs. */
export function prepareSearch(runtime: Runtime): void {
  withIndex(runtime, () => undefined).catch(() => undefined);
}
