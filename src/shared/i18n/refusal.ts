import type { TextKey, Translate } from './translator';

/** A change that the rules turn down. It rolls the write back, and tells the person why. */
export class Refusal extends Error {
  constructor(
    readonly reason: TextKey,
    readonly details: Record<string, string | number> = {},
  ) {
    super(reason);
  }

  explain(t: Translate): string {
    return t(this.reason, { ...this.details, defaultValue: this.reason });
  }
}
