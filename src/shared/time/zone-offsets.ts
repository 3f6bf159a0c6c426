import { IANAZone } from 'luxon';

import { memoize } from '@/shared/collections';

import { DAY, type Instant, MINUTE } from './types';

const WEEK = 7 * DAY;

interface WeekOffsets {
  before: number;
  changeAt: Instant;
  after: number;
}

// Asking Intl costs far more than any rule does, so each week of a zone is asked about once.
const offsetsByWeek = memoize((zoneName: string) => {
  const zone = IANAZone.create(zoneName);
  const ask = (instant: Instant): number => Math.round(zone.offset(instant)) * MINUTE;
  const atStartOf = memoize((week: number) => ask(week * WEEK));

  return memoize((week: number): WeekOffsets => {
    const before = atStartOf(week);
    const after = atStartOf(week + 1);
    let low = week * WEEK;
    let high = low + WEEK;
    while (before !== after && high - low > MINUTE) {
      const middle = low + Math.floor((high - low) / 2 / MINUTE) * MINUTE;
      if (ask(middle) === before) low = middle;
      else high = middle;
    }
    return { before, changeAt: high, after };
  });
});

/** Milliseconds that the zone's clocks are ahead of UTC. */
export function offsetAt(instant: Instant, zone: string): number {
  const { before, changeAt, after } = offsetsByWeek(zone)(Math.floor(instant / WEEK));
  return instant < changeAt ? before : after;
}

/** The clock changes after `from` and up to `to`, each with the offset that it brings. */
export function clockChangesBetween(
  from: Instant,
  to: Instant,
  zone: string,
): { at: Instant; offset: number }[] {
  const changes = [];
  for (let week = Math.floor(from / WEEK); week * WEEK <= to; week++) {
    const { before, changeAt, after } = offsetsByWeek(zone)(week);
    if (before !== after && changeAt > from && changeAt <= to) {
      changes.push({ at: changeAt, offset: after });
    }
  }
  return changes;
}
