import type { Reminder, ReminderAlert } from '@/entities/reminder';
import { byTime } from '@/shared/collections';
import type { Instant } from '@/shared/time';

import { type Request, singleRequest } from './request';

/** A reminder's alerts that need a request each. */
export interface Source {
  reminder: Reminder;
  /** No alert comes sooner. */
  at: Instant;
  alerts(): Iterable<ReminderAlert>;
}

/** The soonest `most` of the sources' alerts and the `repeating` requests. Sources come in order. */
export function soonestFirst(sources: Source[], repeating: Request[], most: number): Request[] {
  const kept = [...repeating].sort(byTime).slice(0, most);
  const cutoff = (): Instant => kept[most - 1]?.at ?? Infinity;

  for (const source of sources) {
    if (source.at > cutoff()) break;
    // At the cutoff itself only a dose can still join, by merging.
    if (source.at === cutoff() && source.reminder.kind !== 'medicine') continue;
    for (const alert of source.alerts()) {
      if (alert.at > cutoff()) break;
      const request = singleRequest(source.reminder, alert);
      const sharing = kept.find(({ id }) => id === request.id);
      if (sharing) {
        sharing.announced.push(...request.announced);
        continue;
      }
      const later = kept.findIndex(({ at }) => at > request.at);
      kept.splice(later === -1 ? kept.length : later, 0, request);
      kept.splice(most);
    }
  }
  return kept;
}

/** Every source's first alert, then every source's second, and so on, up to `most`. */
export function inTurns(sources: Source[], most: number): Request[] {
  const taken: Request[] = [];
  let turn = sources
    .slice(0, most)
    .map(({ reminder, alerts }) => ({ reminder, rest: alerts()[Symbol.iterator]() }));
  while (turn.length > 0 && taken.length < most) {
    const round: Request[] = [];
    turn = turn.filter(({ reminder, rest }) => {
      const next = rest.next();
      if (!next.done) round.push(singleRequest(reminder, next.value));
      return !next.done;
    });
    taken.push(...round.sort(byTime));
  }
  return taken.slice(0, most);
}
