import { groupBy } from '@/shared/collections';
import {
  clockChangesBetween,
  DAY,
  type Instant,
  instantAt,
  MINUTE,
  type Moment,
  offsetAt,
  timeAt,
  type TimeOfDay,
  type Weekday,
} from '@/shared/time';

import type { Announcement } from '../messages';
import { nextDateFor, type Outlook, type Routine } from './outlook';
import type { Request } from './request';

const WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6];

/** Single requests could not reach a clock change much further ahead than this. */
const CLOCK_CHANGE_HORIZON = 45 * DAY;

/** Times of day that a coming clock change skips or repeats, and where the skipped ones land. */
function timesUpsetByClockChange(times: Set<TimeOfDay>, { now, zone }: Moment): TimeOfDay[] {
  const upset: TimeOfDay[] = [];
  for (const { at, offset } of clockChangesBetween(now - DAY, now + CLOCK_CHANGE_HORIZON, zone)) {
    const shift = offset - offsetAt(at - 1, zone);
    const start: Instant = at + Math.min(offset, offset - shift);
    for (let wall = start; wall < start + Math.abs(shift); wall += MINUTE) {
      const time = timeAt(wall, 'UTC');
      if (!times.has(time)) continue;
      upset.push(time);
      if (shift > 0) upset.push(timeAt(wall + shift, 'UTC'));
    }
  }
  return upset;
}

/** The routines that a repeating request would ring rightly every time. */
export function repeatableRoutines(outlooks: Outlook[], moment: Moment): Routine[] {
  const routines = outlooks.flatMap((outlook) => outlook.routines);
  const irregular = new Set(outlooks.flatMap(({ irregularTimes }) => irregularTimes));
  const inUse = new Set([...routines.map(({ time }) => time), ...irregular]);
  const upset = new Set(timesUpsetByClockChange(inUse, moment));
  return routines.filter(
    ({ reminder, time }) =>
      !upset.has(time) && !(reminder.kind === 'medicine' && irregular.has(time)),
  );
}

function requestsFor(key: string, sharing: Routine[], moment: Moment): Request[] {
  const isDaily = sharing.every(({ weekday }) => weekday === null);
  return (isDaily ? [null] : WEEKDAYS).flatMap((weekday): Request[] => {
    const [first, ...others] = sharing.filter((one) => (one.weekday ?? weekday) === weekday);
    if (!first) return [];
    const { time } = first;
    const at = instantAt(nextDateFor(time, weekday, moment), time, moment.zone);
    const announced: Announcement = [first, ...others];
    return [
      weekday === null
        ? { id: `daily|${key}`, at, announced, repeat: { kind: 'daily', time } }
        : {
            id: `weekly|${weekday}|${key}`,
            at,
            announced,
            repeat: { kind: 'weekly', time, weekday },
          },
    ];
  });
}

/** One request for each daily task, and one, or one for each weekday, for each time of doses. */
export const repeatingRequests = (routines: Routine[], moment: Moment): Request[] =>
  [
    ...groupBy(routines, ({ reminder, time }) =>
      reminder.kind === 'medicine' ? `doses|${time}` : `task|${reminder.id}`,
    ),
  ].flatMap(([key, sharing]) => requestsFor(key, sharing, moment));
