// Hermes has neither iterator helpers nor Object.groupBy.

export function firstOf<Item>(items: Iterable<Item>): Item | null {
  for (const item of items) return item;
  return null;
}

export function takeFirst<Item>(items: Iterable<Item>, count: number): Item[] {
  const taken: Item[] = [];
  if (count <= 0) return taken;
  for (const item of items) if (taken.push(item) >= count) break;
  return taken;
}

export function takeWhile<Item>(items: Iterable<Item>, keep: (item: Item) => boolean): Item[] {
  const taken: Item[] = [];
  for (const item of items) {
    if (!keep(item)) break;
    taken.push(item);
  }
  return taken;
}

/** Lazily merges a few sequences that are each in order of `at`. The earlier sequence wins a tie. */
export function* mergeByTime<Item extends { at: number }>(
  sequences: Iterable<Item>[],
): Generator<Item> {
  const heads = sequences.map((sequence) => {
    const rest = sequence[Symbol.iterator]();
    return { rest, next: rest.next() };
  });
  for (;;) {
    let soonest: (typeof heads)[number] | undefined;
    for (const head of heads) {
      if (!head.next.done && (!soonest || head.next.value.at < soonest.next.value.at)) {
        soonest = head;
      }
    }
    if (!soonest) return;
    yield soonest.next.value;
    soonest.next = soonest.rest.next();
  }
}

export const byTime = (one: { at: number }, other: { at: number }): number => one.at - other.at;

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: Iterable<Item>, valueOf: (item: Item) => number | null): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item) ?? 0;
  return sum;
}
