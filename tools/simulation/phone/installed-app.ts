import { setImmediate } from 'node:timers/promises';

import { answerInBackground, refillInBackground } from '@/features/alerts';
import { createRuntime, type Runtime } from '@/shared/runtime';
import type { NotificationButton } from '@/shared/services/notifier';
import { type Lifecycle, startLifecycle } from '~app/lifecycle';
import migrations from '~app/migrations.json';

import { type AppProcess, isSimulated } from './app-process';
import type { Delivery } from './notification-centre';
import type { SimulatedPhone } from './phone';

interface Run {
  process: AppProcess;
  opening: Promise<Runtime>;
  /** Null while the process runs without screens. */
  lifecycle: Lifecycle | null;
}

function wake(runtime: Runtime, run: Run): Promise<void> {
  run.process.isInForeground = true;
  run.lifecycle ??= startLifecycle(runtime);
  return run.lifecycle.wake();
}

/** The app on a simulated phone, started and woken as its entry file and root component do. */
export class InstalledApp {
  private run: Run | null = null;

  constructor(readonly phone: SimulatedPhone) {}

  /** Runs work in the app's process, starting one if need be, until the process is idle or dead. */
  async inProcess<Result>(
    work: (runtime: Runtime, run: Run) => Promise<Result>,
  ): Promise<Result | undefined> {
    const run = this.liveRun();
    let outcome: { result: Result } | { error: unknown } | undefined;
    run.opening
      .then((runtime) => work(runtime, run))
      .then(
        (result) => (outcome = { result }),
        (error: unknown) => (outcome = { error }),
      );
    for (let seen = -1; run.process.isAlive && (!outcome || seen !== run.process.steps);) {
      seen = run.process.steps;
      await setImmediate();
    }
    if (outcome && 'error' in outcome && !isSimulated(outcome.error)) throw outcome.error;
    return outcome && 'result' in outcome ? outcome.result : undefined;
  }

  /** A cold start, or a return to the foreground. Undefined where the app did not get that far. */
  open(): Promise<Runtime | undefined> {
    return this.inProcess(async (runtime, run) => {
      await wake(runtime, run);
      return runtime;
    });
  }

  /** Goes to the background, where the process lives on until the system ends it. */
  leave(): void {
    if (this.phone.process) this.phone.process.isInForeground = false;
  }

  async tick(): Promise<void> {
    await this.inProcess(async (_, { lifecycle }) => lifecycle?.tick());
  }

  async refillInBackground(): Promise<void> {
    await this.inProcess(refillInBackground);
  }

  /** The press arrives by every way that the platform has. False where it failed or died. */
  async press(delivery: Delivery, button: NotificationButton | null): Promise<boolean> {
    const { response, opensApp, runsTask } = this.phone.press(delivery, button);
    const hasEnded = await this.inProcess(async (runtime, run) => {
      run.process.lastResponse = response;
      for (const listener of run.process.listeners) listener(response);
      await Promise.all([
        runsTask && answerInBackground(runtime, response),
        opensApp && wake(runtime, run),
      ]);
      return true;
    });
    return hasEnded ?? false;
  }

  private liveRun(): Run {
    if (this.run?.process.isAlive) return this.run;
    const { process, device } = this.phone.startProcess();
    const opening = createRuntime(device, migrations);
    opening.catch(() => process.kill());
    this.run = { process, opening, lifecycle: null };
    return this.run;
  }
}
