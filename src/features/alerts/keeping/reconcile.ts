import { readTrackedReminders, type TrackedReminders } from '@/entities/reminder';
import type { Wording } from '@/shared/i18n';
import type { Runtime } from '@/shared/runtime';
import { stateNote } from '@/shared/services/database';
import type {
  NotificationItem,
  NotifierHealth,
  ShownNotification,
} from '@/shared/services/notifier';
import { HOUR, type Instant, MINUTE, type Moment } from '@/shared/time';

import { alertMessage, labelsIn } from '../messages';
import { packPayload, reminderIdsOf } from '../payload';
import { type Cover, MOST_PENDING, planAlerts } from '../planning/plan-alerts';
import { lateRepeatIds, lateSingles } from './late-alarms';
import { SUMMARY_ID, summaryOf } from './summary';
import { tidyTray } from './tray';

/** How long a due alarm is waited for. Even an exact one can be held back while the phone dozes. */
const PATIENCE = { exact: 15 * MINUTE, inexact: 2 * HOUR };

/** The open app runs each minute. After a longer gap, alerts may have been lost unseen. */
const LONGEST_WATCHED_GAP = 2 * MINUTE;

interface LastRun {
  at: Instant;
  hasExactAlarms: boolean | null;
}

const lastRunNote = stateNote<LastRun>('alerts.lastRun');

/** What one process remembers from run to run, and what the next run is asked to do. */
export interface ReconcilerMemory {
  labelledIn: Wording | null;
  ranAt: Instant | null;
  /** `opening` may follow a force-stop, so it sets again even what might only be running late. */
  rearm: 'opening' | 'returning' | null;
  /** Reminders whose alert was pressed since the last run. */
  pressed: Set<string>;
  testAt: Instant | null;
}

export interface AlertStatus {
  health: NotifierHealth | null;
  cover: Cover | null;
  /** The last run could not set every alert. The next one tries again. */
  hasFailed: boolean;
}

interface Survey {
  reminders: TrackedReminders;
  moment: Moment;
  wording: Wording;
  health: NotifierHealth;
  shown: ShownNotification[];
  lastRun: LastRun | null;
}

const testItems = (at: Instant | null, { moment, wording }: Survey): NotificationItem[] =>
  at === null || at <= moment.now
    ? []
    : [
        {
          id: 'test',
          title: wording.t('alerts.text.testTitle'),
          body: wording.t('alerts.text.testBody'),
          channel: 'reminders',
          buttons: null,
          payload: packPayload({ kind: 'test' }),
          trigger: { kind: 'once', at, wall: null },
        },
      ];

async function updateTray(
  { notifier }: Runtime,
  { reminders, moment, wording, health, shown, lastRun }: Survey,
  { ranAt, pressed }: ReconcilerMemory,
): Promise<void> {
  const changes = tidyTray(shown, reminders, moment, wording);
  for (const message of changes.show) await notifier.show(message);
  for (const id of changes.dismiss) await notifier.dismiss(id);

  // A page that has just been opened shows Home, which says all that a summary would.
  if (notifier.platform === 'browser' || health.permission !== 'granted') return;
  const wasWatching = ranAt !== null && moment.now - ranAt <= LONGEST_WATCHED_GAP;
  const earlier = shown.find(({ id }) => id === SUMMARY_ID);
  const scope = {
    since: wasWatching ? null : (lastRun?.at ?? null),
    listed: earlier ? reminderIdsOf(earlier) : [],
    seen: new Set([...changes.reminderIds, ...pressed]),
  };
  const summary = summaryOf(reminders, scope, moment, wording);
  if (summary && summary.payload !== earlier?.payload) await notifier.show(summary);
  else if (!summary && earlier) await notifier.dismiss(SUMMARY_ID);
}

/** One run: makes the pending requests, and then the tray, agree with the database. */
export async function reconcile(
  runtime: Runtime,
  memory: ReconcilerMemory,
  report: (status: Partial<AlertStatus>) => void,
): Promise<void> {
  const { notifier, database } = runtime;
  const asked = { ...memory, pressed: new Set(memory.pressed) };
  const wording = runtime.wording();
  if (memory.labelledIn !== wording) await notifier.setLabels(labelsIn(wording));
  memory.labelledIn = wording;

  const [health, pending, shown] = await Promise.all([
    notifier.getHealth(),
    notifier.getPending(),
    notifier.getShown(),
  ]);
  report({ health });
  const survey = await database.read(async (reading): Promise<Survey> => ({
    reminders: await readTrackedReminders(reading),
    lastRun: await lastRunNote.read(reading),
    moment: reading.moment,
    wording,
    health,
    shown,
  }));
  const { reminders, moment, lastRun } = survey;
  const { hasExactAlarms } = health;

  const isPunctual = notifier.platform !== 'android' || hasExactAlarms === true;
  const awaitedFrom = moment.now - PATIENCE[isPunctual ? 'exact' : 'inexact'];
  const view = { reminders, moment, pending, awaitedFrom };
  const late = lateSingles(view);
  const awaitedIds = late.filter(({ isUnchanged }) => isUnchanged).map(({ id }) => id);
  const test = testItems(memory.testAt, survey);
  const places = MOST_PENDING - awaitedIds.length - test.length;
  const { items, cover } = planAlerts(reminders.values(), moment, wording, places);
  // A clock that ran ahead leaves Android's repeating alarms waiting in that false future.
  const mayBeDead =
    asked.rearm === 'opening' ||
    lastRun?.hasExactAlarms !== hasExactAlarms ||
    lastRun.at > moment.now;
  const spare = [...awaitedIds, ...(mayBeDead ? [] : lateRepeatIds(items, shown, view))];

  try {
    memory.rearm = memory.rearm === asked.rearm ? null : memory.rearm;
    await notifier.schedule([...test, ...items], { spare, rearm: asked.rearm !== null });
    report({ cover, hasFailed: false });
  } catch (error) {
    memory.rearm ??= asked.rearm;
    throw error;
  } finally {
    for (const { id, at, owed, isUnchanged } of late) {
      const [first, ...others] = owed;
      if (first && !isUnchanged)
        await notifier.show(alertMessage(id, [first, ...others], at, moment.zone, wording));
    }
    await updateTray(runtime, survey, asked);
  }

  memory.ranAt = moment.now;
  for (const id of asked.pressed) memory.pressed.delete(id);
  // Losing this note costs at most a repeated silent summary.
  await database
    .write((writing) => lastRunNote.write(writing, { at: moment.now, hasExactAlarms }))
    .catch(() => undefined);
}
