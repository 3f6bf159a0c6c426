import { countsElapsedTime, type Schedule } from '@/entities/reminder';
import { byTime, groupBy, takeFirst } from '@/shared/collections';
import type { Wording } from '@/shared/i18n';
import type { NotificationItem } from '@/shared/services/notifier';
import type { Instant, Moment } from '@/shared/time';

import { alertsBeside, outlookOf } from './outlook';
import { inTurns, soonestFirst, type Source } from './places';
import { repeatableRoutines, repeatingRequests } from './repeating-requests';
import { itemOf, type Request } from './request';

export const MOST_PENDING = 50;

/** When the first alert without a place is due. Null where every alert has one. */
export interface Cover {
  /** Of minute and hour repeats. */
  frequentEndsAt: Instant | null;
  /** Of everything else. */
  endsAt: Instant | null;
}

export interface AlertPlan {
  /** Soonest first. */
  items: NotificationItem[];
  cover: Cover;
}

const lastOf = <Item>(items: Item[]): Item | undefined => items[items.length - 1];

/** For each reminder that has alerts beyond its single requests: its last one, and the next due. */
function cutsAmong(requests: Request[], sources: Source[]): { last: Request; at: Instant }[] {
  const uses = requests
    .filter(({ repeat }) => !repeat)
    .flatMap((request) => request.announced.map(({ reminder }) => ({ reminder, request })));
  const usesOf = groupBy(uses, ({ reminder }) => reminder);
  return sources.flatMap(({ reminder, alerts }) => {
    const own = usesOf.get(reminder) ?? [];
    const last = lastOf(own)?.request;
    const leftOut = last && takeFirst(alerts(), own.length + 1)[own.length];
    return leftOut ? [{ last, at: leftOut.at }] : [];
  });
}

/** A repeating request would carry the line every day, so a single one is preferred. */
function lastBefore(endsAt: Instant | null, requests: Request[]): Request | undefined {
  const before = requests.filter(({ at }) => endsAt !== null && at <= endsAt);
  return lastOf(before.filter(({ repeat }) => !repeat)) ?? lastOf(before);
}

/** The requests that should be pending at this moment. */
export function planAlerts(
  schedules: Iterable<Schedule>,
  moment: Moment,
  wording: Wording,
  places = MOST_PENDING,
): AlertPlan {
  const outlooks = [...schedules]
    .map((schedule) => outlookOf(schedule, moment))
    .filter(({ firstAt }) => firstAt < Infinity);
  const routines = repeatableRoutines(outlooks, moment);
  const routinesOf = groupBy(routines, ({ reminder }) => reminder);
  const sources = outlooks
    .map(({ schedule, firstAt }): Source => {
      const { reminder } = schedule;
      const alerts = () => alertsBeside(schedule, routinesOf.get(reminder) ?? [], moment);
      return { reminder, at: firstAt, alerts };
    })
    .sort((one, other) => byTime(one, other) || (one.reminder.id < other.reminder.id ? -1 : 1));
  const frequentSources = sources.filter(({ reminder }) => countsElapsedTime(reminder));

  const frequentWanted = inTurns(frequentSources, places + 1);
  const othersWanted = soonestFirst(
    sources.filter(({ reminder }) => !countsElapsedTime(reminder)),
    repeatingRequests(routines, moment),
    places + 1,
  );
  const frequentShare = Math.min(frequentWanted.length, Math.floor(places / 2));
  const others = othersWanted.slice(0, places - frequentShare);
  const frequent = frequentWanted.slice(0, places - others.length).sort(byTime);

  const frequentCuts = cutsAmong(frequent, frequentSources);
  const frequentEnds = [...frequentCuts, ...frequentWanted.slice(frequent.length)].sort(byTime);
  const cover = {
    frequentEndsAt: frequentEnds[0]?.at ?? null,
    endsAt: othersWanted[others.length]?.at ?? null,
  };
  const lastBeforeACut = new Set([
    ...[...frequentCuts, ...cutsAmong(others, sources)].map(({ last }) => last),
    lastBefore(cover.frequentEndsAt, frequent),
    lastBefore(cover.endsAt, others),
  ]);

  const items = [...others, ...frequent].sort(byTime).map((request) => {
    const item = itemOf(request, moment.zone, wording);
    return lastBeforeACut.has(request)
      ? { ...item, body: `${item.body}\n${wording.t('alerts.text.openTheApp')}` }
      : item;
  });
  return { items, cover };
}
