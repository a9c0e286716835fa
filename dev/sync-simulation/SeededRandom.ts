/** A linear congruential generator with the constants from Numerical Recipes. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    // Knuth's multiplicative hash separates consecutive seeds.
    this.state = Math.imul(seed, 2_654_435_761);
  }

  /** From 0 to `limit - 1`. */
  drawInteger(limit: number): number {
    this.state =
      (Math.imul(this.state, 1_664_525) + 1_013_904_223 + 2 ** 32) % 2 ** 32;
    return Math.floor((this.state / 2 ** 32) * limit);
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(100) < truePercentage;
  }

  /** Undefined when `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }
}
