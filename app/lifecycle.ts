import { recordAllMisses, REMINDERS_TOPIC } from '@/entities/reminder';
import { alertKeeperOf } from '@/features/alerts';
import { finishRestore } from '@/features/backup';
import type { Runtime } from '@/shared/runtime';

/** Housekeeping that runs once at each start, in this order, when the alerts have been armed. */
const START_UP_JOBS: ((runtime: Runtime) => Promise<unknown>)[] = [finishRestore];

/** What the opened app does apart from its screens. Tests and `replay` drive the same object. */
export interface Lifecycle {
  /** At start, and whenever the app returns to the foreground. */
  wake(): Promise<void>;
  /** At the start of each minute while the app is in the foreground. */
  tick(): Promise<void>;
  /** Starts at once any refill that is being held back, and waits until nothing is under way. */
  settled(): Promise<void>;
  stop(): void;
}

/** `refillDelayMs` lets a screen show a change before the alerts are planned again. */
export function startLifecycle(runtime: Runtime, refillDelayMs = 0): Lifecycle {
  const { database, notifier, settings } = runtime;
  const alerts = alertKeeperOf(runtime);
  const underWay = new Set<Promise<unknown>>();
  let heldRefill: ReturnType<typeof setTimeout> | null = null;
  let hasWoken = false;

  function track(work: Promise<void>): Promise<void> {
    const ended: Promise<unknown> = work.catch(() => undefined).then(() => underWay.delete(ended));
    underWay.add(ended);
    return work;
  }

  function refill(): void {
    if (heldRefill) clearTimeout(heldRefill);
    heldRefill = null;
    track(alerts.refresh()).catch(console.warn);
  }

  function refillSoon(): void {
    if (refillDelayMs === 0) refill();
    else heldRefill ??= setTimeout(refill, refillDelayMs);
  }

  async function wake(): Promise<void> {
    const isStart = !hasWoken;
    hasWoken = true;
    await alerts.refresh(isStart ? 'opening' : 'returning').catch(console.warn);
    for (const job of isStart ? START_UP_JOBS : []) await job(runtime).catch(console.warn);
    await recordAllMisses(database);
  }

  async function tick(): Promise<void> {
    await alerts.refresh().catch(console.warn);
    await recordAllMisses(database);
  }

  let wording = runtime.wording();
  const stops = [
    notifier.onAction((press) => track(alerts.answer(press, 'app'))),
    database.onChange((changes) => changes.has(REMINDERS_TOPIC) && refillSoon()),
    settings.subscribe((current, previous) => {
      // Onboarding ends by asking for permission.
      if (wording !== runtime.wording() || current.isOnboarded !== previous.isOnboarded)
        refillSoon();
      wording = runtime.wording();
    }),
  ];

  return {
    wake: () => track(wake()),
    tick: () => track(tick()),

    async settled() {
      while (heldRefill || underWay.size > 0) {
        if (heldRefill) refill();
        await Promise.all(underWay);
      }
    },

    stop() {
      if (heldRefill) clearTimeout(heldRefill);
      heldRefill = null;
      for (const stop of stops) stop();
    },
  };
}
