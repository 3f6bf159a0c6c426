import { setImmediate } from 'node:timers/promises';

import { createRuntime, type Runtime } from '@/shared/runtime';
import { type Lifecycle, startLifecycle } from '~app/lifecycle';
import migrations from '~app/migrations.json';

import { type AppProcess, SimulatedFailure } from './app-process';
import type { SimulatedPhone } from './phone';

interface Run {
  process: AppProcess;
  opening: Promise<Runtime>;
  /** Null while the process runs without screens. */
  lifecycle: Lifecycle | null;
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

  /** A cold start, or a return to the foreground. */
  open(): Promise<Runtime | undefined> {
    return this.inProcess(async (runtime, run) => {
      run.process.isInForeground = true;
      run.lifecycle ??= startLifecycle(runtime);
      await run.lifecycle.wake();
      return runtime;
    });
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

const isSimulated = (error: unknown): boolean =>
  error instanceof SimulatedFailure || (error instanceof Error && isSimulated(error.cause));
