import { groupBy } from '@/shared/collections';
import { APP_LANGUAGES, translator } from '@/shared/i18n';

import type { Delivery } from '../phone/notification-centre';
import type { SimulatedPhone } from '../phone/phone';
import { nextFiring } from '../phone/triggers';
import { Finding, type Tally } from './findings';
import { DAY, HOUR, MINUTE, type OwedAlert } from './model';
import {
  namesShownBy,
  namesOf,
  type Notice,
  noticesBetween,
  placesPromised,
  type View,
} from './notices';

const PLACES = 50;
const COVER_WARNINGS = APP_LANGUAGES.map((lng) => translator.t('alerts.text.openTheApp', { lng }));

/** The only reasons for which an owed alert may fail to come. */
export type Excuse =
  | 'the phone was off'
  | 'the system had deleted the alarms'
  | 'the clock was changed'
  | 'the app had not run since a journey or a kill'
  | 'the app ran before a late alarm'
  | 'past the 50 places';

interface Expected extends Notice {
  excuse: Excuse | null;
  rings: number;
}

const iso = (instant: number): string => new Date(instant).toISOString();

const holdsAll = (names: string, part: string): boolean =>
  part.split(' ').every((name) => names.split(' ').includes(name));

/** Holds what the phone shows against what the model says is owed. */
export class Judge {
  /** The alerts that each notification stood for. Absent where the text leaves that open. */
  readonly meanings = new WeakMap<Delivery, OwedAlert[]>();
  wasKilledMidway = false;
  /** The present, and each earlier state that the app has had no chance to replace. */
  private views: View[];
  private expected: Expected[] = [];
  private silence: Excuse | null = null;
  private refill = { at: 0, placesHeld: 0, isWarned: false, used: new Map<string, number>() };
  private judged = 0;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly tally: Tally,
  ) {
    this.views = [{ reminders: [], zone: phone.moment.zone }];
  }

  /** Whether the phone should be armed for exactly the present state. */
  private get isUpToDate(): boolean {
    return this.views.length === 1 && !this.wasKilledMidway;
  }

  /** An alarm that may only be late keeps its place for two hours, since a dead one looks the same. */
  private get awaitedCount(): number {
    const { centre, moment } = this.phone;
    return centre.pending.filter(
      ({ trigger }) =>
        trigger.kind === 'instant' &&
        trigger.at <= moment.now &&
        trigger.at >= moment.now - 2 * HOUR,
    ).length;
  }

  /** The app has run to its end, so from now on nothing that went before is an excuse. */
  refilled(view: View): void {
    const { centre, moment, os } = this.phone;
    if (centre.pending.length > PLACES)
      throw new Finding('too many pending', `${centre.pending.length} requests`);
    this.excuseAwaited('the app ran before a late alarm');
    this.views = [view];
    this.silence = null;
    this.wasKilledMidway = false;
    this.refill = {
      at: moment.now,
      placesHeld: this.awaitedCount,
      isWarned: false,
      used: new Map(),
    };
    this.judgeDeliveries();
    for (const shown of centre.tray.values()) {
      // In its own minute a repeating alert is being replaced, and dismissing could take the new one.
      const { trigger } = shown.request;
      const before = { ...moment, now: moment.now - MINUTE };
      const isBeingReplaced =
        trigger.kind === 'repeating' &&
        nextFiring(trigger, before, os)! <= moment.now &&
        shown.at < moment.now - HOUR;
      if (!isBeingReplaced) this.refuseAnswered(shown);
    }
  }

  /** The state has changed and the app could not follow: it was killed, or the phone travelled. */
  outdated(view: View, { wasKilled }: { wasKilled: boolean }): void {
    this.views.push(view);
    this.wasKilledMidway ||= wasKilled;
    this.refill.placesHeld = Math.max(this.refill.placesHeld, this.awaitedCount);
    this.excuseAwaited('the app had not run since a journey or a kill');
    this.judgeDeliveries();
  }

  /** Until the app runs again, any alert may be lost. None may be wrong. */
  silenced(excuse: Excuse): void {
    this.silence = excuse;
    this.excuseAwaited(excuse);
    if (excuse === 'the clock was changed') this.expected = [];
  }

  /** Judges the time from `from` until now, in which the person did nothing. */
  passed(from: number, excuse: Excuse | null = null): void {
    const { moment, lateness } = this.phone;
    if (excuse) this.excuseAwaited(excuse);
    this.refill.isWarned ||= excuse !== null;
    const inViews = groupBy(
      this.views.flatMap((view) => noticesBetween(view, from, moment.now)),
      ({ id }) => id,
    );
    const notices = [...inViews.values()].map((same) => same.at(-1)!);
    const places = placesPromised(this.views, this.refill.at, PLACES - this.refill.placesHeld);
    for (const tied of groupBy(
      notices.sort((a, b) => a.at - b.at),
      (n) => n.at + n.queue,
    ).values()) {
      const { queue } = tied[0]!;
      const used = (this.refill.used.get(queue) ?? 0) + tied.length;
      this.refill.used.set(queue, used);
      for (const notice of tied) {
        const isDisputed = inViews.get(notice.id)!.length < this.views.length;
        const reason =
          (isDisputed && 'the app had not run since a journey or a kill') ||
          (used > places(queue) && 'past the 50 places') ||
          null;
        this.expected.push({ ...notice, rings: 0, excuse: excuse ?? this.silence ?? reason });
      }
    }
    this.judgeDeliveries();

    const isOver = ({ at }: Expected): boolean => at + lateness <= moment.now;
    for (const notice of this.expected.filter(isOver))
      if (notice.rings === 0) this.judgeLoss(notice);
    this.expected = this.expected.filter((notice) => !isOver(notice));
  }

  private excuseAwaited(excuse: Excuse): void {
    for (const notice of this.expected) notice.excuse = excuse;
  }

  private judgeLoss({ excuse, names, at }: Expected): void {
    if (!excuse) throw new Finding('alert lost', `${names} at ${iso(at)}`);
    if (excuse === 'past the 50 places' && this.isUpToDate && !this.refill.isWarned)
      throw new Finding('cover ended unannounced', `${names} at ${iso(at)}`);
    this.tally.count(`not shown: ${excuse}`);
  }

  private judgeDeliveries(): void {
    const { deliveries } = this.phone.centre;
    for (const shown of deliveries.slice(this.judged)) {
      // The summary, and what is left of a merged alert, are silent and ask for nothing new.
      if (shown.request.content.sound === false) this.tally.count('silent notes');
      else this.judgeAlert(shown);
    }
    this.judged = deliveries.length;
  }

  private judgeAlert(shown: Delivery): void {
    const what = `"${shown.title}: ${shown.body}" for ${iso(shown.dueAt)}`;
    if (shown.hiddenBy === 'foreground') throw new Finding('alert lost', what);
    const candidates = this.noticesMatching(shown);
    const notice = candidates.find(({ rings }) => rings === 0) ?? candidates[0];
    if (!notice) throw new Finding('alert wrong', what);
    if (notice.rings++ > 0) {
      // A request is set before the one that it replaces is cancelled, and nothing makes that atomic.
      if (!this.wasKilledMidway) throw new Finding('alert duplicated', what);
      this.tally.count('shown twice: the app was killed while replacing its request');
    }
    const names = namesShownBy(shown);
    if (candidates.length === 1)
      this.meanings.set(
        shown,
        notice.alerts.filter((one) => holdsAll(names, namesOf([one]))),
      );
    if (this.isUpToDate) this.refuseAnswered(shown);
    this.refill.isWarned ||= COVER_WARNINGS.some((line) => shown.body.includes(line));
    this.tally.count(shown.hiddenBy ? `not shown: hidden by ${shown.hiddenBy}` : 'alerts shown');
  }

  private noticesMatching(shown: Delivery): Expected[] {
    const names = namesShownBy(shown);
    const { kind } = shown.request.trigger;
    // A late alarm whose text has changed is shown at once instead.
    if (kind === 'immediate') {
      return this.expected.filter((notice) => notice.rings === 0 && holdsAll(notice.names, names));
    }
    const at = (instant: number): Expected[] =>
      this.expected.filter((notice) => notice.at === instant && notice.names === names);
    const onTime = at(shown.dueAt);
    const hasTravelled = this.views.some(({ zone }) => zone !== this.phone.moment.zone);
    const isUnforeseen =
      kind === 'repeating' && (hasTravelled || shown.dueAt > this.refill.at + 45 * DAY);
    if (onTime.length > 0 || !isUnforeseen || this.phone.os !== 'android') return onTime;
    this.tally.count(
      'shown an hour late: Android at a clock change that the app could not foresee',
    );
    return at(shown.dueAt - HOUR);
  }

  private refuseAnswered(shown: Delivery): void {
    const { reminders } = this.views.at(-1)!;
    for (const { turn } of this.meanings.get(shown) ?? []) {
      const reminder = reminders.find(({ id }) => id === turn.reminderId);
      if (!reminder || reminder.answers[turn.key])
        throw new Finding('alert for an answered turn', `"${shown.title}" for ${turn.scheduledAt}`);
    }
  }
}
