import type { NotificationHandler, NotificationResponse } from 'expo-notifications';

/** Strikes after that many more of the app's calls to the database, storage or notifications. */
export interface Fault {
  /** A `failure` makes one write reject, and counts writes only. */
  kind: 'kill' | 'failure';
  afterSteps: number;
}

class SimulatedFailure extends Error {}

export const isSimulated = (error: unknown): boolean =>
  error instanceof SimulatedFailure || (error instanceof Error && isSimulated(error.cause));

const never = (): Promise<never> => new Promise(() => undefined);

/** One run of the app's process, with all that dies with it. */
export class AppProcess {
  isAlive = true;
  isInForeground = false;
  steps = 0;
  handler: NotificationHandler | null = null;
  lastResponse: NotificationResponse | null = null;
  readonly listeners = new Set<(response: NotificationResponse) => void>();

  constructor(
    private readonly takeFault: (isWrite: boolean) => Fault['kind'] | null,
    private readonly onDeath: () => void,
  ) {}

  /** Every call out of the process passes here. Those of a dead process never return. */
  async step<Result>(isWrite: boolean, work: () => Result | Promise<Result>): Promise<Result> {
    if (!this.isAlive) return never();
    this.steps++;
    const fault = this.takeFault(isWrite);
    if (fault === 'failure') throw new SimulatedFailure('The simulated write failed.');
    if (fault === null) return work();
    this.kill();
    return never();
  }

  kill(): void {
    if (!this.isAlive) return;
    this.isAlive = false;
    this.onDeath();
  }
}
