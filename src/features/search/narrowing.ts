import { type Category, STANDING_STATES, type StandingState } from '@/entities/reminder';
import { groupBy } from '@/shared/collections';

import { type Findings, idsOfKind } from './find-records';
import type { SearchRecord } from './records';
import { COMPARISONS, type Result, type SortOrder } from './results';

export interface Filters {
  category: Category | null;
  status: StandingState | null;
}

export const NO_FILTERS: Filters = { category: null, status: null };

export const isFiltering = ({ category, status }: Filters): boolean =>
  category !== null || status !== null;

export const narrowed = (results: Result[], { category, status }: Filters): Result[] =>
  results.filter(
    (result) =>
      (category === null || result.category === category) &&
      (status === null || result.standing?.state === status),
  );

/** How many results each choice would leave, given the other filter. Null is the choice "all". */
export interface FilterCounts {
  category: ReadonlyMap<Category | null, number>;
  status: ReadonlyMap<StandingState | null, number>;
}

function countBy<Choice>(
  results: Result[],
  choiceOf: (result: Result) => Choice | null,
): Map<Choice | null, number> {
  const groups = [...groupBy(results, choiceOf)];
  return new Map(groups.map(([choice, { length }]) => [choice, length])).set(null, results.length);
}

export const countChoices = (results: Result[], filters: Filters): FilterCounts => ({
  category: countBy(narrowed(results, { ...filters, category: null }), ({ category }) => category),
  status: countBy(
    narrowed(results, { ...filters, status: null }),
    ({ standing }) => standing?.state ?? null,
  ),
});

export interface ResultGroup {
  name: SearchRecord['kind'] | StandingState;
  results: Result[];
}

/** By kind, starting with that of the best result; or by status, for the plain list in due order. */
export function groupResults(findings: Findings, filters: Filters, sort: SortOrder): ResultGroup[] {
  const results = narrowed(findings.results, filters);
  if (!findings.query && (sort === 'best' || sort === 'due')) {
    const byState = groupBy(results, ({ standing }) => standing?.state);
    return [...new Set(['overdue', 'snoozed', ...STANDING_STATES] as const)]
      .map((name) => ({ name, results: byState.get(name) ?? [] }))
      .filter((group) => group.results.length > 0);
  }
  return [...groupBy(results, ({ record }) => record.kind)].map(([name, ofKind]) => ({
    name,
    results: sort === 'best' ? ofKind : ofKind.sort(COMPARISONS[sort]),
  }));
}

/** What the calendar and the agenda keep, or null for everything. */
export function idsToKeep(
  findings: Findings,
  filters: Filters,
): Record<'reminderIds' | 'tenantIds' | 'debtIds', ReadonlySet<string>> | null {
  if (!findings.query && !isFiltering(filters)) return null;
  const results = narrowed(findings.results, filters);
  const keepsRent = filters.status === null && (filters.category ?? 'rental') === 'rental';
  return {
    reminderIds: new Set(idsOfKind(results, 'reminder')),
    tenantIds: new Set(keepsRent ? findings.tenantIds : []),
    debtIds: new Set(idsOfKind(results, 'debt')),
  };
}
