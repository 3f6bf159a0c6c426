export type FindingKind =
  | 'alert lost'
  | 'alert duplicated'
  | 'alert wrong'
  | 'alert for an answered turn'
  | 'cover ended unannounced'
  | 'too many pending'
  | 'answers differ'
  | 'unexpected error';

/** The first broken promise of a life, which ends it. */
export class Finding extends Error {
  constructor(
    readonly kind: FindingKind,
    detail: string,
  ) {
    super(`${kind}: ${detail}`);
  }
}

/** How often each thing happened, so that a run can show what it really tried. */
export class Tally extends Map<string, number> {
  count(what: string, times = 1): void {
    this.set(what, (this.get(what) ?? 0) + times);
  }
}
