import { createStore, type StoreApi } from 'zustand/vanilla';

import { withdrawFalseMisses } from '@/entities/reminder';
import type { Runtime } from '@/shared/runtime';
import type { NotificationPress } from '@/shared/services/notifier';

import { firingOf, reminderIdsOf } from '../payload';
import { applyPress, claimPress, type PressOutcome, screenNeededBy } from './presses';
import { type AlertStatus, reconcile, type ReconcilerMemory } from './reconcile';

/** Long enough to lock the phone and see the test arrive there. */
export const TEST_DELAY_SECONDS = 10;

export interface AlertKeeper {
  status: StoreApi<AlertStatus>;
  /** Presses that the screens have yet to follow up, oldest first. */
  outcomes: StoreApi<PressOutcome[]>;
  /** Runs one at a time. Calls that come during a run share the next. */
  refresh(rearm?: ReconcilerMemory['rearm']): Promise<void>;
  /** Saves, schedules and dismisses, in that order. It rejects only where nothing was saved. */
  answer(press: NotificationPress, where: 'app' | 'background'): Promise<void>;
  sendTest(): Promise<void>;
}

function createAlertKeeper(runtime: Runtime): AlertKeeper {
  const { database, notifier, settings, clock } = runtime;
  const status = createStore<AlertStatus>(() => ({ health: null, cover: null, hasFailed: false }));
  const outcomes = createStore<PressOutcome[]>(() => []);
  const memory: ReconcilerMemory = {
    labelledIn: null,
    ranAt: null,
    rearm: null,
    pressed: new Set(),
    testAt: null,
  };
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  async function run(): Promise<void> {
    waiting = null;
    try {
      // What can be planned is planned, even where this cannot be written.
      await withdrawFalseMisses(database)
        .catch(() => withdrawFalseMisses(database))
        .catch(console.warn);
      await reconcile(runtime, memory, status.setState);
    } catch (error) {
      status.setState({ hasFailed: true });
      throw error;
    }
  }

  const refresh: AlertKeeper['refresh'] = (rearm = null) => {
    if (memory.rearm !== 'opening') memory.rearm = rearm ?? memory.rearm;
    if (!waiting) {
      waiting = running.then(run);
      running = waiting.catch(() => undefined);
    }
    return waiting;
  };

  /** Android leaves it up. A repeating request's id may by now stand for a later firing. */
  async function dismiss(press: NotificationPress): Promise<void> {
    const { zone } = clock();
    const entry = (await notifier.getShown()).find(({ id }) => id === press.id);
    if (entry && firingOf(entry, zone)?.at === firingOf(press, zone)?.at)
      await notifier.dismiss(press.id);
  }

  const tell = (outcome: PressOutcome): void =>
    outcomes.setState((earlier) => [...earlier, outcome], true);

  async function save(press: NotificationPress, isInApp: boolean): Promise<boolean> {
    const screen = await screenNeededBy(runtime, press);
    if (screen && !isInApp) return false;
    const outcome = await database
      .write(async (writing) =>
        (await claimPress(writing, press))
          ? (screen ?? applyPress(writing, press, settings.getState().snoozeMinutes))
          : null,
      )
      .catch((error: unknown) => {
        // A screen opened twice does less harm than one that will not open.
        if (screen) return screen;
        throw error;
      });
    if (outcome && 'changes' in outcome) runtime.analytics.track('reminder_answered');
    // A button answered in the background needs no word when the app is next opened.
    if (outcome && (screen || !notifier.answersInBackground)) tell(outcome);
    return true;
  }

  return {
    status,
    outcomes,
    refresh,

    async answer(press, where) {
      for (const id of reminderIdsOf(press)) memory.pressed.add(id);
      const isTaken = await save(press, where === 'app').catch((error: unknown) => {
        if (where === 'app') tell({ kind: 'failed' });
        throw error;
      });
      if (!isTaken) return;
      await refresh().catch(console.warn);
      await dismiss(press).catch(console.warn);
    },

    sendTest() {
      memory.testAt = clock().now + TEST_DELAY_SECONDS * 1000;
      return refresh();
    },
  };
}

const keepers = new WeakMap<Runtime, AlertKeeper>();

/** The screens and the background task share one, so that their runs never overlap. */
export function alertKeeperOf(runtime: Runtime): AlertKeeper {
  const keeper = keepers.get(runtime) ?? createAlertKeeper(runtime);
  keepers.set(runtime, keeper);
  return keeper;
}

/** The whole of Android's task for a button, given the raw data that the system handed over. */
export async function answerInBackground(runtime: Runtime, taskData: unknown): Promise<void> {
  const press = runtime.notifier.readTaskPress(taskData);
  if (press) await alertKeeperOf(runtime).answer(press, 'background');
}

/** The whole of the task that the system runs now and then. */
export const refillInBackground = (runtime: Runtime): Promise<void> =>
  alertKeeperOf(runtime).refresh('returning');
