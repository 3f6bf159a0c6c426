import { type Category, type Standing, standingOf } from '@/entities/reminder';
import { memoize } from '@/shared/collections';
import {
  type Instant,
  instantOfStamp,
  type Moment,
  monthOf,
  startOfDay,
  todayOf,
} from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { Passage } from './matching/passage';
import type { Hit } from './matching/text-index';
import { wordsOf } from './matching/words';
import type { SearchRecord } from './records';

/** A record with all that it is ranked, sorted and filtered by. */
export interface Result {
  record: SearchRecord;
  passages: Passage[];
  penalty: number;
  category: Category | null;
  /** Only a reminder has one. */
  standing: Standing | null;
  stage: keyof typeof STAGE_ORDER;
  /** Infinity for what is never due. */
  dueAt: Instant;
  amount: Amount | null;
}

const STAGE_ORDER = { active: 0, paused: 1, ended: 2 };

export function resultOf(hit: Hit<SearchRecord>, moment: Moment): Result {
  const { item: record, passages, penalty } = hit;
  const result: Result = {
    record,
    passages,
    penalty,
    category: null,
    standing: null,
    stage: 'active',
    dueAt: Infinity,
    amount: null,
  };
  switch (record.kind) {
    case 'reminder': {
      const { reminder } = record.tracked;
      const standing = standingOf(record.tracked, moment);
      const { state, current } = standing;
      result.category = reminder.category;
      result.standing = standing;
      result.stage = state === 'paused' || state === 'ended' ? state : 'active';
      result.dueAt = current?.at ?? instantOfStamp(reminder.dueAt, moment.zone);
      result.amount = current?.amount ?? reminder.amount;
      return result;
    }
    case 'vehicle':
      return { ...result, category: 'vehicle' };
    case 'serviceLog':
      return { ...result, category: 'vehicle', amount: record.log.cost };
    case 'tenant': {
      const { endMonth, monthlyRent } = record.tenant;
      const hasLeft = endMonth !== null && endMonth < monthOf(todayOf(moment));
      const stage = hasLeft ? 'ended' : 'active';
      return { ...result, category: 'rental', stage, amount: monthlyRent };
    }
    case 'debt': {
      const { status, dueDate } = record.balance.debt;
      const stage = status === 'settled' ? 'ended' : 'active';
      const dueAt = dueDate === null ? Infinity : startOfDay(dueDate, moment.zone);
      return { ...result, stage, dueAt, amount: record.balance.outstanding };
    }
  }
}

type Comparison = (one: Result, other: Result) => number;

const ascending = (one: string, other: string): number => (one < other ? -1 : one > other ? 1 : 0);

/** Folded, and with numbers padded so that Flat 2 comes before Flat 10. */
const sortingTitle = memoize((title: string): string =>
  wordsOf(title)
    .map(({ folded }) => folded.replace(/^\d+/, (digits) => digits.padStart(12, '0')))
    .join(' '),
);

const byTitle: Comparison = ({ record: one }, { record: other }) =>
  ascending(sortingTitle(one.title), sortingTitle(other.title));

const loggedOn = ({ record }: Result): string =>
  record.kind === 'serviceLog' ? record.log.date : '9';

const byDue: Comparison = (one, other) =>
  (one.stage === other.stage ? 0 : STAGE_ORDER[one.stage] - STAGE_ORDER[other.stage]) ||
  (one.dueAt === other.dueAt ? 0 : one.dueAt - other.dueAt) ||
  ascending(loggedOn(other), loggedOn(one)) ||
  byTitle(one, other) ||
  ascending(one.record.id, other.record.id);

export const SORT_ORDERS = ['best', 'due', 'title', 'amount'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const COMPARISONS: Record<SortOrder, Comparison> = {
  best: (one, other) => one.penalty - other.penalty || byDue(one, other),
  due: byDue,
  title: (one, other) => byTitle(one, other) || byDue(one, other),
  amount: (one, other) => (other.amount ?? -1) - (one.amount ?? -1) || byDue(one, other),
};
