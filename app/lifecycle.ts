import { recordAllMisses, withdrawFalseMisses } from '@/entities/reminder';
import type { Runtime } from '@/shared/runtime';

/** What the opened app does apart from its screens. Tests and `replay` drive the same object. */
export interface Lifecycle {
  /** At start, and whenever the app returns to the foreground. */
  wake(): Promise<void>;
  /** At the start of each minute while the app is in the foreground. */
  tick(): Promise<void>;
  stop(): void;
}

export function startLifecycle({ database }: Runtime): Lifecycle {
  const catchUp = async (): Promise<void> => {
    await withdrawFalseMisses(database);
    await recordAllMisses(database);
  };
  return { wake: catchUp, tick: catchUp, stop: () => undefined };
}
