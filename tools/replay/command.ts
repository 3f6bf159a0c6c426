import type { Runtime } from '@/shared/runtime';
import type { SimulatedPhone } from '~tools/simulation/phone/phone';

/** The opened app, with the backup restored. */
export interface ReplayScene {
  runtime: Runtime;
  phone: SimulatedPhone;
}

/**
 * The default export of a file in `commands/`, named as the command is. A string result is
 * printed as it is, and anything else as JSON.
 */
export type ReplayCommand = (scene: ReplayScene, args: string[]) => Promise<unknown>;

/** A mistake on the command line. Its message is printed, and `replay` exits with 1. */
export class UsageError extends Error {}
