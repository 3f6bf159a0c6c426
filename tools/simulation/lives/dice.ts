/** Seeded chance, so that a life can be lived again from its number. */
export class Dice {
  constructor(private state: number) {}

  /** Both ends are included. */
  between(least: number, most: number): number {
    // Mulberry32.
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return least + (((mixed ^ (mixed >>> 14)) >>> 0) % (most - least + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  /** Undefined only for an empty list. */
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, Math.max(0, items.length - 1))];
  }

  oneOf<const Item>(...items: Item[]): Item {
    return this.pick(items)!;
  }

  weighted<Item>(choices: readonly [weight: number, item: Item][]): Item {
    let left = this.between(
      1,
      choices.reduce((sum, [weight]) => sum + weight, 0),
    );
    return choices.find(([weight]) => (left -= weight) <= 0)![1];
  }
}
